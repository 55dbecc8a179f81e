import { act, fireEvent, screen } from '@testing-library/react-native';

import { respondWithError } from '../../test/fakeApi';
import { flushRequests, renderScreen } from '../../test/renderScreen';
import { ToastHost } from '../components';
import { ExportScreen } from './ExportScreen';

const CSV_TEXT = 'reference\r\nA1\r\n';

function ExportScreenWithToasts(props) {
  return (
    <>
      <ExportScreen {...props} />
      <ToastHost />
    </>
  );
}

function renderExport(response = CSV_TEXT) {
  return renderScreen(ExportScreenWithToasts, { routes: { 'GET /exports/bookings.csv': response } });
}

async function pressShare() {
  await fireEvent.press(screen.getByRole('button', { name: 'Share as CSV' }));
  await flushRequests();
}

test('a failed download is reported and shares nothing', async () => {
  const { services } = await renderExport(respondWithError(500, { code: 'unknown' }));
  await pressShare();
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(services.files.shareTextFile).not.toHaveBeenCalled();
});

test('a share sheet that fails to open is reported', async () => {
  const { services } = await renderExport();
  services.files.shareTextFile.mockRejectedValue(new Error('Sharing is unavailable'));
  await pressShare();
  expect(screen.getByText("Couldn't open the share sheet. Try again.")).toBeOnTheScreen();
});

test('sharing is disabled with a reason while offline', async () => {
  const { services } = await renderExport();
  await act(() => services.network.setConnected(false));
  expect(screen.getByRole('button', { name: 'Share as CSV' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to export.")).toBeOnTheScreen();
});

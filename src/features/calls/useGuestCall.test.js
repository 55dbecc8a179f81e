import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { Button } from '../../components';
import { useGuestCall } from './useGuestCall';

function CallScreen() {
  const { callGuest, callDialog } = useGuestCall();
  return (
    <>
      <Button label="Call" onPress={() => void callGuest('+447400123456')} />
      {callDialog}
    </>
  );
}

test('a call opens the dialer with the number', async () => {
  const { services } = await renderScreen(CallScreen);
  await fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  expect(services.dialer.dial).toHaveBeenCalledWith('+447400123456');
});

test('a device that cannot dial offers the number to copy', async () => {
  const { services } = await renderScreen(CallScreen);
  services.dialer.dial.mockRejectedValue(new Error('Unable to open URL'));
  await fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Copy number' }));
  await advanceTime(1_000);
  expect(services.clipboard.copy).toHaveBeenCalledWith('+447400123456');
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppText, BottomSheet, displayToast, ErrorBoundary, ToastHost } from '..';

afterEach(() => jest.restoreAllMocks());

test("a toast's action runs and closes the toast", async () => {
  const onAction = jest.fn();
  await render(<ToastHost />);
  await act(() => displayToast({ message: 'Checked in', actionLabel: 'Undo', onAction }));
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Checked in')).toBeNull();
});

test('a toast shown over a sheet stays after the sheet closes', async () => {
  const createScreen = (isSheetVisible) => (
    <>
      <BottomSheet visible={isSheetVisible} title="Block dates" onClose={jest.fn()} />
      <ToastHost />
    </>
  );
  await render(createScreen(true));
  await act(() => displayToast({ message: 'Dates blocked' }));
  await screen.rerender(createScreen(false));
  expect(screen.getByText('Dates blocked')).toBeOnTheScreen();
});

test('the recovery screen renders the children again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getContent = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <AppText>{getContent()}</AppText>;
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getContent.mockReturnValue('Recovered');
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

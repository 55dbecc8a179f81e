import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" loading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a disabled reason disables the button and is shown', async () => {
  await render(<Button label="Check in" disabledReason="You are offline." />);
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
});

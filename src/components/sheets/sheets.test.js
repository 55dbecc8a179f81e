import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { ActionMenuSheet, Button, OptionSheet, useConfirm } from '..';

const OPTIONS = [
  { value: 'BR', label: 'São Paulo' },
  { value: 'PT', label: 'Lisbon' },
];
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function DeleteMenu({ onAnswer }) {
  const menu = useDisclosure();
  const { confirm, confirmDialog } = useConfirm();
  const confirmDeletion = async () => onAnswer(await confirm({ title: 'Delete it?', confirmLabel: 'Yes' }));
  return (
    <>
      <Button label="More" onPress={menu.open} />
      <ActionMenuSheet
        visible={menu.isOpen}
        title="Actions"
        actions={[{ label: 'Delete', onPress: confirmDeletion }]}
        onClose={menu.close}
      />
      {confirmDialog}
    </>
  );
}

async function openMenu() {
  const onAnswer = jest.fn();
  await render(<DeleteMenu onAnswer={onAnswer} />);
  await pressButton('More');
  return onAnswer;
}

afterEach(() => jest.useRealTimers());

test('an option sheet lists only the options that match the search', async () => {
  await render(<OptionSheet visible searchable title="City" options={OPTIONS} onClose={jest.fn()} />);
  await fireEvent.changeText(screen.getByLabelText('Search'), 'sao');
  expect(screen.getByRole('radio')).toHaveTextContent('São Paulo');
});

test('an option whose value is the search text is listed first', async () => {
  const options = [
    { value: 'CHE', label: 'WIR Euro' },
    { value: 'EUR', label: 'Euro' },
  ];
  await render(<OptionSheet visible searchable title="Currency" options={options} onClose={jest.fn()} />);
  await fireEvent.changeText(screen.getByLabelText('Search'), 'eur');
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Euro');
});

test('Android back closes a sheet', async () => {
  await openMenu();
  await fireEvent(screen.getByLabelText('Actions'), 'requestClose');
  expect(screen.queryByText('Actions')).toBeNull();
});

test.each([
  ['Yes', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (buttonName, expected) => {
  const onAnswer = await openMenu();
  await pressButton('Delete');
  await pressButton(buttonName);
  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('a dialog requested by a presented menu opens once the menu is dismissed', async () => {
  jest.useFakeTimers({ now: 0 });
  await openMenu();
  await fireEvent(screen.getByLabelText('Actions'), 'show');
  await pressButton('Delete');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
});

test('opening a sheet closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await render(<DeleteMenu />);
  await pressButton('More');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateRangeSheet } from '..';

// Another guest holds the nights of the 15th, 16th and 17th.
const isNightTaken = (date) => date >= '2027-01-15' && date < '2027-01-18';
const getDay = (day) => screen.getByLabelText(new RegExp(` ${day} January 2027`));
const getConfirmButton = () => screen.getByRole('button', { name: 'Use these dates' });

async function selectDays(days, sheetProps) {
  const onConfirm = jest.fn();
  await render(
    <DateRangeSheet
      visible
      title="Dates"
      today="2027-01-10"
      startDate="2027-01-10"
      endDate="2027-01-11"
      isNightTaken={isNightTaken}
      onConfirm={onConfirm}
      onClose={jest.fn()}
      {...sheetProps}
    />,
  );
  for (const day of days) await fireEvent.press(getDay(day));
  return onConfirm;
}

test("a stay can end on another guest's check-in day", async () => {
  const onConfirm = await selectDays([12, 15]);
  await fireEvent.press(getConfirmButton());
  expect(onConfirm).toHaveBeenCalledWith({ startDate: '2027-01-12', endDate: '2027-01-15' });
});

test("a stay can start on another guest's check-out day", async () => {
  const onConfirm = await selectDays([18, 19]);
  await fireEvent.press(getConfirmButton());
  expect(onConfirm).toHaveBeenCalledWith({ startDate: '2027-01-18', endDate: '2027-01-19' });
});

test('a taken night is marked', async () => {
  await selectDays([]);
  expect(getDay(16)).toHaveAccessibleName(/Taken$/);
});

test('with keepsStart one tap changes the end', async () => {
  const onConfirm = await selectDays([14], { keepsStart: true });
  await fireEvent.press(getConfirmButton());
  expect(onConfirm).toHaveBeenCalledWith({ startDate: '2027-01-10', endDate: '2027-01-14' });
});

test('a day before the start begins a new range', async () => {
  await selectDays([8], { keepsStart: true });
  expect(screen.getByText(/^From Fri 8 Jan/)).toBeOnTheScreen();
});

test('a range longer than the limit cannot be confirmed', async () => {
  await selectDays([1, 5], { maxNightCount: 3 });
  expect(getConfirmButton()).toBeDisabled();
});

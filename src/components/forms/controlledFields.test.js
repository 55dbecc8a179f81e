import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button, FormAmountField, FormChoiceChips, FormPhoneField, FormScreen, FormStepper } from '..';

const EUR = { currency: 'EUR', currency_precision: 2 };
const UNIT_OPTIONS = [
  { value: 'garden', label: 'Garden' },
  { value: 'loft', label: 'Loft' },
];
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function ExampleForm({ onSubmit }) {
  const form = useForm({
    defaultValues: { amount: '', phone: '', region: 'GB', adults: 1, units: ['garden'] },
  });
  return (
    <FormScreen title="Booking" footer={<Button label="Save" onPress={form.handleSubmit(onSubmit)} />}>
      <FormAmountField form={form} name="amount" label="Amount" organisation={EUR} />
      <FormPhoneField form={form} name="phone" regionName="region" label="Phone" />
      <FormStepper form={form} name="adults" label="Adults" min={1} max={2} />
      <FormChoiceChips form={form} name="units" label="Units" multiple options={UNIT_OPTIONS} />
    </FormScreen>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  await render(<ExampleForm onSubmit={onSubmit} />);
  return onSubmit;
}

test('the amount field shows how the text was read', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Amount'), '1234,5');
  expect(screen.getByText('Read as €1,234.50')).toBeOnTheScreen();
});

test('an unreadable amount blocks the submit with an error', async () => {
  const onSubmit = await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Amount'), '1.2.3');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount such as 1250.50.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('the phone field shows the country that it resolved', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Phone'), '+351912345678');
  expect(screen.getByText('Portugal · +351 912 345 678')).toBeOnTheScreen();
});

test('choosing the right country clears the phone error', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Phone'), '912345678');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await pressButton(/Country code/);
  await fireEvent.changeText(screen.getByLabelText('Search'), 'portugal');
  await fireEvent.press(screen.getByRole('radio'));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a stepper stops at its maximum', async () => {
  await renderForm();
  await pressButton('Increase Adults');
  expect(screen.getByRole('button', { name: 'Increase Adults' })).toBeDisabled();
});

test('multiple-choice chips toggle their values', async () => {
  const onSubmit = await renderForm();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Loft' }));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Garden' }));
  await pressButton('Save');
  expect(onSubmit.mock.calls[0][0].units).toEqual(['loft']);
});

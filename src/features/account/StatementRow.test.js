import { fireEvent, screen } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { flushRequests, renderScreen } from '../../../test/renderScreen';
import { StatementRow } from './StatementRow';

test('the switch returns to off when the change fails', async () => {
  await renderScreen(StatementRow, {
    routes: { 'PUT /statements/subscription': respondWithError(500, { code: 'internal_error' }) },
  });
  await fireEvent(screen.getByLabelText('Monthly statement'), 'valueChange', true);
  await flushRequests();
  expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
  // The native switch names its state `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText('Monthly statement').props;
  expect(value ?? on).toBe(false);
});

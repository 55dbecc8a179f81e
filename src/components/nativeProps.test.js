import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppSwitch, Metric } from '.';

test('a value that shrinks to fit has no line height', async () => {
  await render(<Metric label="Revenue" value="€2,840" />);
  expect(StyleSheet.flatten(screen.getByText('€2,840').props.style).lineHeight).toBeUndefined();
});

test('a switch passes its label to the native view', async () => {
  await render(<AppSwitch label="Monthly statement" value />);
  expect(screen.getByLabelText('Monthly statement')).toHaveProp('accessibilityLabel', 'Monthly statement');
});

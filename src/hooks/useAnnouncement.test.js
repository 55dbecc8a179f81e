import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldFrame } from '../components';

test('a field error is announced on iOS, and is only a live region on Android', async () => {
  await render(<FieldFrame error="Enter a name." />);
  const messages = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  expect(messages).toEqual(Platform.OS === 'ios' ? ['Enter a name.'] : []);
  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

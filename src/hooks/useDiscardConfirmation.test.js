import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime, renderScreen } from '../../test/renderScreen';
import { ROUTES } from '../navigation/routes';
import { useDiscardConfirmation } from './useDiscardConfirmation';

function EditedScreen() {
  return useDiscardConfirmation(true).discardDialog;
}

/** Android's back button, or the swipe that iOS cancels on a screen that prevents its removal. */
function triggerSystemBack() {
  if (Platform.OS === 'android') return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  const [nativeScreen] = screen.container.queryAll((element) => element.props.preventNativeDismiss);
  return fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

test.each([
  ['Keep editing', 'ScreenUnderTest'],
  ['Discard', ROUTES.mainTabs],
])('answering "%s" after the system\'s back gesture leads to %s', async (answer, expectedRouteName) => {
  const { navigation } = await renderScreen(EditedScreen);
  await triggerSystemBack();

  await fireEvent.press(screen.getByRole('button', { name: answer }));
  await advanceTime(1000);

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

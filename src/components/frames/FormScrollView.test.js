import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const createView = ({ top, height }) => ({ measureInWindow: (callback) => callback(0, top, 390, height) });

test('a height reduced by the keyboard scrolls the focused input into view', async () => {
  const ref = createRef();
  await render(<FormScrollView ref={ref} testID="form" />);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  TextInput.State.currentlyFocusedInput = () => createView({ top: 500, height: 44 });
  ref.current.getNativeScrollRef = () => createView({ top: 100, height: 300 });

  await fireEvent(screen.getByTestId('form'), 'layout');

  expect(ref.current.scrollTo).toHaveBeenCalledWith({ y: 184 });
});

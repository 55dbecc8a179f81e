import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  copy: (text) => Clipboard.setStringAsync(text),
};

import { Linking } from 'react-native';

export const dialer = {
  /**
   * Rejects when the device cannot place calls. `canOpenURL` is not consulted: on Android 11 and later it
   * answers false unless the manifest declares the query.
   */
  dial: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
};

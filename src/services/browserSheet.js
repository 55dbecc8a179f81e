import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export const browserSheet = {
  getRedirectUri: () => Linking.createURL('auth'),

  /** Resolves with the URL that the page redirected to, or null when the user closed the sheet. */
  async open(url, redirectUri) {
    // The page needs no cookies, and an ephemeral session spares the iOS consent alert.
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};

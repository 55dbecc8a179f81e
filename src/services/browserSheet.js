import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

let isSheetOpen = false;

export const browserSheet = {
  getRedirectUri: () => Linking.createURL('auth'),

  /** Resolves with the URL that the page redirected to, or null when the user closed the sheet. */
  async open(url, redirectUri) {
    isSheetOpen = true;
    try {
      // The page needs no cookies, and an ephemeral session spares the iOS consent alert.
      const result = await WebBrowser.openAuthSessionAsync(url, redirectUri, {
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    } finally {
      isSheetOpen = false;
    }
  },

  /**
   * Calls `listener(url)` with each link that `open` cannot return, and returns the function that
   * unsubscribes. On Android the page outlives `open`, which ends when the user returns to the app or the
   * system stops the process.
   */
  subscribeToLinks(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!isSheetOpen) listener(url);
    });
    return () => subscription.remove();
  },
};

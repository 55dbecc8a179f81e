const POPUP_POLL_INTERVAL_MS = 250;

/** Opens the server's sign-in page in a popup. public/auth.html reports the redirect. */
export const browserSheet = {
  getRedirectUri: () => `${location.origin}/auth.html`,

  open: (url) =>
    new Promise((resolve, reject) => {
      const popup = window.open(url, 'sign-in', 'popup,width=390,height=720');
      if (!popup) return reject(new Error('The browser blocked the sign-in popup'));

      const channel = new BroadcastChannel('auth-redirect');
      const timer = setInterval(() => popup.closed && finish(null), POPUP_POLL_INTERVAL_MS);
      channel.onmessage = ({ data }) => finish(data);

      function finish(redirectUrl) {
        clearInterval(timer);
        channel.close();
        popup.close();
        resolve(redirectUrl);
      }
    }),

  // The popup reports its redirect to `open` alone.
  subscribeToLinks: () => () => {},
};

import type { SignInBrowser } from '../types';

/** Takes the one-time code out of the address bar and the history before anything else runs. */
function takeRedirectFromAddress(cleanAddress: string): string | null {
  const { href, search } = window.location;
  if (!new URLSearchParams(search).has('state')) return null;
  window.history.replaceState(null, '', cleanAddress);
  return href;
}

export function createSignInBrowser(): SignInBrowser {
  const redirectUri = new URL('./', window.location.href).href;
  let launchRedirect = takeRedirectFromAddress(redirectUri);

  return {
    redirectUri,
    open: (address) =>
      new Promise((resolve) => {
        // This page runs again only if the user comes back to it without signing in.
        window.addEventListener('pageshow', () => resolve(null), { once: true });
        window.location.assign(address);
      }),
    async takeLaunchRedirect() {
      const address = launchRedirect;
      launchRedirect = null;
      return address;
    },
  };
}

import * as Linking from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { PHONE_SSO_REDIRECT } from '@/models/protocol';
import { SECOND } from '@/models/time';
import type { SignInBrowser } from '../types';

/** Android may report the browser as dismissed just before it delivers the link that closed it. */
const LATE_LINK_MS = SECOND;

const isRedirect = (address: string): boolean => address.startsWith(PHONE_SSO_REDIRECT);

function open(address: string): Promise<string | null> {
  let links: { remove(): void } | undefined;
  return new Promise<string | null>((resolve, reject) => {
    links = Linking.addEventListener('url', ({ url }) => {
      if (isRedirect(url)) resolve(url);
    });
    // On a shared phone, the next person must not find this one's login in the browser.
    openAuthSessionAsync(address, PHONE_SSO_REDIRECT, { preferEphemeralSession: true })
      .then((result) => {
        if (result.type === WebBrowserResultType.DISMISS) setTimeout(resolve, LATE_LINK_MS, null);
        else resolve(result.type === 'success' ? result.url : null);
      })
      .catch(reject);
  }).finally(() => links?.remove());
}

export function createSignInBrowser(): SignInBrowser {
  let launchTaken = false;
  return {
    redirectUri: PHONE_SSO_REDIRECT,
    open,
    async takeLaunchRedirect() {
      if (launchTaken) return null;
      launchTaken = true;
      const address = await Linking.getInitialURL();
      return address && isRedirect(address) ? address : null;
    },
  };
}

import { Problem } from './problem';

const LONGEST_ADDRESS = 500;

function notAnAddress(): Problem {
  return new Problem('This is not a server address', 'It should look like forms.example.com.');
}

/**
 * The base addresses that typed text may mean, likeliest first: a path may be where the server
 * lives, or only a page that was copied from a browser.
 */
export function baseUrlsFor(typed: string): string[] {
  const text = typed.replace(/[\s\u200b-\u200f]/g, '');
  if (text === '')
    throw new Problem('Enter the server address', 'Your administrator can tell you it.');
  if (/^http:/i.test(text)) {
    throw new Problem(
      'Only https addresses are accepted',
      'Plain http would send passwords and entries unencrypted.',
    );
  }
  const rest = text.replace(/^(https:?)?\/\/|^https:\/?/i, '');
  // Phones do not convert non-ASCII host names, and a login in an address would hide its real host.
  if (text.length > LONGEST_ADDRESS || !/^([\w.-]+|\[[\da-f:]+\])(:\d+)?([/?#]|$)/i.test(rest))
    throw notAnAddress();

  let url: URL;
  try {
    url = new URL(`https://${rest}`);
  } catch {
    throw notAnAddress();
  }
  const origin = url.origin.toLowerCase();
  const path = url.pathname.replace(/\/app(\/.*)?$/i, '').replace(/\/+$/, '');
  return [...new Set([origin + path, origin])];
}

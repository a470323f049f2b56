import { create } from 'axios';
import type { TestSite } from './testSite';

/** Keeps cookies and follows redirects between a site and its provider, to the address they end at. */
export function siteBrowser(site: TestSite, onReply?: (address: URL, ms: number) => void) {
  const http = create({
    httpsAgent: site.httpsAgent,
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });
  const cookies = new Map<string | undefined, string | undefined>();

  return async function visit(address: URL, form?: Record<string, string>): Promise<URL> {
    if (!site.origins.includes(address.origin)) return address;
    const start = performance.now();
    const { headers } = await http.request({
      method: form ? 'POST' : 'GET',
      url: address.href,
      data: form && new URLSearchParams(form),
      headers: { Cookie: [...cookies.values()].join('; ') },
    });
    onReply?.(address, performance.now() - start);
    for (const cookie of headers['set-cookie'] ?? [])
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    return headers.location ? visit(new URL(headers.location, address)) : address;
  };
}

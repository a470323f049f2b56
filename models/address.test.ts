import * as fc from 'fast-check';
import { baseUrlsFor } from './address';
import { Problem } from './problem';

test.each([
  ['forms.example.com', ['https://forms.example.com']],
  ['  HTTPS://Forms. Example.com/ ', ['https://forms.example.com']],
  ['https//forms.example.com:443', ['https://forms.example.com']],
  ['localhost:8443/app/?code=1#top', ['https://localhost:8443']],
  ['[::1]:8443', ['https://[::1]:8443']],
  ['example.com/Forms/app/index.html', ['https://example.com/Forms', 'https://example.com']],
  ['httpd.example.com', ['https://httpd.example.com']],
])('%j means %j', (typed, meant) => expect(baseUrlsFor(typed)).toEqual(meant));

test.each([
  [' ', 'Enter the server address'],
  ['HTTP://example.com', 'Only https addresses are accepted'],
  ['ftp://example.com', 'This is not a server address'],
  ['operator@example.com', 'This is not a server address'],
  ['example.com:99999', 'This is not a server address'],
  ['wérk.example', 'This is not a server address'],
])('%j is refused', (typed, message) => expect(() => baseUrlsFor(typed)).toThrow(message));

test('any typing gives https addresses or a message', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webUrl()), (typed) => {
      try {
        return baseUrlsFor(typed).every((url) => new URL(url).protocol === 'https:');
      } catch (error) {
        return error instanceof Problem;
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

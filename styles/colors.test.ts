import { PALETTES, tintOf, type ColorName, type Tone } from './colors';

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const on = (inks: ColorName[], grounds: ColorName[]) =>
  inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground })));

const TONES: Tone[] = ['neutral', 'warning', 'success', 'conflict', 'danger'];
const PAIRS = [
  ...on(['text', 'secondary', 'accent', ...TONES], ['page', 'panel', 'card', 'iconBox']),
  ...TONES.flatMap((tone) => on([tone, 'text', 'secondary'], [tintOf(tone)])),
  ...on(['onBrand'], ['gradientStart', 'gradientEnd', 'brand', 'badge', 'banner', 'dangerFill']),
];

test.each(Object.entries(PALETTES))('all text keeps 4.5:1 in the %s scheme', (_, colors) => {
  const faint = PAIRS.filter(({ ink, ground }) => !(contrast(colors[ink], colors[ground]) >= 4.5));
  expect(faint).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { DARK, LIGHT } from '../../src/data/drawings/palette';
import { en, es } from '../../src/data/locales/languages';
import { resolveLocale } from '../../src/data/locales/words';

const flat = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flat(text, `${path}${key}.`),
  );

test('Spanish has every string, with the same placeholders', () => {
  const placeholders = (strings) =>
    Object.fromEntries(flat(strings).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('only terms that both languages share are left as they are', () => {
  const english = new Map(flat(en));
  const same = flat(es).flatMap(([key, text]) => (english.get(key) === text ? [text] : []));
  // Three words or more in common mean a sentence left in English.
  expect(same.filter((text) => text.replace(/{{\w+}}/g, '').match(/[a-z]{3,}/gi)?.length > 2)).toEqual([]);
});

test.each([
  ['system', 'es', ',', { language: 'es', mark: ',' }],
  ['system', 'es', '.', { language: 'es', mark: '.' }],
  ['system', 'de', ',', { language: 'en', mark: '.' }],
  ['es', 'en', '.', { language: 'es', mark: ',' }],
  ['en', 'es', ',', { language: 'en', mark: '.' }],
])(
  'the choice %s on a device in %s with "%s" gives %j',
  (choice, languageCode, decimalSeparator, expected) => {
    expect(resolveLocale(choice, [{ languageCode, decimalSeparator }], false)).toMatchObject(expected);
  },
);

test('a German phone gets English, with its own keypad and dates', () => {
  const german = [{ languageCode: 'de', regionCode: 'DE', decimalSeparator: ',' }];
  expect(resolveLocale('en', german, false).region.listSeparator).toBe(';');
  expect(resolveLocale('system', german, true)).toEqual({
    language: 'en',
    mark: '.',
    region: { mark: ',', listSeparator: ';', tag: 'en-DE' },
  });
});

test.each([en, es])('the page to host carries the app’s privacy text', ({ privacy }) => {
  expect(readFileSync('docs/privacy.md', 'utf8').replace(/\s+/g, ' ')).toContain(
    privacy.body.replace(/\s+/g, ' '),
  );
});

// WCAG 2 relative luminance.
function luminance(colour) {
  const [r, g, b] = colour.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  const linear = (channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  return 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
}

test.each([LIGHT, DARK])('text keeps a contrast of 4.5 on every ground', (palette) => {
  const pairs = ['text', 'muted', 'accent', 'real', 'caution', 'danger'].flatMap((ink) =>
    ['page', 'panel', 'glass', 'tint'].map((ground) => [ink, ground]),
  );
  const contrast = ([a, b]) => Math.exp(Math.abs(Math.log(luminance(palette[a]) / luminance(palette[b]))));
  expect([...pairs, ['onAccent', 'accent']].filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});

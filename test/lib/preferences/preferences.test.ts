import { resolveLanguage } from '../../../src/lib/preferences/preferences';

test.each([
  ['ja-JP', 'ja'],
  ['ja_JP', 'ja'],
  ['ja', 'ja'],
  ['jam-JM', 'en'],
  ['fr-FR', 'en'],
])('the device locale %s selects %s', (locale, expectedLanguage) => {
  expect(resolveLanguage('system', locale)).toBe(expectedLanguage);
});

test('a chosen language overrides the device', () => {
  expect(resolveLanguage('en', 'ja-JP')).toBe('en');
});

import fc from 'fast-check';
import { CONTEXT_LAYOUT, encodeContext } from '../../../../src/lib/ai/model/encodeContext';
import { createUse } from './createUse';

const FEATURE_COUNT = Object.values(CONTEXT_LAYOUT).reduce((sum, count) => sum + count);
const FEATURE_LIMIT = 2 ** 30;

const encodeMarkedText = (markedText: string) => encodeContext(createUse(markedText));

test('gives any text the same number of features, each within the range of the model', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'山川のをカー。\n 𠮟'), maxLength: 80, size: 'max' }),
  );
  fc.assert(
    fc.property(textArbitrary, fc.nat(80), fc.nat(5), (text, start, length) => {
      const features = encodeContext({ text, start, end: start + length });

      expect(features).toHaveLength(FEATURE_COUNT);
      expect(features.every(feature => feature >= 0 && feature < FEATURE_LIMIT)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('encodes old and modern kanji alike', () => {
  expect(encodeMarkedText('學校の[櫻]が實に古い')).toEqual(
    encodeMarkedText('学校の[桜]が実に古い'),
  );
});

test('ignores the indent of a paragraph', () => {
  expect(encodeMarkedText('　[雨]が降る')).toEqual(encodeMarkedText('[雨]が降る'));
});

test('shows the word itself only in the surface features', () => {
  const [first, second] = ['朝の[雨]が止む', '朝の[吹雪]が止む'].map(text =>
    encodeMarkedText(text).slice(0, -CONTEXT_LAYOUT.surfaceCount),
  );

  expect(first).toEqual(second);
});

test('keeps the encoding that the bundled model was trained on', () => {
  const features = encodeMarkedText('港のホテルに着いた。古い[橋]を渡ると、雨が降り出した。');

  expect(features.reduce((checksum, feature) => checksum ^ feature)).toBe(926413994);
});

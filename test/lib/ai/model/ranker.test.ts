import { normalizeAttestedLogits, sortByScore } from '../../../../src/lib/ai/model/ranker';

test('gives unattested answers the probability that the attested ones leave', () => {
  const probabilities = normalizeAttestedLogits([Math.log(6), null, Math.log(3)]).map(Math.exp);

  expect(probabilities).toEqual([0.6, 0.1, 0.3].map(value => expect.closeTo(value)));
});

test('does not overflow on a large logit', () => {
  expect(normalizeAttestedLogits([1000])).toEqual([0]);
});

test('keeps the order of items with equal scores', () => {
  expect(sortByScore(['a', 'b', 'c'], [1, 2, 1])).toEqual(['b', 'a', 'c']);
});

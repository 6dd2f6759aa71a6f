import { encodeGlosses, encodeReading } from '../../../../src/lib/ai/model/encodeCandidate';

test('encodes the historical and the modern spelling of a reading alike', () => {
  expect(encodeReading('學校', 'がくかう')).toEqual(encodeReading('学校', 'がくこう'));
});

test('tells the readings of one kanji apart', () => {
  expect(encodeReading('角', 'かど')).not.toEqual(encodeReading('角', 'つの'));
});

test('reduces glosses to their content words', () => {
  expect(encodeGlosses(['to Run (of a vehicle)', 'to run'])).toEqual(encodeGlosses(['run']));
});

import { getTapZone } from '../../../src/lib/reader/tapZones';

test.each([
  [false, ['next', 'centre', 'centre', 'previous']],
  [true, ['previous', 'centre', 'centre', 'next']],
])('divides the width into thirds when isFlipped is %s', (isFlipped, expected) => {
  expect([99, 101, 199, 201].map(x => getTapZone(x, 300, isFlipped))).toEqual(expected);
});

import { modernizeRunningText } from '../../../src/lib/japanese/runningText';

test.each([
  ['けふは兄の帰る日だと思ひ出した', 'きょうは兄の帰る日だと思い出した'],
  ['さう云つて待つてゐるでせう', 'そう云って待っているでしょう'],
  ['雪のやうに見えるだらう', '雪のように見えるだろう'],
  ['何も言はないで考へてゐた', '何も言わないで考えていた'],
  ['空の色が変はる', '空の色が変わる'],
  ['明日こそ行かうと思ふ', '明日こそ行こうと思う'],
  ['それぢやちよつと待つておくれ', 'それじゃちょっと待っておくれ'],
  ['先生がいらつしやるまへに、かへらう', '先生がいらっしゃるまえに、かえろう'],
  ['あはれなてふてふといふほかない', 'あわれなちょうちょうというほかない'],
  ['それはをかしい', 'それはおかしい'],
])('respells %s', (text, expected) => {
  expect(modernizeRunningText(text)).toBe(expected);
});

test.each([
  ['the particle は', '私は金はないが、場合はずれの事はしない'],
  ['the particle へ', '東京へ出て、山へのぼる'],
  ['the particle を', '本をりんごの横に置く'],
  ['word-initial は行', '男ひとり、女ふたりがはなしをする'],
  ['a full-size つ', '一つたりとも、待つために捨てない'],
  ['う at the start of a word', '水がうまいから、海はうつくしい'],
])('keeps %s', (_, text) => {
  expect(modernizeRunningText(text)).toBe(text);
});

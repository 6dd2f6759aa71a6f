import { alignReading } from '../../../../src/lib/ai/model/alignReading';

function formatAlignment(surface: string, surfaceReading: string): string {
  return alignReading({ start: 0, surface, surfaceReading })
    .map(ruby => `${surface.slice(ruby.start, ruby.end)}=${ruby.reading}`)
    .join(' ');
}

test.each([
  ['a compound as one run', '学校', 'がっこう', '学校=がっこう'],
  ['okurigana', '走った', 'はしった', '走=はし'],
  ['okurigana that repeat the reading', '聞き', 'きき', '聞=き'],
  ['an honorific prefix', 'お茶', 'おちゃ', '茶=ちゃ'],
  ['two runs', '取り扱う', 'とりあつかう', '取=と 扱=あつか'],
  ['historical okurigana', '思ひ出した', 'おもいだした', '思=おも 出=だ'],
  ['katakana okurigana', '有ツて', 'あって', '有=あ'],
  ['ヶ inside a run', '一ヶ月', 'いっかげつ', '一ヶ月=いっかげつ'],
  ['a supplementary kanji', '𠮟る', 'しかる', '𠮟=しか'],
  ['a くの字点 as one run', '次第〳〵', 'しだいしだい', '次第〳〵=しだいしだい'],
  ['a reading too short to divide', '取り扱う', 'と', '取り扱う=と'],
  ['a kana word as nothing', 'ひかり', 'ひかり', ''],
  ['an unknown reading as nothing', '燦', '', ''],
])('aligns %s', (_, surface, surfaceReading, expected) => {
  expect(formatAlignment(surface, surfaceReading)).toBe(expected);
});

test('returns offsets into the passage', () => {
  expect(alignReading({ start: 5, surface: 'お茶', surfaceReading: 'おちゃ' })).toEqual([
    { start: 6, end: 7, reading: 'ちゃ' },
  ]);
});

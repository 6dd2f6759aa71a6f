import { parseEdictLine, parseNameLine } from '../../../scripts/dictionary/edict';
import { listShortenedSpellings } from '../../../scripts/dictionary/spellingVariants';
import { listStems } from '../../../scripts/dictionary/stems';

test("keeps EDICT's senses in order, each with its own codes", () => {
  const line = parseEdictLine(
    '試す [ためす] /(oK) (v5s,vt) (1) (arch) to try/(one) to test/(n) (2) trial/(P)/',
  );
  expect(line).toMatchObject({
    isCommon: true,
    isIrregular: true,
    senses: [
      {
        partsOfSpeech: ['godanVerb', 'transitive'],
        tags: ['archaic'],
        glosses: ['to try', '(one) to test'],
      },
      { partsOfSpeech: ['noun'], tags: [], glosses: ['trial'] },
    ],
  });
});

test('moves a loan note out of the gloss', () => {
  expect(parseEdictLine('ランプ /(n) light (dut: lamp)/')).toMatchObject({
    reading: 'ランプ',
    loanSource: { language: 'dut', word: 'lamp' },
    senses: [{ glosses: ['light'] }],
  });
});

test('skips a line without glosses and a company name', () => {
  expect(parseEdictLine('空 [から] /')).toBeNull();
  expect(parseNameLine('見本商事 [みほんしょうじ] /(c) Mihon Trading/')).toBeNull();
});

test.each([
  ['果てる', 'はてる', 'v1', ['果て はて', '果つ はつ']],
  ['得る', 'える', 'v1', ['得 え', '得 う']],
  ['見る', 'みる', 'v1', ['見 み']],
  ['来る', 'くる', 'vk', ['来 こ', '来 き', '来 く']],
  ['猫', 'ねこ', 'n', ['猫 ねこ']],
])('lists the stems of %s', (text, reading, code, expectedStems) => {
  expect(listStems({ text, reading }, [code]).map(stem => `${stem.text} ${stem.reading}`)).toEqual(
    expectedStems,
  );
});

test.each([
  ['取り扱い', ['取り扱', '取扱い', '取扱']],
  ['目やに', []],
])('lists the spellings of %s with fewer okurigana', (text, expectedSpellings) => {
  expect(listShortenedSpellings({ text, reading: '', conjugationClass: null })).toEqual(
    expectedSpellings,
  );
});

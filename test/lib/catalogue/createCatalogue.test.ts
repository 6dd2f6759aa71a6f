import { createTestCatalogue, createTestWork, TEST_AUTHORS } from './testCatalogue';

describe('records', () => {
  test('a work survives encoding with every field', () => {
    const work = createTestWork('1', { subtitle: '上', year: null, hasOldKanji: true });
    expect(createTestCatalogue([work]).getWork('1')).toEqual(work);
  });

  test('an author survives encoding with unknown dates', () => {
    expect(createTestCatalogue([]).getAuthor('b')).toEqual(TEST_AUTHORS[1]);
  });

  test('a tab or line feed in a field does not shift other fields or rows', () => {
    const catalogue = createTestCatalogue([
      createTestWork('1', { title: '上\t下\n巻' }),
      createTestWork('2'),
    ]);
    expect(catalogue.getWork('1')).toMatchObject({ title: '上 下 巻', titleKana: 'だい1' });
    expect(catalogue.getWork('2')).toEqual(createTestWork('2'));
  });

  test('an unknown id has no work, author or contributors', () => {
    const catalogue = createTestCatalogue([createTestWork('1')]);
    expect(catalogue.getWork('constructor')).toBeUndefined();
    expect(catalogue.getAuthor('z')).toBeUndefined();
    expect(catalogue.getContributors('z')).toEqual([]);
  });

  test('a work is listed under each contributor', () => {
    const catalogue = createTestCatalogue([createTestWork('1', { contributorIds: ['a', 'b'] })]);
    expect(catalogue.getAuthorWorkIds('b')).toEqual(['1']);
    expect(catalogue.getContributors('1')).toEqual(TEST_AUTHORS);
  });
});

describe('ranking', () => {
  const catalogue = createTestCatalogue([
    createTestWork('exact', { title: '月', titleKana: 'つき' }),
    createTestWork('second', { title: '月の庭', titleKana: 'つきのにわ', popularityRank: 2 }),
    createTestWork('first', { title: '冬の月', titleKana: 'ふゆのつき', popularityRank: 1 }),
  ]);

  test.each(['月', 'つき', 'tsuki', '青木 月'])('%s lists the exact title, then by rank', query => {
    expect(catalogue.searchWorks(query).workIds).toEqual(['exact', 'first', 'second']);
  });

  test('one syllable lists titles that start with it first', () => {
    expect(catalogue.searchWorks('tsu').workIds).toEqual(['second', 'exact', 'first']);
  });

  test.each(['月のにわ', 'つきの庭'])('%s, half kanji and half reading, matches', query => {
    expect(catalogue.searchWorks(query).workIds).toEqual(['second']);
  });

  test('a match does not span the title and its reading', () => {
    expect(catalogue.searchWorks('月つ').workIds).toEqual([]);
  });
});

describe('filters', () => {
  const catalogue = createTestCatalogue([
    createTestWork('1', { category: 'poetry', year: 1911, charCount: 10_000 }),
    createTestWork('2', { category: 'essay', year: 1912, charCount: 10_001 }),
    createTestWork('3', { orthography: 'historical', year: null, charCount: null }),
    createTestWork('4', { year: 1946, charCount: 60_001 }),
  ]);
  const filterWorks = (filters: Parameters<typeof catalogue.searchWorks>[1]) =>
    catalogue.searchWorks('', filters).workIds;

  test('values of one filter are alternatives', () => {
    expect(filterWorks({ category: ['poetry', 'essay'] })).toEqual(['1', '2']);
  });

  test('different filters must all pass', () => {
    expect(filterWorks({ category: ['fiction'], orthography: ['modern'] })).toEqual(['4']);
  });

  test('an unknown year is in no era', () => {
    expect(filterWorks({ era: ['meiji', 'taisho', 'postwar'] })).toEqual(['1', '2', '4']);
    expect(filterWorks({ era: ['unknown'] })).toEqual(['3']);
  });

  test.each([
    ['short', '1'],
    ['medium', '2'],
    ['long', '4'],
  ] as const)('the %s band ends at its limit and omits unknown lengths', (band, workId) => {
    expect(filterWorks({ length: [band] })).toEqual([workId]);
  });
});

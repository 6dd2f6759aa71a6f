import { createSearchText, searchWords } from '../../../src/lib/words/wordSearch';

const WORDS = [
  { headword: '名', reading: 'な', meaning: 'name; given name', synonyms: '名前' },
  { headword: '雨', reading: 'あめ', meaning: 'rain', synonyms: '' },
  { headword: '円柱', reading: 'えんちゅう', meaning: 'column; round pillar', synonyms: '丸柱' },
];
const ENTRIES = WORDS.map((word, rowId) => ({ rowId, searchText: createSearchText(word) }));

function findHeadwords(query: string): string[] {
  return searchWords(ENTRIES, query).map(rowId => WORDS[rowId].headword);
}

describe('searchWords', () => {
  it.each(['円柱', '圓柱', 'えんちゅう', 'ｴﾝﾁｭｳ', 'enchu', 'Enchuu ', 'round PILLAR', '丸柱'])(
    'finds a word by %s',
    query => expect(findHeadwords(query)).toEqual(['円柱']),
  );

  it('lists a match of the word before a match of a meaning', () => {
    expect(findHeadwords('ame')).toEqual(['雨', '名']);
  });

  it('treats pattern characters as text', () => {
    expect(findHeadwords('(雨.*')).toEqual(['雨']);
  });
});

import { getOtherEditions } from '../../../src/lib/catalogue/editions';
import type { WorkEntry } from '../../../src/lib/catalogue/encodeSnapshot';
import { suggestWorks } from '../../../src/lib/catalogue/suggestWorks';
import { createTestCatalogue, createTestWork } from './testCatalogue';

const GARDEN = { title: '庭', titleKana: 'にわ' };
const FILLER_WORKS = [
  ...['a1', 'a2', 'a3'].map(id => createTestWork(id)),
  createTestWork('poem', { authorId: 'b', category: 'poetry' }),
  createTestWork('b1', { authorId: 'b' }),
];

/** The first of works is the finished one. */
function getSuggestedIds(works: WorkEntry[], excludedWorkIds: string[] = []): string[] {
  const catalogue = createTestCatalogue([...works, ...FILLER_WORKS]);
  return suggestWorks({ catalogue, work: works[0], excludedWorkIds }).map(work => work.id);
}

describe('suggestWorks', () => {
  test('suggests two works by the author and one in the category by someone else', () => {
    expect(getSuggestedIds([createTestWork('1')])).toEqual(['a1', 'a2', 'b1']);
  });

  test('skips other editions of the finished work', () => {
    const editions = [createTestWork('1', GARDEN), createTestWork('2', GARDEN)];
    expect(getSuggestedIds(editions)).toEqual(['a1', 'a2', 'b1']);
  });

  test('skips read works and their other editions', () => {
    const works = [createTestWork('1'), createTestWork('2', GARDEN), createTestWork('3', GARDEN)];
    expect(getSuggestedIds(works, ['2', 'a1'])).toEqual(['a2', 'a3', 'b1']);
  });

  test('suggests one edition of a work at most', () => {
    const works = [createTestWork('1'), createTestWork('2', GARDEN), createTestWork('3', GARDEN)];
    expect(getSuggestedIds(works)).toEqual(['2', 'a1', 'b1']);
  });

  test('starts with the next volume of a series', () => {
    const volumes = ['01', '03', '02'].map(id =>
      createTestWork(id, { ...GARDEN, subtitle: `${id} 巻` }),
    );
    expect(getSuggestedIds(volumes)).toEqual(['02', 'a1', 'b1']);
  });

  test('fills up from other categories when too few works remain', () => {
    expect(getSuggestedIds([createTestWork('1')], ['a1', 'a2'])).toEqual(['a3', 'b1', 'poem']);
  });
});

describe('getOtherEditions', () => {
  test.each([
    ['old kanji', { title: '舊い庭' }, true],
    ['other okurigana', { title: '旧庭' }, true],
    ['a homophone of another length', { title: '古い二羽', charCount: 900 }, false],
    ['another author', { authorId: 'b' }, false],
    ['a numbered volume', { subtitle: '02 続' }, false],
  ])('%s', (_, overrides, isEdition) => {
    const title = { title: '旧い庭', titleKana: 'ふるいにわ' };
    const works = [createTestWork('1', title), createTestWork('2', { ...title, ...overrides })];
    expect(getOtherEditions(createTestCatalogue(works), works[0])).toHaveLength(isEdition ? 1 : 0);
  });
});

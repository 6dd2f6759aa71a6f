import { createBundledCatalogueSource } from '../../src/api/bundledCatalogue';
import { getWorks } from '../../src/lib/catalogue/editions';
import { encodeSnapshot } from '../../src/lib/catalogue/encodeSnapshot';
import type { Snapshot } from '../../src/lib/catalogue/snapshot';
import { createTestWork, TEST_AUTHORS } from '../lib/catalogue/testCatalogue';

const snapshot: Snapshot = require('../../assets/catalogue/snapshot.json');
const catalogue = createBundledCatalogueSource().getCatalogue();
const allWorks = getWorks(catalogue, catalogue.searchWorks('').workIds);
const archiveWorks = allWorks.filter(work => work.source === 'archive');

describe('contents', () => {
  test('holds 17,344 archive works and 28 library works', () => {
    expect([archiveWorks.length, allWorks.length]).toEqual([17_344, 17_372]);
  });

  test('credits 1,052 people with the archive works', () => {
    const archiveAuthors = snapshot.authorWorkRows.filter(rows =>
      rows.some(row => allWorks[row].source === 'archive'),
    );
    expect(archiveAuthors).toHaveLength(1052);
  });

  test('every archive work has an author, a length and an HTTPS zip', () => {
    const incompleteWorks = archiveWorks.filter(
      work =>
        !catalogue.getAuthor(work.authorId) ||
        work.charCount === null ||
        !/^https:\/\/.+\.zip$/.test(work.fileUrl),
    );
    expect(incompleteWorks).toEqual([]);
  });

  test('the precomputed title keys and facets are those that the code computes', () => {
    const currentSnapshot = encodeSnapshot({ works: allWorks, authors: [] });
    // The reading of a subtitle is not part of a Work, so it cannot be recomputed.
    const removeSubtitles = (keys: string) => keys.replace(/ .*/g, '').split('\n');
    expect(removeSubtitles(snapshot.titleKeys)).toEqual(removeSubtitles(currentSnapshot.titleKeys));
    expect(snapshot.workFacets).toEqual(currentSnapshot.workFacets);
  });

  test('editions of a work are marked as sharing their title', () => {
    expect(['127', '128', '1567'].map(catalogue.isTitleShared)).toEqual([true, true, false]);
  });

  test('a translation is credited to its author, not its translator', () => {
    expect(catalogue.getWork('49866')).toMatchObject({
      authorName: 'フランツ・カフカ',
      translator: '原田義人',
    });
  });

  test('a library work has no length and does not take the year of its reprint', () => {
    expect(catalogue.getWork('ndl-1052421')).toMatchObject({ charCount: null, year: null });
  });

  test('additions are searchable by their author and can replace the featured works', () => {
    const additions = {
      works: [createTestWork('x')],
      authors: TEST_AUTHORS,
      featuredWorkIds: ['x'],
    };
    const extendedCatalogue = createBundledCatalogueSource(additions).getCatalogue();
    expect(extendedCatalogue.searchWorks('aoki hajime').workIds).toEqual(['x']);
    expect(extendedCatalogue.getFeaturedWorkIds()).toEqual(['x']);
  });
});

describe('search', () => {
  test.each([
    ['らしょうもん', '127'],
    ['ラショウモン', '127'],
    ['ﾗｼｮｳﾓﾝ', '127'],
    ['rashomon', '127'],
    ['Rashōmon', '127'],
    ['rasyoumonn', '127'],
    ['rash', '127'],
    ['　羅 生門 ', '127'],
    ['芥川', '127'],
    ['芥川竜之介', '127'],
    ['芥川龍之介', '127'],
    ['akutagawa ryunosuke', '127'],
    ['Ryūnosuke Akutagawa', '127'],
    ['夏目 こころ', '773'],
    ['夏目漱石こころ', '773'],
    ['こころ夏目', '773'],
    ['wagahai wa neko de aru', '789'],
    ['源氏物語 桐壺', '5016'],
    ['kafka', '49866'],
    ['chikamatsu semimaru', 'ndl-876691'],
  ])('%s finds work %s first', (query, workId) => {
    const { workIds, isApproximate } = catalogue.searchWorks(query);
    expect([workIds[0], isApproximate]).toEqual([workId, false]);
  });

  test.each([
    ['我輩は猫である', '789'],
    ['坊ちゃん', '752'],
    ['らしょうまん', '127'],
  ])('%s, one character off, finds work %s as an approximate match', (query, workId) => {
    const { workIds, isApproximate } = catalogue.searchWorks(query);
    expect([workIds[0], isApproximate]).toEqual([workId, true]);
  });

  test('an author is listed only if the name matches every term', () => {
    expect(catalogue.searchWorks('soseki natsume').authors).toMatchObject([{ name: '夏目漱石' }]);
    expect(catalogue.searchWorks('夏目 こころ').authors).toEqual([]);
  });

  test.each(['zzzqq', '(', '.*', '\\', '😀😀', 'o'.repeat(10_000)])(
    'query %# finds nothing',
    query => {
      expect(catalogue.searchWorks(query).workIds).toEqual([]);
    },
  );
});

import { orderVolumes } from '../../../scripts/catalogue/orderVolumes';
import { createTestCatalogue, createTestWork } from '../../lib/catalogue/testCatalogue';

test('the volumes of a series are listed in order, in the positions that the series earned', () => {
  const createVolume = (id: string, popularityRank: number | null) =>
    createTestWork(id, { title: '庭', subtitle: `${id} 巻`, popularityRank });
  const works = orderVolumes([
    createVolume('04', 3),
    createVolume('03', 1),
    createTestWork('other', { popularityRank: 2 }),
    createVolume('02', null),
    createVolume('01', null),
  ]);
  const { workIds } = createTestCatalogue(works).searchWorks('');
  expect(workIds).toEqual(['01', 'other', '02', '03', '04']);
});

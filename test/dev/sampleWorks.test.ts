import { sampleWorks } from '../../dev/fixtures/sampleCatalogue';
import { createSampleZip, readSampleText } from '../../dev/fixtures/sampleFiles';
import { checkWork } from '../../scripts/parser/checkWork';
import { decodeWorkFile } from '../../src/lib/aozora/decodeWorkFile';

describe.each(sampleWorks.filter(work => work.source === 'archive'))('the sample $id', ({ id }) => {
  test('has only characters that Shift_JIS encodes', () => {
    expect(decodeWorkFile(createSampleZip(id)).text).not.toContain('?');
  });

  test('parses with no unknown annotation and no lost text', () => {
    expect(checkWork(readSampleText(id))).toMatchObject({ unknownAnnotations: [], failures: [] });
  });
});

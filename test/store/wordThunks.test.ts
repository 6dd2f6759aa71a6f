import { listRecentPassages, listWords } from '../../src/db/wordRepository';
import { StorageFullError } from '../../src/services/StorageFullError';
import { deleteWord, restoreWord, shareWordsCsv } from '../../src/store/wordThunks';
import type { TestApp } from '../support/createTestApp';
import { createAppWithWords, readWordTables, recordWord } from '../support/words';

async function deleteSecondWord(app: TestApp) {
  const [, word] = await listWords(app.services.userDatabase);
  return (await app.dispatch(deleteWord(word)))!;
}

describe('deleteWord', () => {
  it('removes the word with its occurrences only', async () => {
    const app = await createAppWithWords(2);
    await deleteSecondWord(app);
    expect(await readWordTables(app)).toMatchObject({
      words: [{ id: 'word-0' }],
      occurrences: [{ word_id: 'word-0' }],
    });
  });
});

describe('restoreWord', () => {
  it('restores every stored value', async () => {
    const app = await createAppWithWords(3);
    const tables = await readWordTables(app);
    await app.dispatch(restoreWord(await deleteSecondWord(app)));
    expect(await readWordTables(app)).toEqual(tables);
  });

  it('merges with the same word looked up since the deletion', async () => {
    const app = await createAppWithWords(2);
    const deletedWord = await deleteSecondWord(app);
    await recordWord(app, '骨', { reading: 'ほね' });
    await app.dispatch(restoreWord(deletedWord));
    expect(await listWords(app.services.userDatabase)).toMatchObject([
      { headword: '骨', occurrenceCount: 3, firstMetAt: deletedWord.word.firstMetAt },
      { headword: '正直' },
    ]);
  });
});

describe('shareWordsCsv', () => {
  it('shares a file with one row for each word', async () => {
    const shareFile = jest.fn();
    const app = await createAppWithWords(100, { services: { shareService: { shareFile } } });
    await app.dispatch(shareWordsCsv());
    const csv = await app.services.fileStore.readText('exports/fumikura-words.csv');
    expect(csv.trim().split('\r\n')).toHaveLength(101);
    expect(shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/fumikura-words\.csv$/),
      mimeType: 'text/csv',
    });
  });

  it('rejects on a full disk', async () => {
    const app = await createAppWithWords(1);
    app.scenario.updateSettings({ storage: 'full' });
    await expect(app.dispatch(shareWordsCsv())).rejects.toThrow(StorageFullError);
  });
});

it('offers a passage once for a quote card, however often it was looked up', async () => {
  const app = await createAppWithWords(0);
  await recordWord(app, '門');
  await recordWord(app, '門');
  expect(await listRecentPassages(app.services.userDatabase, 10)).toHaveLength(1);
});

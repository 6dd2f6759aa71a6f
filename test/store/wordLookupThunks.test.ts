import { listOccurrences, listWords } from '../../src/db/wordRepository';
import { refreshEntitlement } from '../../src/store/planSlice';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { undoLookup } from '../../src/store/wordLookupThunks';
import { createTestApp, TEST_START_TIME, type TestApp } from '../support/createTestApp';
import { createAppWithWords, readWordTables, recordWord } from '../support/words';

async function listHeadwords(app: TestApp): Promise<string[]> {
  return (await listWords(app.services.userDatabase)).map(word => word.headword);
}

describe('recordLookup', () => {
  it('saves the word with its book, position and sentence', async () => {
    const app = await createTestApp();
    await recordWord(app, '下人');
    const [word] = await listWords(app.services.userDatabase);
    expect(await listOccurrences(app.services.userDatabase, word.id)).toMatchObject([
      {
        workId: '900001',
        position: 10,
        length: 2,
        snippet: '下人を見た。',
        passage: 'その下人を見た。',
        passageOffset: 2,
        metAt: TEST_START_TIME,
      },
    ]);
  });

  it('counts every lookup and each book once', async () => {
    const app = await createTestApp();
    await recordWord(app, '下人');
    await recordWord(app, '下人', { workId: '900004' });
    app.clock.setTime(TEST_START_TIME + 5_000);
    expect(await recordWord(app, '下人')).toMatchObject({
      status: 'saved',
      word: {
        occurrenceCount: 3,
        bookCount: 2,
        firstMetAt: TEST_START_TIME,
        lastMetAt: TEST_START_TIME + 5_000,
      },
    });
  });

  it('keeps two readings of a headword apart', async () => {
    const app = await createTestApp();
    await recordWord(app, '市場', { reading: 'いちば' });
    await recordWord(app, '市場', { reading: 'しじょう' });
    expect(await listHeadwords(app)).toEqual(['市場', '市場']);
  });

  it('moves a word that is met again to the top', async () => {
    const app = await createAppWithWords(3);
    await recordWord(app, '甍', { reading: 'いらか' });
    expect(await listHeadwords(app)).toEqual(['甍', '正直', '骨']);
  });

  it('stores SQL syntax as text', async () => {
    const app = await createTestApp();
    await recordWord(app, `'"?;--`);
    expect(await listHeadwords(app)).toEqual([`'"?;--`]);
  });

  it('replaces the occurrence when the match is corrected', async () => {
    const app = await createTestApp();
    await Promise.all(
      ['古本屋', '古本', '古'].map(headword =>
        recordWord(app, headword, { occurrenceId: 'sheet' }),
      ),
    );
    const { words, occurrences } = await readWordTables(app);
    expect(words).toMatchObject([{ headword: '古', occurrence_count: 1 }]);
    expect(occurrences).toHaveLength(1);
  });

  it('restores the counts and dates of the word that a correction leaves', async () => {
    const app = await createAppWithWords(1);
    const [word] = await listWords(app.services.userDatabase);
    await recordWord(app, '正直', { reading: 'しょうじき', occurrenceId: 'sheet', workId: '2' });
    await recordWord(app, '正', { occurrenceId: 'sheet' });
    expect(await listWords(app.services.userDatabase)).toContainEqual(word);
  });
});

describe('the free limit', () => {
  it('saves the 30th word and refuses the 31st, even at the same moment', async () => {
    const app = await createAppWithWords(29);
    const outcomes = await Promise.all([recordWord(app, '門'), recordWord(app, '塔')]);
    expect(outcomes.map(outcome => outcome.status)).toEqual(['saved', 'limitReached']);
    expect(await listHeadwords(app)).toHaveLength(30);
  });

  it('goes on counting a saved word', async () => {
    const app = await createAppWithWords(30);
    const outcome = await recordWord(app, '正直', { reading: 'しょうじき' });
    expect(outcome).toMatchObject({ status: 'saved', word: { occurrenceCount: 2 } });
  });

  it('lets the 30th word be corrected', async () => {
    const app = await createAppWithWords(29);
    await recordWord(app, '古本屋', { occurrenceId: 'sheet' });
    expect((await recordWord(app, '古本', { occurrenceId: 'sheet' })).status).toBe('saved');
  });

  it('takes back the wrong match when its correction does not fit', async () => {
    const app = await createAppWithWords(30);
    const tables = await readWordTables(app);
    await recordWord(app, '正直', { reading: 'しょうじき', occurrenceId: 'sheet' });
    expect((await recordWord(app, '正', { occurrenceId: 'sheet' })).status).toBe('limitReached');
    expect(await readWordTables(app)).toEqual(tables);
  });

  it('does not apply to Pro', async () => {
    const app = await createAppWithWords(30, { settings: { plan: 'trial' } });
    expect((await recordWord(app, '門')).status).toBe('saved');
  });
});

describe('after Pro has expired', () => {
  async function createExpiredApp() {
    const app = await createAppWithWords(30, { settings: { plan: 'monthly' } });
    await recordWord(app, '門');
    app.scenario.updateSettings({ plan: 'expired' });
    await app.dispatch(refreshEntitlement());
    return app;
  }

  it('keeps a word beyond the limit unchanged', async () => {
    const app = await createExpiredApp();
    const tables = await readWordTables(app);
    expect((await recordWord(app, '門')).status).toBe('readOnly');
    expect(await readWordTables(app)).toEqual(tables);
  });

  it('goes on counting one of the first 30 words', async () => {
    const outcome = await recordWord(await createExpiredApp(), '正直', { reading: 'しょうじき' });
    expect(outcome.status).toBe('saved');
  });

  it('refuses a new word', async () => {
    expect((await recordWord(await createExpiredApp(), '塔')).status).toBe('limitReached');
  });
});

describe('undoLookup', () => {
  it.each([
    ['a new word', '門', ''],
    ['a saved word', '正直', 'しょうじき'],
  ])('leaves no trace of a lookup of %s', async (_description, headword, reading) => {
    const app = await createAppWithWords(2);
    const tables = await readWordTables(app);
    await recordWord(app, headword, { reading, occurrenceId: 'sheet' });
    expect(await app.dispatch(undoLookup('sheet'))).toEqual({ status: 'removed' });
    expect(await readWordTables(app)).toEqual(tables);
  });
});

it('reports a full disk, and saves once there is space', async () => {
  const app = await createTestApp();
  app.scenario.updateSettings({ storage: 'full' });
  expect((await recordWord(app, '門')).status).toBe('failed');
  expect(selectSaveFailure(app.getState())).toBe('storageFull');
  app.scenario.updateSettings({ storage: 'available' });
  expect((await recordWord(app, '門')).status).toBe('saved');
});

// Every release must open the data of every earlier one. The fixtures never change.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listBookmarks } from '../src/db/bookmarkRepository';
import { listShelfHighlights } from '../src/db/highlightShelfRepository';
import { listSessions } from '../src/db/sessionRepository';
import { findWordByKey, listOccurrences, listWords } from '../src/db/wordRepository';
import { selectViewedWorkIds } from '../src/store/discoverSlice';
import { selectDownload } from '../src/store/downloadsSlice';
import { downloadWork } from '../src/store/downloadsThunks';
import { selectReadingState, selectReadingStates } from '../src/store/librarySlice';
import { selectEntitlement } from '../src/store/planSlice';
import { selectPreferences } from '../src/store/preferencesSlice';
import keyValues from './fixtures/release-1.0/keyValues.json';
import { createMemoryStorage, createTestApp, type TestApp } from './support/createTestApp';

const NO_LIMIT = -1;

let app: TestApp;

beforeEach(async () => {
  const databasePath = path.join(__dirname, 'fixtures/release-1.0/user.sqlite');
  const storage = await createMemoryStorage(new Uint8Array(readFileSync(databasePath)));
  for (const [key, value] of Object.entries(keyValues)) {
    storage.keyValueStore.setString(key, JSON.stringify(value));
  }
  app = await createTestApp({ storage, settings: { network: 'offline' } });
});

describe('the data of release 1.0', () => {
  test('keeps every preference', () => {
    expect(selectPreferences(app.getState())).toMatchObject(keyValues.preferences);
  });

  test('keeps the entitlement', () => {
    expect(selectEntitlement(app.getState())).toEqual(keyValues.entitlement);
  });

  test('keeps the recently viewed works', () => {
    expect(selectViewedWorkIds(app.getState())).toEqual(['900002', '127']);
  });

  test('keeps every row', async () => {
    const database = app.services.userDatabase;
    const lists = await Promise.all([
      selectReadingStates(app.getState()),
      listBookmarks(database, '900001'),
      listShelfHighlights(database, null, NO_LIMIT),
      listWords(database),
      listSessions(database, { since: '', until: '' }, NO_LIMIT),
    ]);
    expect(lists.map(rows => rows.length)).toEqual([6, 1, 12, 12, 109]);
  });

  test('keeps a highlight with its colour and note', async () => {
    const [highlight] = await listShelfHighlights(app.services.userDatabase, null, 1);
    expect(highlight).toMatchObject({ color: 'yellow', note: 'The story turns here.' });
  });

  test('keeps a word with its occurrences', async () => {
    const database = app.services.userDatabase;
    const word = await findWordByKey(database, { headword: '下人', reading: 'げにん' });
    const occurrences = await listOccurrences(database, word!.id);
    expect(occurrences.map(({ workId }) => workId).sort()).toEqual(['900001', '900004']);
  });

  test('offers Download for a work whose files were not in the backup', () => {
    expect(selectDownload(app.getState(), '900002').status).toBe('none');
  });

  test('keeps the position when that work is downloaded again', async () => {
    await app.dispatch(downloadWork('900002'));
    expect(selectReadingState(app.getState(), '900002')).toMatchObject({
      position: 9342,
      shelf: 'daily',
    });
  });
});

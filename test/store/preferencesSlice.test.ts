import { DEFAULT_PREFERENCES } from '../../src/lib/preferences/preferences';
import { selectPreferences, updatePreferences } from '../../src/store/preferencesSlice';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { createMemoryStorage, createTestApp } from '../support/createTestApp';

async function launchWithPreferences(json: string) {
  const storage = await createMemoryStorage();
  storage.keyValueStore.setString('preferences', json);
  return selectPreferences((await createTestApp({ storage })).getState());
}

test('a changed preference survives a relaunch', async () => {
  const { dispatch, storage } = await createTestApp();
  dispatch(updatePreferences({ size: 24 }));
  expect(selectPreferences((await createTestApp({ storage })).getState()).size).toBe(24);
});

test.each(['{"size": 2', 'null', '[]', '7', ''])(
  'the corrupt value %j gives the defaults',
  async json => {
    expect(await launchWithPreferences(json)).toEqual(DEFAULT_PREFERENCES);
  },
);

test('an invalid field takes its default and the others are kept', async () => {
  expect(await launchWithPreferences('{"size": 900, "typeface": "gothic"}')).toEqual({
    ...DEFAULT_PREFERENCES,
    typeface: 'gothic',
  });
});

test('a full disk is reported', async () => {
  const { dispatch, getState, scenario } = await createTestApp();
  scenario.updateSettings({ storage: 'full' });
  dispatch(updatePreferences({ size: 24 }));
  expect(selectSaveFailure(getState())).toBe('storageFull');
});

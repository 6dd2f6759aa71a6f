import { createDictionary } from '../../src/db/dictionary';
import { lookupWord } from '../../src/lib/dictionary/lookupWord';
import { createFakeDictionaryDatabase } from '../fakes/fakeDictionary';

test('decodes an entry with its numbered senses', async () => {
  const dictionary = createDictionary(createFakeDictionaryDatabase);
  const [{ entry }] = await lookupWord(dictionary, { passage: { text: '下人' }, offset: 0 });
  expect(entry).toMatchObject({
    spellings: ['下人'],
    origin: 'sinoJapanese',
    isCommon: false,
    senses: [
      { number: 1, tags: ['archaic'], synonyms: [{ text: '召使い', reading: 'めしつかい' }] },
      { number: 2, glosses: ['servant', 'menial'], synonyms: [] },
    ],
  });
});

test('splits many keys into queries of at most 999 parameters', async () => {
  const database = await createFakeDictionaryDatabase();
  const selectRows = jest.spyOn(database, 'selectRows');
  const keys = [...Array.from({ length: 1000 }, (_, index) => `key${index}`), '猫'];
  const forms = await createDictionary(async () => database).findForms(keys);
  expect([...forms.keys()]).toEqual(['猫']);
  expect(selectRows.mock.calls.map(([, parameters]) => parameters?.length)).toEqual([999, 2]);
});

test('a lookup without ruby takes two queries', async () => {
  const database = await createFakeDictionaryDatabase();
  const selectRows = jest.spyOn(database, 'selectRows');
  const passage = { text: '町の猫は長い橋の本を読みながら雨を待つてゐた' };
  await lookupWord(
    createDictionary(async () => database),
    { passage, offset: 10 },
  );
  expect(selectRows).toHaveBeenCalledTimes(2);
});

test('treats SQL in a key as text', async () => {
  const dictionary = createDictionary(createFakeDictionaryDatabase);
  expect((await dictionary.findForms(["猫') OR ('1'='1"])).size).toBe(0);
});

test('retries a database that failed to open', async () => {
  const openDatabase = jest
    .fn(createFakeDictionaryDatabase)
    .mockRejectedValueOnce(new Error('Copy failed'));
  const dictionary = createDictionary(openDatabase);
  await expect(dictionary.getKanji(['猫'])).rejects.toThrow('Copy failed');
  expect((await dictionary.getKanji(['猫'])).get('猫')?.meanings).toEqual(['cat']);
});

test('an entry that the archive never uses has empty usage', async () => {
  const dictionary = createDictionary(createFakeDictionaryDatabase);
  expect(await dictionary.getUsage(1)).toEqual({ collocations: [], works: [] });
});

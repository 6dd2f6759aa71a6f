import { convertBibliography, type TableRow } from '../../../scripts/catalogue/bibliography';

function createRow(overrides: TableRow): TableRow {
  const row: TableRow = {
    作品ID: '000007',
    作品著作権フラグ: 'なし',
    テキストファイルURL: 'https://example.test/cards/000002/files/7.zip',
    図書カードURL: 'https://example.test/cards/000002/card7.html',
    人物ID: '000002',
    役割フラグ: '著者',
    ...overrides,
  };
  // The bibliography leaves unknown columns empty.
  return new Proxy(row, { get: (target, column: string) => target[column] ?? '' });
}

test('the author is the principal contributor, whichever row comes first', () => {
  const { works } = convertBibliography([
    createRow({ 人物ID: '000001', 役割フラグ: '翻訳者', 姓: '青木', 名: '一' }),
    createRow({ 人物ID: '000003', 姓: '馬場', 名: '二葉' }),
    createRow({ 姓: 'スミス', 名: 'アン' }),
  ]);
  expect(works).toMatchObject([
    { id: '7', authorId: '2', authorName: 'アン・スミス、馬場二葉', translator: '青木一' },
  ]);
});

test.each<TableRow>([{ 作品著作権フラグ: 'あり' }, { テキストファイルURL: '' }])(
  'a row with %o is omitted with its author',
  overrides => {
    expect(convertBibliography([createRow(overrides)])).toEqual({ works: [], authors: [] });
  },
);

test('old kanji and historical kana are separate facts', () => {
  const { works } = convertBibliography([createRow({ 文字遣い種別: '旧字新仮名' })]);
  expect(works).toMatchObject([{ orthography: 'modern', hasOldKanji: true }]);
});

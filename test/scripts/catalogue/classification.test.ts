import { getCategory, getPublicationYear } from '../../../scripts/catalogue/classification';

test.each([
  ['NDC 913', 'fiction'],
  ['NDC K911', 'children'],
  ['NDC 951', 'poetry'],
  ['NDC 910', 'criticism'],
  ['NDC 712 914', 'essay'],
  ['NDC 289', 'history'],
  ['912.4', 'drama'],
  ['', 'other'],
])('classification "%s" is %s', (classification, category) => {
  expect(getCategory(classification)).toBe(category);
});

test.each([
  ['the earliest of several years', '「乙」1921（大正10）年<br>「甲」1919（大正8）年', 1919],
  ['a Japanese era', '「甲新聞」大正11年1月', 1922],
  ['no year from an issue number', '「甲」第1920号', null],
  ['no year from a link', '<a href="/1999年">甲</a>', null],
])('a publication note gives %s', (_, note, year) => {
  expect(getPublicationYear(note)).toBe(year);
});

import type { Category } from '../../src/lib/catalogue/types';

/** Nippon Decimal Classification patterns; the first match wins. K marks children's books. */
const CATEGORY_PATTERNS: [RegExp, Category][] = [
  [/^K/, 'children'],
  [/^9(0|\d0)/, 'criticism'],
  [/^9[1-9]1/, 'poetry'],
  [/^919/, 'poetry'],
  [/^9[1-9]2/, 'drama'],
  [/^9[1-9]3|^9[2-9]9/, 'fiction'],
  [/^9[1-9][47]|^049/, 'essay'],
  [/^9[1-9][56]|^29/, 'diary'],
  [/^1/, 'philosophy'],
  [/^2/, 'history'],
  [/^[36]/, 'society'],
  [/^59|^7/, 'arts'],
  [/^[45]/, 'science'],
  [/^8/, 'criticism'],
];

/** Of several codes, a literature code (9xx) decides, because it names the form of the work. */
export function getCategory(classification: string): Category {
  const codes = classification.match(/K?\d{3}/g) ?? [];
  const code = codes.find(candidate => /^(K|9\d[1-7])/.test(candidate)) ?? codes[0] ?? '';
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(code))?.[1] ?? 'other';
}

const ERA_YEAR_OFFSETS: Record<string, number> = { 明治: 1867, 大正: 1911, 昭和: 1925 };

/** Returns the earliest year in a first-publication note, in Western or Japanese-era form. */
export function getPublicationYear(note: string): number | null {
  const text = note.replace(/<[^>]*>/g, ' ').normalize('NFKC');
  const westernYears = [...text.matchAll(/(?<!\d)(1[6-9]\d\d|20\d\d)(?=\s*[(年])/g)].map(match =>
    Number(match[1]),
  );
  const eraYears = [...text.matchAll(/(明治|大正|昭和)(\d+)年/g)].map(
    ([, era, year]) => ERA_YEAR_OFFSETS[era] + Number(year),
  );
  const years = westernYears.length > 0 ? westernYears : eraYears;
  return years.length > 0 ? Math.min(...years) : null;
}

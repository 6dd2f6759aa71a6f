import type { AuthorEntry, WorkEntry } from '../../src/lib/catalogue/encodeSnapshot';
import { formatEdition, type TableRow } from './bibliography';
import { getCategory } from './classification';

/** Model-labelled readings of the authors that the archive lacks. */
const AUTHOR_READINGS: Record<string, string> = {
  清少納言: 'せいしょうなごん',
  藤原道綱母: 'ふじわらの みちつなのはは',
  菅原孝標女: 'すがわらの たかすえのむすめ',
  橘成季: 'たちばなの なりすえ',
  源実朝: 'みなもとの さねとも',
  近松門左衛門: 'ちかまつ もんざえもん',
  竹田出雲: 'たけだ いずも',
  松貫四: 'まつ かんし',
  建部綾足: 'たけべ あやたり',
  良寛: 'りょうかん',
};

/** The archive's names for people whom the library's list names differently. */
const ARCHIVE_NAMES: Record<string, string> = { 吉田兼好: '兼好法師', 紀貫之ほか撰: '紀貫之' };

function createWork(row: TableRow, contributorIds: string[]): WorkEntry {
  return {
    id: `ndl-${row.pid}`,
    title: row.title,
    titleKana: row.title_kana,
    subtitle: '',
    authorId: contributorIds[0],
    authorName: row.author.replaceAll('・', '、'),
    contributorIds,
    translator: '',
    category: getCategory(row.ndc),
    orthography: 'historical',
    hasOldKanji: true,
    // The list dates the scanned edition, which is not the first publication.
    year: null,
    charCount: null,
    popularityRank: null,
    source: 'library',
    sourceEdition: formatEdition(row.title, [
      row.editor && `${row.editor} 編`,
      row.publisher,
      `${row.year}年`,
    ]),
    inputter: '',
    proofreader: '',
    fileUrl: `https://lab.ndl.go.jp/dl/api/book/fulltext-json/${row.pid}`,
    cardUrl: `https://dl.ndl.go.jp/pid/${row.pid}`,
  };
}

/** Returns the library's works and those of their authors who are not in archiveAuthors. */
export function convertLibraryWorks(rows: TableRow[], archiveAuthors: AuthorEntry[]) {
  const authors: AuthorEntry[] = [];

  function resolveAuthorId(listedName: string): string {
    const name = ARCHIVE_NAMES[listedName] ?? listedName;
    const knownAuthor = [...archiveAuthors, ...authors].find(author => author.name === name);
    if (knownAuthor) {
      return knownAuthor.id;
    }
    if (!AUTHOR_READINGS[name]) {
      throw new Error(`Author "${name}" is neither in the bibliography nor in AUTHOR_READINGS`);
    }
    const id = `ndl-${authors.length + 1}`;
    authors.push({ id, name, nameKana: AUTHOR_READINGS[name], born: null, died: null });
    return id;
  }

  const works = rows.map(row => createWork(row, row.author.split('・').map(resolveAuthorId)));
  return { works, authors };
}

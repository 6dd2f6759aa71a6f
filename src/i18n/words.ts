import { FREE_WORD_LIMIT } from '../lib/plan/planRules';
import type { SavedWord } from '../lib/words/types';
import { formatCount, pluralize } from './formats';

type WordCounts = Pick<SavedWord, 'occurrenceCount' | 'bookCount'>;

function formatEnglishCounts({ occurrenceCount, bookCount }: WordCounts): string {
  const times = occurrenceCount === 1 ? 'Once' : pluralize(occurrenceCount, 'time');
  return `${times}, ${bookCount === 1 ? 'in' : 'across'} ${pluralize(bookCount, 'book')}`;
}

const en = {
  formatCounts: formatEnglishCounts,
  empty: 'Long-press any word while reading to save it.',
  search: 'Search words',
  closeSearch: 'Close search',
  searchPlaceholder: 'Kanji, kana, romaji or English',
  formatNoResults: (query: string) => `No saved word matches “${query}”.`,
  clearSearch: 'Clear search',
  formatDeleted: (headword: string) => `Deleted ${headword}`,
  deleteWord: 'Delete word',
  readOnly: 'Read-only',
  usage: {
    formatTotal: (wordCount: number) => `${pluralize(wordCount, 'word')} saved`,
    formatLimitedTotal: (wordCount: number) => `${wordCount} of ${FREE_WORD_LIMIT} words saved`,
    limitReached: `Word limit reached (${FREE_WORD_LIMIT})`,
    limitHint: 'Lookups and counts go on. To save a new word, delete one or get Pro.',
    expiredHint: `Pro has ended. All your words are kept; those after the first ${FREE_WORD_LIMIT} are read-only.`,
    upgrade: 'Get unlimited',
    renew: 'Renew Pro',
  },
  detail: {
    missing: 'This word is no longer saved.',
    formatFirstMet: (date: string) => `First met ${date}`,
    passages: 'Where you met it',
    unknownWork: 'A work no longer in the catalogue',
  },
  export: {
    title: 'Export',
    csv: 'CSV file',
    csvDescription: 'All your words, for a spreadsheet or flashcards',
    quoteCard: 'Quote card',
    quoteCardDescription: 'One passage as an image',
    choosePassage: 'Choose a passage',
    failed: 'This could not be shared. Try again.',
  },
  quoteCard: {
    truncated: 'The passage is shortened to fit the card.',
    share: 'Share image',
    appName: 'Fumikura',
  },
};

const ja: typeof en = {
  formatCounts: ({ occurrenceCount, bookCount }) =>
    `${formatCount(bookCount)}作品で${formatCount(occurrenceCount)}回`,
  empty: '読書中に言葉を長押しすると、ここに保存されます。',
  search: '単語を検索',
  closeSearch: '検索を閉じる',
  searchPlaceholder: '漢字・かな・ローマ字・英語',
  formatNoResults: query => `「${query}」に一致する単語はありません。`,
  clearSearch: '検索をクリア',
  formatDeleted: headword => `「${headword}」を削除しました`,
  deleteWord: '単語を削除',
  readOnly: '閲覧のみ',
  usage: {
    formatTotal: wordCount => `${formatCount(wordCount)}語を保存済み`,
    formatLimitedTotal: wordCount => `${FREE_WORD_LIMIT}語中${wordCount}語を保存済み`,
    limitReached: `保存数の上限に達しました（${FREE_WORD_LIMIT}語）`,
    limitHint:
      '辞書はそのまま使え、回数も記録されます。新しい単語を保存するには、保存済みの単語を削除するか、Proをご利用ください。',
    expiredHint: `Proの期間が終了しました。単語はすべて残りますが、${FREE_WORD_LIMIT + 1}語目以降は閲覧のみです。`,
    upgrade: '無制限にする',
    renew: 'Proを再開',
  },
  detail: {
    missing: 'この単語は削除されています。',
    formatFirstMet: date => `初めて出会った日：${date}`,
    passages: '出会った箇所',
    unknownWork: '目録にない作品',
  },
  export: {
    title: '書き出し',
    csv: 'CSVファイル',
    csvDescription: 'すべての単語を表計算や暗記アプリに',
    quoteCard: '引用カード',
    quoteCardDescription: '一節を縦書きの画像に',
    choosePassage: '一節を選ぶ',
    failed: '共有できませんでした。もう一度お試しください。',
  },
  quoteCard: {
    truncated: 'カードに収まるよう、末尾を省略しています。',
    share: '画像を共有',
    appName: 'ふみくら',
  },
};

export const wordsStrings = { en, ja };

import { formatCount, pluralize } from './formats';

const en = {
  segments: {
    reading: 'Reading',
    daily: 'Daily',
    setAside: 'Set aside',
    finished: 'Finished',
    downloaded: 'Downloaded',
  },
  emptyMessages: {
    reading: 'Books you open will wait for you here.',
    daily: 'Choose “Read daily” on a book to read a little every day.',
    setAside: 'Set a book aside to pause it without losing your place.',
    finished: 'Books you read to the last page are kept here.',
    downloaded: 'Download a book to read it without a connection.',
  },
  findBook: 'Find a book',
  progress: 'Progress',
  today: {
    formatRead: (charCount: number) =>
      charCount === 0 ? 'Nothing read yet today.' : `${pluralize(charCount, 'character')} today.`,
    formatMinutes: (minuteCount: number) => `About ${pluralize(minuteCount, 'minute')}`,
    beforeMinutes: '',
    afterMinutes: ' to your goal.',
    goalReached: 'Goal reached.',
  },
  formatGoalProgress: (charCount: number, goalChars: number) =>
    `${formatCount(charCount)} of ${formatCount(goalChars)} today`,
  formatDownloadTotal: (bookCount: number, size: string) =>
    `${pluralize(bookCount, 'book')} · ${size}`,
  actions: {
    reading: 'Resume',
    daily: 'Read daily',
    setAside: 'Set aside',
    readAgain: 'Read again',
    stopDaily: 'Stop daily',
    deleteDownload: 'Delete download',
    remove: 'Remove from Library',
    details: 'About this book',
  },
  formatMoved: (shelf: string) => `Moved to ${shelf}`,
  removed: 'Removed from Library',
  downloadDeleted: 'Download deleted. Your place, marks and words are kept.',
  goal: {
    title: 'Daily goal',
    decrease: 'Lower the goal',
    increase: 'Raise the goal',
    formatEstimate: (duration: string) => `About ${duration} a day`,
  },
  highlights: {
    title: 'Highlights',
    allColors: 'All',
    empty: 'Long-press and drag across a passage to highlight it.',
    emptyColor: 'No highlights in this colour.',
    showAll: 'Show all',
  },
};

const ja: typeof en = {
  segments: {
    reading: '読書中',
    daily: '毎日',
    setAside: '保留',
    finished: '読了',
    downloaded: 'ダウンロード済み',
  },
  emptyMessages: {
    reading: '読みはじめた本がここに並びます。',
    daily: '作品の「毎日読む」を選ぶと、少しずつ読み進められます。',
    setAside: '保留にした本は、読んだところから再開できます。',
    finished: '最後まで読んだ本がここに並びます。',
    downloaded: 'ダウンロードした本は、オフラインでも読めます。',
  },
  findBook: '本をさがす',
  progress: '進み具合',
  today: {
    formatRead: charCount =>
      charCount === 0 ? '今日はまだ読んでいません。' : `今日は${formatCount(charCount)}字。`,
    formatMinutes: minuteCount => `あと約${minuteCount}分`,
    beforeMinutes: '目標まで',
    afterMinutes: 'です。',
    goalReached: '目標を達成しました。',
  },
  formatGoalProgress: (charCount, goalChars) =>
    `今日 ${formatCount(charCount)} / ${formatCount(goalChars)}字`,
  formatDownloadTotal: (bookCount, size) => `${formatCount(bookCount)}冊 · ${size}`,
  actions: {
    reading: '再開',
    daily: '毎日読む',
    setAside: '保留にする',
    readAgain: 'もう一度読む',
    stopDaily: '毎日読むのをやめる',
    deleteDownload: '端末から削除',
    remove: '本棚から外す',
    details: '作品情報',
  },
  formatMoved: shelf => `「${shelf}」に移しました`,
  removed: '本棚から外しました',
  downloadDeleted: '端末から削除しました。読書位置や記録は残ります。',
  goal: {
    title: '1日の目標',
    decrease: '目標を減らす',
    increase: '目標を増やす',
    formatEstimate: duration => `1日あたり約${duration}`,
  },
  highlights: {
    title: 'ハイライト',
    allColors: 'すべて',
    empty: '本文を長押ししてなぞると、ハイライトを引けます。',
    emptyColor: 'この色のハイライトはありません。',
    showAll: 'すべて表示',
  },
};

export const libraryStrings = { en, ja };

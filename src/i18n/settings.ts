const en = {
  planSection: 'Plan',
  proName: 'Fumikura Pro',
  generalSection: 'General',
  language: 'App language',
  languages: { system: 'Device language', en: 'English', ja: '日本語' },
  appearance: 'Appearance',
  appearances: { system: 'Match device', light: 'Light', dark: 'Dark' },
  readingDefaults: 'Reading defaults',
  storage: 'Storage',
  aboutSection: 'About',
  version: 'Version',
  contact: 'Contact us',
  downloadedBooks: 'Downloaded books',
  storageNote:
    'Deleting a download keeps your place, bookmarks, highlights and words. The dictionary is part of the app.',
  deleteFinished: 'Delete finished books',
  deleteAll: 'Delete all downloads',
  formatDeleteMessage: (total: string) =>
    `${total}. You will need a connection to read them again.`,
};

const ja: typeof en = {
  planSection: 'プラン',
  proName: 'ふみくら Pro',
  generalSection: '一般',
  language: '表示言語',
  languages: { system: '端末の言語', en: 'English', ja: '日本語' },
  appearance: '外観',
  appearances: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  readingDefaults: '本文の表示',
  storage: 'ストレージ',
  aboutSection: 'このアプリについて',
  version: 'バージョン',
  contact: 'お問い合わせ',
  downloadedBooks: 'ダウンロードした本',
  storageNote:
    '本を端末から削除しても、読書位置、しおり、ハイライト、単語は残ります。辞書はアプリに含まれています。',
  deleteFinished: '読了した本を端末から削除',
  deleteAll: 'すべて端末から削除',
  formatDeleteMessage: total => `${total}。もう一度読むにはインターネット接続が必要です。`,
};

export const settingsStrings = { en, ja };

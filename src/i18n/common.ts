const en = {
  tabs: { Discover: 'Discover', Library: 'Library', Words: 'Words', Settings: 'Settings' },
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  delete: 'Delete',
  done: 'Done',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  moreActions: 'More actions',
  pro: 'Pro',
  loadFailed: 'This could not be loaded.',
  linkFailed: 'No app on this device can open that link.',
  saveFailures: {
    storageFull: 'Not enough space',
    unknown: 'Your change could not be saved.',
  },
  highlightColors: { yellow: 'Yellow', pink: 'Pink', blue: 'Blue', green: 'Green' },
  recovery: {
    rendering: 'Something went wrong on this screen. Your books, words and notes are safe.',
    database:
      'Your reading data could not be opened. Nothing has been deleted. Try again, or update the app.',
    storageFull: 'Not enough space. Free some storage on this device, then try again.',
  },
};

const ja: typeof en = {
  tabs: { Discover: 'さがす', Library: '本棚', Words: '単語帳', Settings: '設定' },
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  clear: '消去',
  delete: '削除',
  done: '完了',
  undo: '元に戻す',
  retry: '再試行',
  loading: '読み込み中',
  moreActions: 'その他の操作',
  pro: 'Pro',
  loadFailed: '読み込めませんでした。',
  linkFailed: 'このリンクを開けるアプリがありません。',
  saveFailures: {
    storageFull: '空き容量が足りません',
    unknown: '変更を保存できませんでした。',
  },
  highlightColors: { yellow: '黄', pink: 'ピンク', blue: '青', green: '緑' },
  recovery: {
    rendering: '画面を表示できませんでした。本や単語、メモは失われていません。',
    database:
      '読書データを開けませんでした。データは削除されていません。再試行するか、アプリを更新してください。',
    storageFull: '空き容量が足りません。端末の空き容量を増やしてから再試行してください。',
  },
};

export const commonStrings = { en, ja };

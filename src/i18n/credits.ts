const en = {
  title: 'Credits and licences',
  sections: {
    books: 'Books',
    dictionary: 'Dictionary and AI',
    fonts: 'Fonts',
    software: 'Software',
  },
  uses: {
    archiveTexts: 'Texts typed and proofread by volunteers',
    bibliography: 'Catalogue and rankings',
    libraryTexts: 'Machine-read texts, edited by this app',
    words: 'Words, names and kanji',
    senses: 'Sense labels that trained the model',
    synonyms: 'Synonyms and broader terms',
    origins: 'Word origins',
    oldKanji: 'Old kanji forms',
    articles: 'Article summaries',
    pageFont: 'Book text',
    interfaceFont: 'Menus and lists',
    runtime: 'Runs the on-device model',
    framework: 'With its open-source libraries',
  },
};

const ja: typeof en = {
  title: 'クレジットとライセンス',
  sections: { books: '作品', dictionary: '辞書とAI', fonts: 'フォント', software: 'ソフトウェア' },
  uses: {
    archiveTexts: 'ボランティアが入力・校正した本文',
    bibliography: '書誌とランキング',
    libraryTexts: 'OCRテキストを本アプリが加工',
    words: '単語、固有名詞、漢字',
    senses: 'モデルの学習に使った語義ラベル',
    synonyms: '類語と上位語',
    origins: '語の由来',
    oldKanji: '旧字体',
    articles: '記事の要約',
    pageFont: '本文',
    interfaceFont: 'メニューと一覧',
    runtime: '端末内モデルの実行',
    framework: '関連するオープンソースライブラリを含む',
  },
};

export const creditsStrings = { en, ja };

import type { creditsStrings } from '../../i18n/credits';

type CreditsStrings = (typeof creditsStrings)['en'];

interface Credit {
  name: string;
  use: keyof CreditsStrings['uses'];
  licence: string;
  url: string;
}

const FONT_LICENCE = 'SIL Open Font License 1.1';

export const CREDITS: Record<keyof CreditsStrings['sections'], Credit[]> = {
  books: [
    {
      name: '青空文庫 (Aozora Bunko)',
      use: 'archiveTexts',
      licence: 'Public domain',
      url: 'https://www.aozora.gr.jp/',
    },
    {
      name: '青空文庫 書誌データ',
      use: 'bibliography',
      licence: 'CC BY 4.0',
      url: 'https://www.aozora.gr.jp/index_pages/person_all.html',
    },
    {
      name: '国立国会図書館 (National Diet Library)',
      use: 'libraryTexts',
      licence: 'Public Domain Mark',
      url: 'https://lab.ndl.go.jp/dl/',
    },
  ],
  dictionary: [
    {
      name: 'EDICT, ENAMDICT, KANJIDIC',
      use: 'words',
      licence: '© Electronic Dictionary Research and Development Group, CC BY-SA',
      url: 'https://www.edrdg.org/edrdg/licence.html',
    },
    {
      name: 'Tanaka Corpus',
      use: 'senses',
      licence: 'Tatoeba contributors and EDRDG, CC BY-SA 4.0',
      url: 'https://tatoeba.org/',
    },
    {
      name: 'Japanese WordNet',
      use: 'synonyms',
      licence: '© NICT, Francis Bond and Takayuki Kuribayashi; WordNet 3.0 © Princeton University',
      url: 'https://bond-lab.github.io/wnja/',
    },
    {
      name: 'Sudachi Synonym Dictionary',
      use: 'synonyms',
      licence: '© Works Applications, Apache License 2.0',
      url: 'https://github.com/WorksApplications/SudachiDict',
    },
    {
      name: 'UniDic',
      use: 'origins',
      licence: '© The UniDic Consortium, BSD License',
      url: 'https://clrd.ninjal.ac.jp/unidic/',
    },
    {
      name: 'kyujitai.js',
      use: 'oldKanji',
      licence: 'MIT License',
      url: 'https://github.com/hakatashi/kyujitai.js',
    },
    {
      name: 'Wikipedia',
      use: 'articles',
      licence: 'CC BY-SA 4.0',
      url: 'https://ja.wikipedia.org/',
    },
  ],
  fonts: [
    {
      name: 'Noto Serif JP, Noto Sans JP',
      use: 'pageFont',
      licence: `© Adobe and Google, ${FONT_LICENCE}`,
      url: 'https://github.com/notofonts/noto-cjk',
    },
    {
      name: 'Zen Maru Gothic',
      use: 'pageFont',
      licence: `© The Zen Maru Gothic Project Authors, ${FONT_LICENCE}`,
      url: 'https://fonts.google.com/specimen/Zen+Maru+Gothic',
    },
    {
      name: 'Pretendard JP',
      use: 'interfaceFont',
      licence: `© Kil Hyung-jin, ${FONT_LICENCE}`,
      url: 'https://github.com/orioncactus/pretendard',
    },
  ],
  software: [
    {
      name: 'React Native',
      use: 'framework',
      licence: '© Meta Platforms, MIT License',
      url: 'https://reactnative.dev/',
    },
    {
      name: 'ONNX Runtime',
      use: 'runtime',
      licence: '© Microsoft, MIT License',
      url: 'https://onnxruntime.ai/',
    },
  ],
};

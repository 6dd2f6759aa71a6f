const en = {
  title: 'Privacy',
  summary: 'No account, no ads, no analytics. Fumikura has no server.',
  sentTitle: 'What leaves this device',
  sent: [
    {
      label: 'Downloading a book',
      description: 'The book’s file is requested from Aozora Bunko or the National Diet Library.',
    },
    {
      label: 'The Wikipedia tab',
      description:
        'The word and the app’s version go to Japanese Wikipedia, only when you open that tab.',
    },
    {
      label: 'The Web tab',
      description:
        'The word goes to the search site, only when you open that tab. Pages you visit there follow their own policies.',
    },
    {
      label: 'Pro',
      description:
        'The App Store or Google Play is asked for prices and for your plan. It handles payment; we never see your details.',
    },
    {
      label: 'Your phone’s backup',
      description:
        'If it is on, it carries your library, words, highlights, history and settings. Downloaded books are left out.',
    },
    {
      label: 'Sharing',
      description: 'A CSV file or quote card goes only to the app that you choose.',
    },
  ],
  addressNote: 'As with any connection, each of these sites sees your IP address.',
  keptTitle: 'What is processed only here',
  kept: [
    { label: 'Search, dictionary and AI', description: 'They work the same in flight mode.' },
    {
      label: 'Read-aloud and read-along',
      description:
        'Only on-device voices and recognition are used. Your voice is never recorded or sent.',
    },
  ],
};

const ja: typeof en = {
  title: 'プライバシー',
  summary: 'アカウントも広告も利用解析もありません。ふみくらはサーバーを持ちません。',
  sentTitle: '端末の外に送られるもの',
  sent: [
    {
      label: '本のダウンロード',
      description: '青空文庫または国立国会図書館から、その本のファイルを取得します。',
    },
    {
      label: 'Wikipediaタブ',
      description:
        'タブを開いたときだけ、調べる語とアプリのバージョンを日本語版Wikipediaに送ります。',
    },
    {
      label: 'ウェブタブ',
      description:
        'タブを開いたときだけ、調べる語を検索サイトに送ります。そこで開くページには各サイトの方針が適用されます。',
    },
    {
      label: 'Pro',
      description:
        '価格とご利用中のプランをApp StoreまたはGoogle Playに問い合わせます。お支払い情報が開発者に渡ることはありません。',
    },
    {
      label: '端末のバックアップ',
      description:
        '有効な場合、本棚、単語、ハイライト、読書記録、設定が含まれます。ダウンロードした本は含まれません。',
    },
    { label: '共有', description: 'CSVファイルと引用カードは、選んだアプリにだけ渡されます。' },
  ],
  addressNote: '通常の通信と同じく、接続先にはIPアドレスが伝わります。',
  keptTitle: '端末の中だけで処理するもの',
  kept: [
    { label: '検索、辞書、AI', description: '機内モードでも同じように使えます。' },
    {
      label: '読み上げと音読モード',
      description: '端末内の音声と音声認識だけを使います。声を録音したり送信したりはしません。',
    },
  ],
};

export const privacyStrings = { en, ja };

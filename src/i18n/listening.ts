import { formatCount, formats } from './formats';

const en = {
  sectionTitle: 'Listening',
  modes: { readAloud: 'Listen', readAlong: 'Read along', autoTurn: 'Auto turn' },
  stopMode: {
    readAloud: 'Stop listening',
    readAlong: 'Stop read-along',
    autoTurn: 'Stop auto turn',
  },
  options: 'Options',
  play: 'Play',
  pause: 'Pause',
  paused: 'Paused',
  previousSentence: 'Previous sentence',
  nextSentence: 'Next sentence',
  statuses: {
    playing: 'Playing',
    paused: 'Paused',
    timerExpired: 'Timer ended',
    failed: 'Stopped',
  },
  speed: 'Speed',
  formatRate: (rate: number) => `${rate.toFixed(1)}×`,
  speechFailed: 'Speech stopped. Try again, or choose another voice.',

  sleepTimer: 'Sleep timer',
  sleepTimerDefault: 'Default sleep timer',
  off: 'Off',
  formatMinutes: (minuteCount: number) => `${minuteCount} min`,
  endOfChapter: 'End of chapter',
  formatTimeLeft: (time: string) => `${time} left`,
  formatChapterTimeLeft: (minuteCount: number) =>
    `About ${formats.en.formatDuration(minuteCount)} left`,
  returnToTimerStart: 'Back to where the timer started',

  voice: {
    title: 'Voice',
    none: 'None installed',
    formatName: (number: number) => `Voice ${number}`,
    qualities: { standard: 'Standard', enhanced: 'Enhanced', premium: 'Highest quality' },
    previewHint: 'Tap a voice to hear it. Every voice works offline.',
    offerTitle: 'Get a more natural voice',
    offerMessage:
      'Your device can download a better Japanese voice for free. It works offline, and the best one installed is used.',
    missingTitle: 'No Japanese voice',
    missingMessage:
      'This device has no Japanese voice that works offline. Download one for free, then come back.',
    missingNotice: 'No Japanese voice. Get one in Settings, under Voice.',
    downloadTitle: 'More voices',
    download: 'Download a voice',
    installerHint: 'Choose Japanese in the list that opens.',
    installerFailed: 'Open the device’s Settings and search for “Text-to-speech”.',
    manualSteps: [
      'Open the Settings app and tap Accessibility.',
      'Tap Read & Speak (or Spoken Content), Voices, then Japanese.',
      'Download a voice marked Enhanced or Premium.',
    ],
    formatStart: (name: string, quality: string) => `Listen with ${name} (${quality})`,
  },

  readAlong: {
    waiting: 'Read aloud to begin',
    following: 'Following your voice',
    onDevice: 'Your voice stays on this device',
    openSettings: 'Open settings',
    notNow: 'Not now',
    prompts: {
      denied: {
        title: 'Read-along needs the microphone',
        message:
          'It listens as you read, so that it can turn the page. Nothing is recorded or sent anywhere. Allow the microphone, and speech recognition if it is listed, in settings.',
      },
      languageMissing: {
        title: 'Dictation is not ready',
        message:
          'Turn on Japanese dictation or offline voice typing in your device’s keyboard settings. When its download has finished, try again.',
      },
      failed: {
        title: 'Read-along stopped',
        message: 'Speech recognition is not responding. Another app may be using the microphone.',
      },
    },
  },

  autoTurn: {
    formatCountdown: (time: string) => `Next page in ${time}`,
    pace: 'Pace',
    formatPace: (charCount: number) => `${formatCount(charCount)} / min`,
    formatPaceDescription: (charCount: number) => `${formatCount(charCount)} characters a minute`,
  },

  ambient: {
    title: 'Ambient sound',
    sounds: { rain: 'Rain', stream: 'Stream', wind: 'Wind', fire: 'Fire' },
    volume: 'Volume',
    description: 'Plays while a book is open, and more quietly under speech.',
  },
};

const ja: typeof en = {
  sectionTitle: '読み上げとサウンド',
  modes: { readAloud: '読み上げ', readAlong: '音読', autoTurn: '自動めくり' },
  stopMode: {
    readAloud: '読み上げを終了',
    readAlong: '音読モードを終了',
    autoTurn: '自動めくりを終了',
  },
  options: 'オプション',
  play: '再生',
  pause: '一時停止',
  paused: '一時停止中',
  previousSentence: '前の文',
  nextSentence: '次の文',
  statuses: {
    playing: '読み上げ中',
    paused: '一時停止中',
    timerExpired: 'タイマー終了',
    failed: '停止',
  },
  speed: '速さ',
  formatRate: rate => `${rate.toFixed(1)}倍`,
  speechFailed: '読み上げが止まりました。もう一度試すか、別の声を選んでください。',

  sleepTimer: 'スリープタイマー',
  sleepTimerDefault: 'スリープタイマーの初期値',
  off: 'オフ',
  formatMinutes: minuteCount => `${minuteCount}分`,
  endOfChapter: '章の終わりまで',
  formatTimeLeft: time => `残り ${time}`,
  formatChapterTimeLeft: minuteCount => `残り約${formats.ja.formatDuration(minuteCount)}`,
  returnToTimerStart: 'タイマーを始めた位置に戻る',

  voice: {
    title: '声',
    none: '未インストール',
    formatName: number => `音声${number}`,
    qualities: { standard: '標準', enhanced: '高品質', premium: '最高品質' },
    previewHint: 'タップすると試聴できます。どの声もオフラインで使えます。',
    offerTitle: 'もっと自然な声で聴けます',
    offerMessage:
      'より自然な日本語の声を、端末に無料でダウンロードできます。オフラインで使え、いちばん良い声が自動で選ばれます。',
    missingTitle: '日本語の声がありません',
    missingMessage:
      'この端末には、オフラインで使える日本語の声がありません。無料の声をダウンロードしてから戻ってください。',
    missingNotice: '日本語の声がありません。設定の「声」から追加できます。',
    downloadTitle: '声を追加',
    download: '声をダウンロード',
    installerHint: '開いた一覧で「日本語」を選んでください。',
    installerFailed: '端末の設定を開き、「テキスト読み上げ」を検索してください。',
    manualSteps: [
      '「設定」アプリで「アクセシビリティ」を開きます。',
      '「リーダーと読み上げ」（または「読み上げコンテンツ」）、「声」、「日本語」の順に進みます。',
      '「拡張」か「プレミアム」の声をダウンロードします。',
    ],
    formatStart: (name, quality) => `${name}（${quality}）で聴く`,
  },

  readAlong: {
    waiting: '声に出して読んでください',
    following: '声に合わせて進みます',
    onDevice: '音声は外部に送信されません',
    openSettings: '設定を開く',
    notNow: '今はしない',
    prompts: {
      denied: {
        title: '音読モードにはマイクが必要です',
        message:
          '読む声を聞き取ってページをめくります。録音や送信はしません。設定でマイクを許可してください。「音声認識」の項目があれば、それも許可してください。',
      },
      languageMissing: {
        title: '日本語の音声認識を使えません',
        message:
          '端末のキーボード設定で、日本語の音声入力（オフライン）をオンにしてください。ダウンロードが終わったら、もう一度お試しください。',
      },
      failed: {
        title: '音読モードを終了しました',
        message: '音声認識が応答しません。ほかのアプリがマイクを使っている可能性があります。',
      },
    },
  },

  autoTurn: {
    formatCountdown: time => `次のページまで ${time}`,
    pace: '速さ',
    formatPace: charCount => `${formatCount(charCount)}字／分`,
    formatPaceDescription: charCount => `1分に${formatCount(charCount)}字`,
  },

  ambient: {
    title: '環境音',
    sounds: { rain: '雨', stream: 'せせらぎ', wind: '風', fire: '焚き火' },
    volume: '音量',
    description: '本を開いている間に流れます。読み上げ中は小さくなります。',
  },
};

export const listeningStrings = { en, ja };

/** Formats a duration as m:ss, rounding up so that 0:00 means that it has elapsed. */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

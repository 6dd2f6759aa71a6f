import { FREE_ASSIST_PAGES_PER_DAY, FREE_EXPLANATIONS_PER_DAY } from '../lib/plan/planRules';

const en = {
  tab: 'AI',
  facets: {
    meaning: 'Meaning',
    etymology: 'Etymology',
    usage: 'Usage',
    examples: 'Examples',
    synonyms: 'Synonyms',
    english: 'English',
  },
  introduction:
    'The AI reads this passage to explain the word. Answers you have already opened stay free.',
  explainMeaning: 'Explain the meaning here',
  onDevice: 'On this device',
  formatRemainingExplanations: (count: number) =>
    `${count} of ${FREE_EXPLANATIONS_PER_DAY} left today`,
  notCounted: 'This answer was not counted.',
  failed: 'The AI could not answer. Nothing was counted.',
  limit: {
    title: 'Daily AI limit reached',
    message: `You get ${FREE_EXPLANATIONS_PER_DAY} more explanations at midnight, and answers you have already opened stay free.`,
    upgrade: 'Get unlimited with Pro',
  },
  assist: {
    title: 'Reading assist',
    turnOff: 'Turn off reading assist',
    description: 'AI adds readings to kanji that have no furigana',
    remainingPages: (count: number) => `${count} of ${FREE_ASSIST_PAGES_PER_DAY} pages left today`,
    pageAssisted: 'Readings added by AI',
    staysOn: 'Reading assist stays on as you read',
    nothingToAdd: 'There is nothing to add on this page.',
    limitReached: 'Daily reading assist limit reached',
    upgrade: 'Get unlimited',
    failed: 'Reading assist could not read this page.',
  },
};

const ja: typeof en = {
  tab: 'AI',
  facets: {
    meaning: '意味',
    etymology: '語源',
    usage: '用法',
    examples: '用例',
    synonyms: '類語',
    english: '英訳',
  },
  introduction:
    'AIが前後の文を読んで、この言葉を解説します。一度開いた解説は、何度でも見られます。',
  explainMeaning: 'この文での意味を調べる',
  onDevice: 'この端末で処理',
  formatRemainingExplanations: count =>
    `今日はあと${count}回（1日${FREE_EXPLANATIONS_PER_DAY}回まで）`,
  notCounted: 'この解説は回数に数えていません。',
  failed: '解説を作れませんでした。回数は減っていません。',
  limit: {
    title: '今日のAI解説は上限に達しました',
    message: `日付が変わると、また${FREE_EXPLANATIONS_PER_DAY}回使えます。一度開いた解説は、いつでも見られます。`,
    upgrade: 'Proで無制限にする',
  },
  assist: {
    title: '読解アシスト',
    turnOff: '読解アシストをオフにする',
    description: 'ふりがなのない漢字に、AIが読みを添えます',
    remainingPages: count => `今日はあと${count}ページ`,
    pageAssisted: 'AIが読みを添えました',
    staysOn: 'ページをめくっても読解アシストが続きます',
    nothingToAdd: 'このページには、添える読みがありません。',
    limitReached: '今日の読解アシストは上限に達しました',
    upgrade: '無制限にする',
    failed: 'このページを解析できませんでした。',
  },
};

export const aiStrings = { en, ja };

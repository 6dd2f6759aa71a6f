import { formatCount, pluralize } from './formats';

const en = {
  title: 'History',
  period: 'Period',
  periods: { week: 'Week', month: 'Month', year: 'Year', all: 'All' },
  periodTitles: {
    week: 'Last 7 days',
    month: 'Last 30 days',
    year: 'Last 12 months',
    all: 'All time',
  },
  weekdays: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  characters: 'Characters',
  speed: 'Per minute',
  streak: 'Streak',
  formatDayCount: (dayCount: number) => pluralize(dayCount, 'day'),
  today: 'Today',
  yesterday: 'Yesterday',
  listened: 'Listened',
  empty: 'The time you spend reading will appear here.',
  formatHiddenCount: (sessionCount: number) =>
    `${pluralize(sessionCount, 'earlier session')} kept on this device`,
  seeFullHistory: 'See full history',
};

const ja: typeof en = {
  title: '読書記録',
  period: '期間',
  periods: { week: '週', month: '月', year: '年', all: '全期間' },
  periodTitles: { week: '過去7日間', month: '過去30日間', year: '過去12か月', all: '全期間' },
  weekdays: ['日', '月', '火', '水', '木', '金', '土'],
  characters: '文字数',
  speed: '字／分',
  streak: '連続日数',
  formatDayCount: dayCount => `${formatCount(dayCount)}日`,
  today: '今日',
  yesterday: '昨日',
  listened: '読み上げ',
  empty: '読書した時間がここに記録されます。',
  formatHiddenCount: sessionCount => `以前の記録${formatCount(sessionCount)}件も端末に残っています`,
  seeFullHistory: 'すべての記録を見る',
};

export const historyStrings = { en, ja };

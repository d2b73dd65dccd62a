import type { Translation } from '@/i18n/translation';

export const home: Translation<'home'> = {
  members: 'メンバー：{{names}}',
  spentThisMonth: '今月の支出',
  spentIn: '{{month}}の支出',
  includesUpcomingIncome: '収入と収支は予定の収入{{amount}}を含みます',
  includesUpcoming: '（予定の{{amount}}を含む）',
  toThisMonth: '今月に戻る',
  firstEntry: '最初の記録を追加しましょう。',
  everyday: '日常',
  travel: '旅行',
  net: '収支',
  compared: {
    upcoming: '合計に含み、比較には含みません',
    byDay: {
      less: '{{when}}時点より{{amount}}少なめ',
      more: '{{when}}時点より{{amount}}多め',
      same: '{{when}}時点と同じ',
    },
    byMonth: {
      less: '{{when}}より{{amount}}少なめ',
      more: '{{when}}より{{amount}}多め',
      same: '{{when}}と同じ',
    },
  },
  trip: {
    day: '{{day}}日目／全{{days}}日',
    countdown_other: '出発まで{{count}}日',
    toCheck_other: '未確認のカード払い{{count}}件',
    invitation: '旅行を計画して費用をまとめましょう',
  },
  budget: {
    left: '残り予算',
    start: '予算を決める',
    perDay_other: 'あと{{count}}日、1日{{amount}}',
    used: '{{percent}}使用',
    over: '予算超過 {{percent}}',
  },
  cycle: {
    title: 'カード',
    closes: '{{date}}締め',
    spoken: '{{name}}：{{date}}締めの利用額は{{spent}}です。',
    spokenWithGoal: '{{name}}：{{date}}締めの利用額は{{spent}}で、目標{{goal}}の{{percent}}です。',
    why: 'カードごとの利用額を目標と比べられます。',
    start: 'カードを追加',
  },
  whoSpent: 'メンバー別の支出',
  categories: {
    title: '支出の多いカテゴリ',
    over: '予算を{{amount}}超過',
    near: '予算の残り{{amount}}',
  },
  toCome: {
    title: '今後の予定',
    more_other: 'ほか{{count}}件',
    entries_other: '予定の記録{{count}}件',
    rules_other: '固定費・定期収入{{count}}件',
    counted: { entries: '月の合計に含まれています', rules: '当日に合計へ加わります' },
  },
  latest: '最近の記録',
};

import type { Translation } from '@/i18n/translation';

export const rates: Translation<'rates'> = {
  title: '為替レート',
  intro: {
    table: 'サーバーから取得したレートです。通貨をタップすると、今日のレートを入力できます。',
    starter:
      'サーバーには、最初から入っている欧州中央銀行のレートしかありません。実際のレートが届くまでは仮の換算になります。通貨をタップして今日のレートを入力してください。',
    none: 'サーバーにまだレートがありません。通貨をタップして今日のレートを入力してください。',
    offline: 'この端末が最後に受け取ったレートです。通貨をタップすると、今日のレートを入力できます。',
  },
  inUse: '使用中',
  others: 'その他の通貨',
  all: '通貨',
  sources: {
    table: '{{date}}の公表レート',
    starter: '{{date}}時点の仮レート',
    typed: '{{date}}に手入力',
  },
  today: '今日の{{currency}}レート',
  serves: 'より日付の近いレートがわかるまで、メンバー全員の記録と残高に使われます。',
  saved: '今日のレートを保存しました',
  remove: '入力したレートを削除',
  removed: '入力したレートを削除しました',
  old: '{{date}}のレートです。今日のレートはいくらですか？',
  enter: '入力',
  skip: 'スキップ',
};

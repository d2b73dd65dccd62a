import type { Translation } from '@/i18n/translation';

export const deleted: Translation<'deleted'> = {
  title: '最近削除した記録',
  explanation: '削除した記録は{{days}}日間、どのメンバーでも復元できます。その後は完全に消去されます。',
  empty: '過去{{days}}日間に削除した記録はありません。',
  on: '{{date}}に削除',
  sharesOn: '{{date}}に分割{{total}}回のうち{{shares}}回分を削除',
  restore: '復元',
  restoreNamed: '{{name}}を復元',
  restored: '記録を復元しました',
};

import type { Translation } from '../../translation';

export const ledger: Translation<'ledger'> = {
  searchPlaceholder: 'メモやカテゴリを検索',
  closeSearch: '検索を閉じる',
  allTime: '全期間',
  everyday: '日常',
  travel: '旅行',
  since: '{{date}}から',
  until: '{{date}}まで',
  cycle: 'カード利用期間 {{range}}',
  removeFilter: '絞り込みを解除：{{filter}}',
  deletedFilter: '削除済み',
  net: '収支',
  count_other: '{{number}}件',
  latestMatches: '最新の{{number}}件を表示中',
  showAll: 'すべて表示',
  emptyMonth: '{{month}}の記録はありません。',
  emptyFilter: '条件に合う記録はありません。',
  emptySearch: '「{{text}}」は見つかりません。キーワードを減らしてお試しください。',
  clearFilters: '絞り込みをすべて解除',
  thisMonth: '今月に戻る',
  addEntry: '記録を追加',
};

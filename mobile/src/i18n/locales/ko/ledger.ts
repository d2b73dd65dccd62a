import type { Translation } from '../../translation';

export const ledger: Translation<'ledger'> = {
  searchPlaceholder: '메모, 카테고리 검색',
  closeSearch: '검색 닫기',
  allTime: '전체 기간',
  everyday: '생활',
  travel: '여행',
  since: '{{date}}부터',
  until: '{{date}}까지',
  cycle: '카드 이용 기간 {{range}}',
  removeFilter: '필터 해제: {{filter}}',
  deletedFilter: '삭제됨',
  net: '수지',
  count_other: '{{number}}건',
  latestMatches: '최근 {{number}}건만 표시 중',
  showAll: '모두 보기',
  emptyMonth: '{{month}}에는 내역이 없어요.',
  emptyFilter: '조건에 맞는 내역이 없어요.',
  emptySearch: '‘{{text}}’ 검색 결과가 없어요. 검색어를 줄여 보세요.',
  clearFilters: '필터 모두 해제',
  thisMonth: '이번 달로 이동',
  addEntry: '내역 추가',
};

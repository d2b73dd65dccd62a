import type { Translation } from '@/i18n/translation';

export const rates: Translation<'rates'> = {
  title: '환율',
  intro: {
    table: '서버에서 받은 환율이에요. 통화를 누르면 오늘 환율을 직접 입력할 수 있어요.',
    starter:
      '서버에는 처음부터 들어 있던 유럽중앙은행 환율만 있어요. 실제 환율이 들어올 때까지 임시로 환산해요. 통화를 눌러 오늘 환율을 입력해 보세요.',
    none: '서버에 아직 환율이 없어요. 통화를 눌러 오늘 환율을 입력해 보세요.',
    offline: '이 기기가 마지막으로 받은 환율이에요. 통화를 누르면 오늘 환율을 입력할 수 있어요.',
  },
  inUse: '사용 중',
  others: '그 밖의 통화',
  all: '통화',
  sources: {
    table: '{{date}} 고시 환율',
    starter: '{{date}} 기준 임시 환율',
    typed: '{{date}} 직접 입력',
  },
  today: '오늘의 {{currency}} 환율',
  serves: '날짜가 더 가까운 환율이 생길 때까지, 모든 구성원의 내역과 잔액에 적용돼요.',
  saved: '오늘 환율을 저장했어요',
  remove: '입력한 환율 지우기',
  removed: '입력한 환율을 지웠어요',
  old: '{{date}} 환율이에요. 오늘 환율은 얼마인가요?',
  enter: '입력',
  skip: '건너뛰기',
};

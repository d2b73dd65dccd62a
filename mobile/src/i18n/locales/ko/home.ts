import type { Translation } from '@/i18n/translation';

export const home: Translation<'home'> = {
  members: '구성원: {{names}}',
  spentThisMonth: '이번 달 지출',
  spentIn: '{{month}} 지출',
  includesUpcomingIncome: '수입과 수지에 예정 수입 {{amount}} 포함',
  includesUpcoming: '(예정 {{amount}} 포함)',
  toThisMonth: '이번 달로 돌아가기',
  firstEntry: '첫 내역을 추가해 보세요.',
  everyday: '생활',
  travel: '여행',
  net: '수지',
  compared: {
    upcoming: '합계에는 넣고 비교에서는 뺐어요',
    byDay: {
      less: '지난달 이맘때보다 {{amount}} 덜 썼어요',
      more: '지난달 이맘때보다 {{amount}} 더 썼어요',
      same: '지난달 이맘때와 똑같이 썼어요',
    },
    byMonth: {
      less: '{{when}}보다 {{amount}} 덜 썼어요',
      more: '{{when}}보다 {{amount}} 더 썼어요',
      same: '{{when}}에 쓴 금액과 같아요',
    },
  },
  trip: {
    day: '{{days}}일 중 {{day}}일째',
    countdown_other: '{{count}}일 후 출발',
    toCheck_other: '확인할 카드 내역 {{count}}건',
    invitation: '여행을 만들고 경비를 모아 보세요',
  },
  budget: {
    left: '남은 예산',
    start: '예산 정하기',
    perDay_other: '{{count}}일 동안 하루 {{amount}}',
    used: '{{percent}} 사용',
    over: '예산 초과, {{percent}}',
  },
  cycle: {
    title: '카드',
    closes: '{{date}} 마감',
    spoken: '{{name}}: {{date}} 마감, {{spent}} 사용했어요.',
    spokenWithGoal: '{{name}}: {{date}} 마감, 목표 {{goal}} 중 {{spent}}, {{percent}} 사용했어요.',
    why: '카드마다 목표 대비 사용액을 볼 수 있어요.',
    start: '카드 추가하기',
  },
  whoSpent: '구성원별 지출',
  categories: {
    title: '많이 쓴 카테고리',
    over: '예산 {{amount}} 초과',
    near: '예산 {{amount}} 남음',
  },
  toCome: {
    title: '예정된 내역',
    more_other: '{{count}}건 더보기',
    entries_other: '미리 기록한 내역 {{count}}건',
    rules_other: '고정 항목 {{count}}건',
    counted: { entries: '월 합계에 이미 들어 있어요', rules: '날짜가 되면 합계에 들어가요' },
  },
  latest: '최근 내역',
};

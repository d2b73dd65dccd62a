import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  title: '가계부 시작하기',
  body: '새 가계부를 만들거나, 가족이 쓰고 있는 가계부에 참여해 보세요.',
  uncheckedTitle: '가계부를 확인하지 못했어요',
  uncheckedBody: '이미 참여 중인 가계부가 있을 수 있어요. 연결을 확인하고 다시 시도해 주세요.',
  removed: '이제 이전 가계부의 구성원이 아니에요.',
  create: {
    title: '가계부 만들기',
    name: '가계부 이름',
    nameExample: '예: 우리 집',
    currencyHint: '합계와 예산을 이 통화로 보여 줘요.',
    submit: '시작하기',
  },
  join: {
    title: '코드로 참여하기',
    hint: '가족의 설정 화면에 있는 6자리 코드를 입력해요.',
    submit: '참여하기',
  },
  displayNameHint: '내가 기록한 내역에 표시되는 이름이에요.',
};

import type { Translation } from '@/i18n/translation';

export const signIn: Translation<'signIn'> = {
  tagline: '생활비부터 여행, 자산까지\n가족이 함께 쓰는 가계부',
  email: '이메일',
  emailExample: 'you@example.com',
  send: '로그인 링크 받기',
  noPassword: '비밀번호는 필요 없어요. 처음이라면 링크로 바로 가입돼요.',
  expired: '로그인이 만료됐어요. 다시 로그인하면 대기 중인 변경 사항을 보내요.',
  sent: {
    title: '메일함을 확인해 주세요',
    body: '이 기기에서 링크를 열어 주세요. 15분 안에 한 번만 쓸 수 있어요.',
    again: '링크 다시 받기',
    resent: '새 링크를 보냈어요.',
    otherAddress: '다른 이메일 사용',
  },
  link: {
    title: '로그인 마무리하기',
    body: '가계부를 어디에서 열까요?',
    openApp: '앱에서 열기',
    continue: '이 브라우저에서 계속',
    continueHere: '로그인',
    working: '로그인하는 중…',
    replacing: '이미 로그인되어 있어요. 계속하면 이 링크를 받은 계정으로 바뀌어요.',
    failed: '로그인하지 못했어요',
    newLink: '새 링크 받기',
  },
};

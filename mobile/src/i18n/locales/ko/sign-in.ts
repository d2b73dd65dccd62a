import type { Translation } from '@/i18n/translation';

export const signIn: Translation<'signIn'> = {
  tagline: '생활비부터 여행, 자산까지\n가족이 함께 쓰는 가계부',
  email: '이메일',
  emailExample: 'you@example.com',
  send: '로그인 링크 받기',
  continue: '계속',
  noPassword: '비밀번호는 필요 없어요. 처음이라면 로그인과 함께 가입돼요.',
  needsInvitation: '비밀번호는 필요 없어요. 처음이라면 가족에게 초대를 받아 주세요.',
  haveCode: '로그인 코드가 있어요',
  expired: '로그인이 만료됐어요. 다시 로그인하면 대기 중인 변경 사항을 보내요.',
  invited: {
    title: '‘{{household}}’ 가계부에 참여하기',
    body: '함께 쓰는 가계부에 초대받았어요. 먼저 이메일을 입력해 주세요.',
    stale: '더 이상 쓸 수 없는 초대예요. 새 초대를 받아 주세요.',
    decline: '참여하지 않을래요',
    otherHousehold: '다른 가계부의 초대를 받으려면 지금 가계부에서 먼저 나가야 해요.',
  },
  code: {
    mail: {
      title: '메일함을 확인해 주세요',
      body: '메일에 있는 코드를 입력하거나 링크를 열어 주세요. 15분 안에 한 번만 쓸 수 있어요.',
    },
    mailIfMember: {
      title: '코드를 입력해 주세요',
      body: '가입된 이메일이라면 코드와 링크를 보내 드려요. 처음이라면 먼저 초대를 받아야 해요.',
    },
    host: {
      title: '코드를 요청해 주세요',
      body: '이 서버는 메일을 보내지 않아요. {{host}} 운영자에게 로그인 코드를 받아 주세요.',
    },
    given: {
      title: '코드를 입력해 주세요',
      body: '메일이나 내 다른 기기, 또는 {{host}} 운영자에게서 받은 코드예요.',
    },
    label: '로그인 코드',
    hint: '숫자 8자리예요. 링크를 붙여 넣어도 돼요.',
    again: '메일 다시 받기',
    resent: '메일을 다시 요청했어요.',
    otherAddress: '다른 이메일 사용',
    printed: '직접 운영 중이라면 서버 터미널에서 코드를 확인하세요.',
    command: '운영자는 이 명령으로 코드를 만들 수 있어요: {{command}}',
  },
  paste: {
    browser: { title: '초대받았어요', label: '초대 링크, 초대 코드 또는 로그인 링크' },
    app: { title: '초대·서버 주소 입력', label: '초대 링크, 로그인 링크 또는 서버 주소' },
    unreadable: '읽을 수 없는 내용이에요. 링크 전체를 붙여 넣어 주세요.',
    elsewhere: '다른 서버의 링크예요. 브라우저에서 {{host}} 주소를 열어 주세요.',
  },
  server: {
    title: '이 서버에 연결할까요?',
    body: '가계부가 이 서버에 저장돼요. 누가 운영하는지 아는 경우에만 계속해 주세요.',
    connect: '연결',
    plain: '암호화되지 않은 주소라서 같은 네트워크의 다른 사람이 내용을 볼 수 있어요.',
    leaving: '{{host}} 서버에서 로그아웃돼요. 보내지 못한 변경 사항은 다시 로그인할 때까지 이 기기에 남아요.',
    silent: '이 주소에서 가계부 서버가 응답하지 않아요. 주소와 연결 상태를 확인해 주세요.',
    missing: '{{host}} 서버가 응답하지 않아요. 연결 상태를 확인하거나 초대 링크 또는 서버 주소를 입력해 주세요.',
    current: '서버: {{host}}',
  },
  obstacle: {
    insecure: {
      title: 'https 주소가 필요해요',
      body: 'http 주소에서는 브라우저가 가계부를 저장할 수 없어요. 서버 운영자에게 https 주소를 받아 주세요.',
    },
    private: {
      title: '이 창에서는 가계부를 저장할 수 없어요',
      body: '시크릿 창이거나 사이트 데이터가 차단된 것 같아요. 최신 브라우저의 일반 창에서 링크를 열어 주세요.',
    },
  },
  link: {
    title: '로그인 마무리하기',
    openApp: '앱에서 열기',
    continue: '이 브라우저에서 계속',
    continueHere: '로그인',
    working: '로그인하는 중…',
    replacing: '이미 로그인되어 있어요. 계속하면 이 링크를 받은 계정으로 바뀌어요.',
    homeScreen: '홈 화면에 추가해 두었다면, 홈 화면에서 열고 코드를 입력해 주세요.',
    unspent: '링크는 아직 사용되지 않아 그대로 쓸 수 있어요.',
    failed: '로그인하지 못했어요',
    newLink: '새 링크 받기',
  },
};

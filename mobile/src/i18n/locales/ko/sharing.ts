import type { Translation } from '@/i18n/translation';

export const sharing: Translation<'sharing'> = {
  invite: {
    title: '초대하기',
    showQr: 'QR 코드',
    qr: '초대 QR 코드',
    scan: '초대할 사람의 휴대폰 카메라로 이 코드를 비춰 주세요.',
  },
  member: {
    joined: '{{when}} 참여',
    named: '{{name}}({{detail}})',
    handOver: '{{name}} 님에게 관리자 넘기기',
    handOverTitle: '{{name}} 님에게 관리자를 넘길까요?',
    handOverBody: '이 구성원이 관리자가 되고 나는 구성원으로 남아요. 되돌리는 것은 새 관리자만 할 수 있어요.',
    handOverConfirm: '넘기기',
    handedOver: '이제 {{name}} 님이 관리자예요.',
    arrived: '{{name}} 님이 가계부에 참여했어요.',
  },
  devices: {
    title: '로그인된 기기',
    current: '이 기기',
    lastUsed: '마지막 사용 {{when}}',
    browser: '{{system}} · {{browser}}',
    app: '{{system}} 앱',
    unknown: '알 수 없는 기기',
    endNamed: '{{name}} 로그아웃',
    endTitle: '{{name}} 기기에서 로그아웃할까요?',
    endBody: '바로 접근할 수 없게 돼요. 보내지 못한 변경 사항은 다시 로그인할 때까지 그 기기에 남아요.',
    add: '다른 기기에서 로그인',
    qr: '로그인 QR 코드',
    scan: '다른 기기로 이 코드를 스캔해 주세요.',
    scanOrType:
      '다른 기기로 스캔해 주세요. 또는 {{host}}에서 {{email}} 주소를 입력하고 ‘로그인 코드가 있어요’를 눌러 주세요.',
    copy: '링크 복사',
    copied: '로그인 링크를 복사했어요.',
    warning: '{{minutes}}분 안에 한 번, 누구든 내 계정으로 로그인할 수 있어요. 다른 사람에게 보여 주지 마세요.',
    expired: '코드가 만료됐어요.',
    renew: '새 코드 만들기',
    added: '다른 기기에서 로그인했어요.',
  },
};

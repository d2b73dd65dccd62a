import type { Translation } from '@/i18n/translation';

export const lock: Translation<'lock'> = {
  enterPin: '잠금 비밀번호를 입력해 주세요',
  currentPin: '현재 잠금 비밀번호를 입력해 주세요',
  newPin: '새 잠금 비밀번호를 정해 주세요',
  newPinHint: '숫자 4~6자리로 입력해요.',
  repeatPin: '한 번 더 입력해 주세요',
  mismatch: '잠금 비밀번호가 서로 달라요. 처음부터 다시 입력해 주세요.',
  next: '다음',
  wrong_other: '잠금 비밀번호가 달라요. {{count}}번 더 시도할 수 있어요.',
  lockedOut: '5번 틀렸어요. {{seconds}}초 뒤에 다시 시도해 주세요.',
  digitsEntered_other: '{{count}}자리 입력됨',
  useBiometrics: '생체 인증으로 열기',
  usePin: '잠금 비밀번호 입력',
  unreadable: '잠금 비밀번호를 불러오지 못했어요. 앱을 다시 열거나 다시 로그인해 주세요.',
  forgot: {
    action: '잠금 비밀번호를 잊으셨나요?',
    body: '로그아웃한 뒤 다시 로그인하면 잠금 비밀번호가 초기화돼요. 아직 보내지 못한 변경 사항은 그대로 남아요.',
    unreachable:
      '지금은 서버에 연결할 수 없어 다시 로그인할 수 없어요. 로그아웃하면 연결될 때까지 가계부를 열 수 없어요.',
  },
  turnedOn: '앱 잠금을 켰어요.',
  turnedOff: '앱 잠금을 껐어요.',
  pinChanged: '잠금 비밀번호를 바꿨어요.',
};

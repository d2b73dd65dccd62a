import type { Translation } from '@/i18n/translation';

export const lock: Translation<'lock'> = {
  enterPin: '暗証番号を入力してください',
  currentPin: '現在の暗証番号を入力してください',
  newPin: '新しい暗証番号を決めてください',
  newPinHint: '4〜6桁の数字を入力します。',
  repeatPin: 'もう一度入力してください',
  mismatch: '一致しません。最初から入力してください。',
  next: '次へ',
  wrong_other: '暗証番号が違います。あと{{count}}回入力できます。',
  lockedOut: '5回間違えました。{{seconds}}秒後にお試しください。',
  digitsEntered_other: '{{count}}桁入力済み',
  useBiometrics: '生体認証でロック解除',
  usePin: '暗証番号を使う',
  unreadable: '暗証番号を読み込めませんでした。アプリを再起動するか、再ログインしてください。',
  forgot: {
    action: '暗証番号をお忘れですか？',
    body: 'ログアウトして再ログインすると、暗証番号がリセットされます。未送信の変更は保持されます。',
    unreachable:
      'サーバーに接続できないため、今は再ログインできません。ログアウトすると、接続できるまで家計簿を開けません。',
  },
  turnedOn: 'アプリのロックをオンにしました。',
  turnedOff: 'アプリのロックをオフにしました。',
  pinChanged: '暗証番号を変更しました。',
};

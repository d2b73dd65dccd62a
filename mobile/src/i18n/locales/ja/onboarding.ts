import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  title: '家計簿をはじめる',
  body: '新しく作成するか、家族が使っている家計簿に参加しましょう。',
  uncheckedTitle: '家計簿を確認できませんでした',
  uncheckedBody: '参加中の家計簿があるかもしれません。接続を確認して、もう一度お試しください。',
  removed: '以前の家計簿のメンバーではなくなりました。',
  create: {
    title: '家計簿を作成',
    name: '家計簿の名前',
    nameExample: '例：わが家',
    currencyHint: '合計と予算はこの通貨で表示されます。',
    submit: 'はじめる',
  },
  join: {
    title: 'コードで参加',
    hint: '家族の設定画面にある6文字のコードを入力します。',
    submit: '参加する',
  },
  displayNameHint: 'あなたの記録に表示される名前です。',
};

import type { Translation } from '@/i18n/translation';

export const signIn: Translation<'signIn'> = {
  tagline: '毎日の支出も、旅行も、資産も。\n家族でひとつの家計簿。',
  email: 'メールアドレス',
  emailExample: 'you@example.com',
  send: 'ログインリンクを受け取る',
  noPassword: 'パスワードは不要です。初めての方もリンクから登録できます。',
  expired: 'ログインの有効期限が切れました。再ログインすると、未送信の変更が送信されます。',
  sent: {
    title: 'メールをご確認ください',
    body: 'この端末でリンクを開いてください。15分以内に1回だけ使えます。',
    again: 'リンクを再送信',
    resent: '新しいリンクを送信しました。',
    otherAddress: '別のアドレスを使う',
  },
  link: {
    title: 'ログインを完了',
    body: '家計簿をどこで開きますか？',
    openApp: 'アプリで開く',
    continue: 'このブラウザで続ける',
    continueHere: 'ログイン',
    working: 'ログインしています…',
    replacing: 'すでにログインしています。続けると、このリンクを受け取ったアカウントに切り替わります。',
    failed: 'ログインできませんでした',
    newLink: '新しいリンクを受け取る',
  },
};

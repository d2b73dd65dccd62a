import type { Translation } from '@/i18n/translation';

export const sharing: Translation<'sharing'> = {
  invite: {
    title: '招待',
    showQr: 'QRコード',
    qr: '招待のQRコード',
    scan: '招待する人のスマホのカメラで読み取ってもらってください。',
  },
  member: {
    joined: '{{when}}に参加',
    named: '{{name}}（{{detail}}）',
    handOver: '{{name}}さんに管理者を引き継ぐ',
    handOverTitle: '{{name}}さんに管理者を引き継ぎますか？',
    handOverBody: 'この人が管理者になり、あなたはメンバーとして残ります。元に戻せるのは新しい管理者だけです。',
    handOverConfirm: '引き継ぐ',
    handedOver: '{{name}}さんが管理者になりました。',
    arrived: '{{name}}さんが家計簿に参加しました。',
  },
  devices: {
    title: 'ログイン中の端末',
    current: 'この端末',
    lastUsed: '最終利用 {{when}}',
    browser: '{{system}}の{{browser}}',
    app: '{{system}}アプリ',
    unknown: '不明な端末',
    endNamed: '{{name}}をログアウト',
    endTitle: '{{name}}をログアウトしますか？',
    endBody: 'すぐにアクセスできなくなります。未送信の変更は、再ログインするまでその端末に残ります。',
    add: 'ほかの端末でログイン',
    qr: 'ログイン用のQRコード',
    scan: 'ほかの端末で読み取ってください。',
    scanOrType:
      'ほかの端末で読み取ってください。または{{host}}を開いて{{email}}を入力し、「ログインコードを入力」を選びます。',
    copy: 'リンクをコピー',
    copied: 'ログインリンクをコピーしました。',
    warning: '{{minutes}}分以内に1回、誰でもあなたとしてログインできます。ほかの人には見せないでください。',
    expired: 'コードの有効期限が切れました。',
    renew: '新しいコードを発行',
    added: 'ほかの端末でログインしました。',
  },
};

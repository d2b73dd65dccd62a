import type { Translation } from '@/i18n/translation';

export const install: Translation<'install'> = {
  title: 'ホーム画面に追加しましょう',
  shareSheet: '共有をタップし、「ホーム画面に追加」を選びます。追加後は、設定で表示したコードでログインします。',
  browserMenu: 'ブラウザのメニューから「ホーム画面に追加」を選びます。',
};

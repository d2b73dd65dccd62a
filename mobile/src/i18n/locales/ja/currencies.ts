import type { Translation } from '@/i18n/translation';

export const currencies: Translation<'currencies'> = {
  USD: '米ドル',
  EUR: 'ユーロ',
  JPY: '日本円',
  KRW: '韓国ウォン',
  CNY: '中国人民元',
  GBP: '英ポンド',
  AUD: '豪ドル',
  CAD: 'カナダドル',
  CHF: 'スイスフラン',
  HKD: '香港ドル',
  SGD: 'シンガポールドル',
  THB: 'タイバーツ',
  PHP: 'フィリピンペソ',
  IDR: 'インドネシアルピア',
  MYR: 'マレーシアリンギット',
  NZD: 'ニュージーランドドル',
  INR: 'インドルピー',
};

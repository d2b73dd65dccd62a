import type { Translation } from '@/i18n/translation';

export const currencies: Translation<'currencies'> = {
  USD: '미국 달러',
  EUR: '유로',
  JPY: '일본 엔',
  KRW: '대한민국 원',
  CNY: '중국 위안',
  GBP: '영국 파운드',
  AUD: '호주 달러',
  CAD: '캐나다 달러',
  CHF: '스위스 프랑',
  HKD: '홍콩 달러',
  SGD: '싱가포르 달러',
  THB: '태국 바트',
  PHP: '필리핀 페소',
  IDR: '인도네시아 루피아',
  MYR: '말레이시아 링깃',
  NZD: '뉴질랜드 달러',
  INR: '인도 루피',
};

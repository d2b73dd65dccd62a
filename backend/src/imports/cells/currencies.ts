import { type Currency, isCurrency } from '@family-ledger/core';
import { fold } from './words';

/** Where a sign stands for several, the first is meant unless the household's own currency is another of them. */
const SIGNS: [signs: string, ...currencies: Currency[]][] = [
  ['$', 'USD', 'AUD', 'CAD', 'HKD', 'SGD', 'NZD'],
  ['¥', 'JPY', 'CNY'],
  ['\\', 'JPY', 'KRW'],
  ['us$ 달러 미국달러 ドル 米ドル', 'USD'],
  ['€ 유로 ユーロ', 'EUR'],
  ['円 日本円 jp¥ 엔 엔화 일본엔', 'JPY'],
  ['₩ 원 원화 ウォン', 'KRW'],
  ['元 cn¥ rmb 위안', 'CNY'],
  ['£ 파운드', 'GBP'],
  ['a$ au$', 'AUD'],
  ['c$ ca$', 'CAD'],
  ['fr', 'CHF'],
  ['hk$', 'HKD'],
  ['s$', 'SGD'],
  ['฿ 바트', 'THB'],
  ['₱', 'PHP'],
  ['rp', 'IDR'],
  ['rm', 'MYR'],
  ['nz$', 'NZD'],
  ['₹ rs', 'INR'],
];

const BY_SIGN = new Map(SIGNS.flatMap(([signs, ...meant]) => signs.split(' ').map((sign) => [sign, meant] as const)));

export const currenciesOfSign = (sign: string): Currency[] => BY_SIGN.get(fold(sign)) ?? [];

/** Null for a currency that the ledger does not support. */
export function readCurrency(text: string, likely: Currency): Currency | null {
  if (isCurrency(text)) return text;
  const code = fold(text).toUpperCase();
  if (isCurrency(code)) return code;
  const meant = currenciesOfSign(text);
  return meant.includes(likely) ? likely : (meant[0] ?? null);
}

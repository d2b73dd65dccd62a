import type { DefaultCategoryKey } from '@family-ledger/core';
import { nameKey } from '../cells/words';

/** For each default category: its own name in the app's three languages, then what other apps call it. */
const NAMES: Record<DefaultCategoryKey, [own: string, others: string]> = {
  food: ['Food|식비|食費', 'Dining out|Restaurants|Food & Drink|Food and drink|외식|음식점|한식|일반음식점|外食'],
  transport: ['Transport|교통|交通費', 'Transportation|Bus/train|Taxi|Gas|Gas/fuel|Parking|교통비|교통/차량|택시|交通'],
  shopping: ['Shopping|쇼핑|買い物', '온라인쇼핑|패션/쇼핑|전자상거래|ショッピング'],
  leisure: ['Leisure|여가|娯楽', 'Entertainment|문화/여가|문화생활|趣味・娯楽|エンタメ'],
  groceries: ['Groceries|장보기|食材・日用品', '마트|마트/편의점|편의점|식료품|日用品|日用雑貨|食料品'],
  cafe: ['Cafe|카페|カフェ', 'Coffee|카페/간식|커피전문점'],
  housing: ['Housing|주거|住居費', 'Rent|Mortgage|주거비|주거/통신|住宅|住居|住まい|家賃'],
  bills: ['Bills|공과금|光熱・通信', 'Utilities|Bills & Utilities|통신비|水道・光熱費|水道・光熱|光熱費|通信費|通信'],
  health: [
    'Health|의료·건강|医療・健康',
    'Health & Wellness|Medical|Medical expenses|건강|의료비|健康・医療|医療費|健康',
  ],
  education: ['Education|교육|教育費', '교육/학습|교육비|教養・教育|教育・教養|教育'],
  gifts: ['Gifts|경조사·선물|交際費', 'Gift|Gifts & Donations|경조/선물|경조사|경조사/회비'],
  travel: ['Flights & stays|항공·숙박|航空券・宿泊', 'Travel|Plane|Hotel|여행/숙박|여행|旅行'],
  other: ['Other|기타|その他', 'General|Miscellaneous'],
  salary: ['Salary|급여|給与', 'Paycheck|Wages|월급|給料|給与所得'],
  refund: ['Refund|환불·환급|返金', 'Refunds|환불'],
  other_income: ['Other income|기타 수입|その他の収入', 'Income|その他入金|その他収入'],
};

const byName = (list: 0 | 1) =>
  new Map(
    Object.entries(NAMES).flatMap(([key, lists]) =>
      lists[list].split('|').map((name) => [nameKey(name), key as DefaultCategoryKey] as const),
    ),
  );

export const DEFAULT_BY_OWN_NAME = byName(0);
export const DEFAULT_BY_OTHER_NAME = byName(1);

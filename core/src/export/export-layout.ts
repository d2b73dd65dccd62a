import type { CashMove, EntryType, TripSegment } from '../entities/transaction';

type Wording = Record<'en' | 'ko' | 'ja', string>;

/**
 * The export's columns in their order, for the app that writes them and the importer that reads them back. Files
 * outlive releases, so a heading is never reworded and new columns go last. The first release's end at `trip`.
 */
export const EXPORT_HEADINGS = {
  date: { en: 'Date', ko: '날짜', ja: '日付' },
  type: { en: 'Type', ko: '유형', ja: '種類' },
  member: { en: 'Member', ko: '구성원', ja: 'メンバー' },
  category: { en: 'Category', ko: '카테고리', ja: 'カテゴリ' },
  note: { en: 'Note', ko: '메모', ja: 'メモ' },
  amount: { en: 'Amount', ko: '금액', ja: '金額' },
  currency: { en: 'Currency', ko: '통화', ja: '通貨' },
  rate: { en: 'Rate', ko: '환율', ja: 'レート' },
  homeAmount: { en: 'Home amount', ko: '환산 금액', ja: '換算額' },
  homeCurrency: { en: 'Home currency', ko: '기본 통화', ja: '基本通貨' },
  card: { en: 'Card', ko: '카드', ja: 'カード' },
  // Two columns, because a spreadsheet would read "1/3" as a date.
  shareNumber: { en: 'Installment no.', ko: '할부 회차', ja: '分割の回次' },
  shareCount: { en: 'Installments', ko: '할부 개월', ja: '分割回数' },
  trip: { en: 'Trip', ko: '여행', ja: '旅行' },
  segment: { en: 'Trip segment', ko: '여행 구분', ja: '旅行の区分' },
  time: { en: 'Time', ko: '시각', ja: '時刻' },
  merchant: { en: 'Merchant', ko: '가맹점', ja: '店名' },
  id: { en: 'Entry ID', ko: '내역 ID', ja: '記録ID' },
  /** The same on every share of one installment purchase. */
  purchaseId: { en: 'Installment ID', ko: '할부 ID', ja: '分割払いID' },
  refundOf: { en: 'Refund of', ko: '환불 대상 ID', ja: '返金対象ID' },
  /** The home amount that an entry had before it was checked against its card statement. */
  estimate: { en: 'Estimate', ko: '예상 금액', ja: '見込み額' },
  cashMove: { en: 'Cash wallet', ko: '현금 구분', ja: '現金の区分' },
  cashMoveOf: { en: 'Cash link', ko: '연결된 현금 내역 ID', ja: '関連する現金記録ID' },
  typedBy: { en: 'Typed by', ko: '입력한 사람', ja: '入力した人' },
  /** The member whose own expense it is, which settling up leaves out. */
  ownOf: { en: 'Own expense of', ko: '개인 지출', ja: '個人の支出' },
  settledWith: { en: 'Settled with', ko: '정산받은 사람', ja: '精算の相手' },
  settledMonth: { en: 'Settled month', ko: '정산한 달', ja: '精算した月' },
  /** Each friend's name and part of the whole purchase, in the entry's currency. */
  owedBy: { en: "Friends' parts", ko: '친구 몫', ja: '友だちの分' },
  repaidBy: { en: 'Repaid by', ko: '갚은 사람', ja: '返した人' },
} as const satisfies Record<string, Wording>;

export type ExportColumn = keyof typeof EXPORT_HEADINGS;

/** Amounts are never signed: the type says which way the money went. */
export const EXPORT_TYPES: Record<EntryType | 'refund', Wording> = {
  expense: { en: 'Expense', ko: '지출', ja: '支出' },
  income: { en: 'Income', ko: '수입', ja: '収入' },
  transfer: { en: 'Transfer', ko: '이체', ja: '振替' },
  refund: { en: 'Refund', ko: '환불', ja: '返金' },
};

export const EXPORT_SEGMENTS: Record<TripSegment, Wording> = {
  flight: { en: 'Flights', ko: '항공', ja: '航空券' },
  lodging: { en: 'Lodging', ko: '숙소', ja: '宿泊' },
  on_trip: { en: 'On-trip', ko: '현지 지출', ja: '現地での支出' },
  statement: { en: 'Card statements', ko: '카드 청구', ja: 'カード明細' },
};

export const EXPORT_CASH_MOVES: Record<CashMove, Wording> = {
  exchange: { en: 'Exchange', ko: '환전', ja: '両替' },
  withdrawal: { en: 'ATM withdrawal', ko: 'ATM 인출', ja: 'ATM引き出し' },
  change_back: { en: 'Changed back', ko: '재환전', ja: '再両替' },
  swap_in: { en: 'Changed from other cash', ko: '다른 외화에서 환전', ja: '別の外貨から両替' },
  swap_out: { en: 'Changed for other cash', ko: '다른 외화로 환전', ja: '別の外貨に両替' },
  carry_in: { en: 'Carried in', ko: '지난 여행에서 가져옴', ja: '前の旅行から繰越' },
  carry_out: { en: 'Carried out', ko: '다음 여행으로 넘김', ja: '次の旅行へ繰越' },
  fee: { en: 'Fee', ko: '수수료', ja: '手数料' },
  count: { en: 'Count', ko: '현금 차액', ja: '現金の過不足' },
};

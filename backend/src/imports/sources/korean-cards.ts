import { groupBy, type ImportSource, isCurrency } from '@family-ledger/core';
import { isNegative, isZero, magnitude, readAmount } from '../cells/amounts';
import { fold, numbersIn, shopName } from '../cells/words';
import { isAbsent, isBlank } from '../reading/gaps';
import type { Line } from '../reading/line';
import { defineSource, type Draft, type Outcome, type Source } from '../reading/source';

// Korean issuers write the same table under different headings, and each changes them from one download to another.
const HEADINGS = {
  date: '거래일 거래일자 거래일시 승인일자 승인일 승인일시 이용일 이용일자 이용일시',
  time: '승인시각 승인시간 이용시간 거래시간',
  shop: '가맹점명 이용하신곳 이용가맹점 가맹점 이용가맹점명',
  won: '국내이용금액(원) 승인금액(원) 이용금액(원) 이용금액 승인금액 금액 거래금액 금액(원)',
  fullPrice: '총할부금액',
  dollars: '해외이용금액($) 승인금액(usd) 이용금액(usd)',
  local: '현지이용금액 해외이용금액 현지금액',
  localCurrency: '현지거래통화 거래통화 통화',
  card: '이용카드명 이용카드 카드종류 카드명 카드번호',
  holder: '본인가족구분 이용고객명',
  business: '업종',
  approval: '승인번호',
  method: '결제방법 일시불할부구분 이용구분',
  months: '할부개월 개월 할부기간',
  round: '회차',
  monthsAndRound: '할부/회차',
  status: '상태 승인구분 매입구분',
  cancelled: '취소상태 취소여부 취소구분',
};

type CardLine = Line<keyof typeof HEADINGS>;

const ISSUERS: [id: ImportSource, ownHeading: RegExp][] = [
  ['shinhan', /^(매입구분|최초결제일자|취소상태)$/],
  ['samsung', /^(본인가족구분|일시불할부구분|총할부금액|입금후잔액)$/],
  ['kb', /^(이용하신곳|국내이용금액\(원\)|이용고객명)$/],
  ['hyundai', /^(할부\/회차|결제후잔액|승인구분|카드종류)$/],
];

const statusOf = (line: CardLine) => line.word('status') + line.word('cancelled').replace(/^y$/, '취소');
const isCancelled = (line: CardLine) => statusOf(line).includes('취소');
const isMinus = (line: CardLine) =>
  (['won', 'dollars', 'local'] as const).some((column) => isNegative(readAmount(line.cell(column), null)?.value ?? ''));
/** Excel drops an approval number's leading zeros. */
const approvalOf = (line: CardLine) => line.word('approval').replace(/^0+/, '');

function priceOf(line: CardLine): Pick<Draft, 'amount' | 'currency' | 'original' | 'abroad'> {
  const given = (column: keyof typeof HEADINGS) => {
    const amount = line.optionalAmount(column);
    return amount && !isZero(amount) ? amount : null;
  };
  const local = given('local');
  const original = local ? { amount: local, currency: line.text('localCurrency') } : undefined;
  const won = given('won') ?? given('fullPrice');
  if (won) return { amount: won, original };
  const dollars = given('dollars');
  const inDollars = dollars ? { amount: dollars, currency: 'USD', original } : null;
  if (original && isCurrency(original.currency.toUpperCase())) return { ...original, abroad: true };
  return { ...(inDollars ?? original ?? { amount: line.amount('won') }), abroad: true };
}

/** Whether a row that is marked as cancelled is the purchase, its refund, or neither. */
function cancelledAs(line: CardLine, sameApproval: CardLine[], abroad: boolean): 'expense' | 'refund' | 'voided' {
  const status = statusOf(line);
  if (status.includes('취소전표매입')) return 'refund';
  if (sameApproval.some(isMinus)) return 'expense';
  if (status.includes('취소전표접수')) return abroad ? 'refund' : 'voided';
  if (status.includes('부분취소')) return sameApproval.some((other) => !isCancelled(other)) ? 'refund' : 'expense';
  return sameApproval.some((other) => !isCancelled(other)) ? 'refund' : 'voided';
}

function installmentOf(line: CardLine): { months: number; round: number } {
  // Excel may have turned 6/3 into a date, whose last two numbers they still are. The larger is the months.
  const both = numbersIn(line.word('monthsAndRound'))
    .filter((number) => number < 100)
    .slice(-2);
  if (both.length === 2) return { months: Math.max(...both), round: Math.min(...both) };
  const [months] = [
    ...numbersIn(line.word('months')),
    ...numbersIn(/\d+개월/.exec(line.word('method'))?.[0] ?? ''),
    ...both,
  ];
  return { months: months || 1, round: numbersIn(line.word('round'))[0] ?? 1 };
}

function readRow(line: CardLine, sameApproval: CardLine[]): Outcome {
  if (/(소계|합계)(\d+건)?$/.test(line.word('shop'))) return 'total';
  if (/거절|거부/.test(statusOf(line))) return 'voided';
  const price = priceOf(line);
  const abroad = price.abroad || fold(`${line.table.sheet.name}${line.word('method')}`).includes('해외');
  const reversal = isMinus(line) ? 'refund' : isCancelled(line) && cancelledAs(line, sameApproval, abroad);
  if (reversal === 'voided') return reversal;
  const { months, round } = installmentOf(line);
  if (round > 1 && reversal !== 'refund') return 'later_installment';
  return {
    ...price,
    kind: reversal || 'expense',
    amount: magnitude(price.amount),
    abroad,
    months,
    merchant: shopName(line.text('shop')),
    category: line.text('business'),
    account: line.text('card'),
    member: line.text('holder'),
  };
}

function gaps(lines: CardLine[]) {
  // A bill lists only what was charged, and leaves the months empty for a single payment.
  const isBill = !isAbsent(lines, 'round', 'monthsAndRound');
  const hidesMonths = (line: CardLine) => line.word('method').startsWith('할부') && installmentOf(line).months === 1;
  const hidesPrice = (line: CardLine) =>
    line.heading('won').startsWith('국내') && isZero(line.word('won') + line.word('dollars') + line.word('local'));
  return {
    amount: lines.some(hidesPrice),
    cancellation: !isBill && isAbsent(lines, 'cancelled') && isBlank(lines, 'status'),
    installments: lines.some(hidesMonths) || (!isBill && isAbsent(lines, 'months') && isBlank(lines, 'method')),
  };
}

function koreanCard(id: ImportSource, ownHeading?: RegExp): Source {
  const source = defineSource({
    id,
    statement: true,
    currency: 'KRW',
    dateOrder: 'ymd',
    headings: { ...HEADINGS, anyAmount: `${HEADINGS.won} ${HEADINGS.dollars} ${HEADINGS.local}` },
    needs: ['date', 'shop', 'anyAmount'],
    amountColumns: ['won', 'fullPrice', 'dollars', 'local'],
    gaps,
    reader(lines) {
      const cancellable = lines.filter((line) => approvalOf(line) !== '');
      const byApproval = groupBy(cancellable, approvalOf);
      return { dated: (line) => readRow(line, byApproval.get(approvalOf(line))?.slice(0, 10) ?? []) };
    },
  });
  return {
    ...source,
    // On Samsung's bill this sheet repeats rows of the others.
    findTable: (sheet) => (id === 'samsung' && fold(sheet.name ?? '') === '해외이용' ? null : source.findTable(sheet)),
    fit: (table) => source.fit(table) + table.headings.filter((heading) => ownHeading?.test(fold(heading))).length,
  };
}

export const koreanCards = [koreanCard('korean_card'), ...ISSUERS.map(([id, heading]) => koreanCard(id, heading))];

import { koreanAmounts, withoutSideAmounts } from './korean';
import { OPENING, OPENING_WITHIN_LINE } from './korean-words';

const ENDS_WITH_TOTAL = /(?:누적|잔액)[^\n]{0,8}\d원?$/;
const BEGINS_A_PUSH = /^₩?[\d,]+원? (?:결제|출금|입금)/;
const FOLLOWS_ITS_SHOP = /^-?[\d,]+원 (?:승인|취소)/;

interface Line {
  text: string;

  hasAmount: boolean;
}

function linesOf(text: string): Line[] {
  const plain = withoutSideAmounts(text);
  let start = 0;
  return text.split('\n').map((line, index, lines) => {
    // A bank's figure has no unit, and is known by the word that ends the line above.
    const above = /(?:[출입]금|체크카드취소)$/.exec(lines[index - 1] ?? '')?.[0] ?? '';
    const [found] = koreanAmounts(above + plain.slice(start, start + line.length));
    start += line.length + 1;
    return { text: line, hasAmount: found !== undefined };
  });
}

/** Where the next message begins, among the lines from one amount to the next. Undefined when both are of one message. */
function boundary(between: Line[]): number | undefined {
  const last = between.length - 1;
  const lastWhere = (holds: (line: Line, above: Line | undefined) => boolean) =>
    between.map((line, index) => index > 0 && holds(line, between[index - 1])).lastIndexOf(true);
  const opening = lastWhere(({ text }) => OPENING.test(text));
  if (opening > 0) return opening;
  const closed = lastWhere((_, above) => above?.text === '' || ENDS_WITH_TOTAL.test(above?.text ?? ''));
  if (closed > 0) return closed;
  const { text = '' } = between[last] ?? {};
  if (FOLLOWS_ITS_SHOP.test(text) && last > 1) return last - 1;
  return BEGINS_A_PUSH.test(text) ? last : undefined;
}

/** Splits texts that follow each other without the carrier's "[Web발신]". Each has one amount. */
export function splitKorean(text: string): string[] {
  const lines = linesOf(text.replace(OPENING_WITHIN_LINE, '\n'));
  const starts = [0];
  let lastPaid: number | undefined;
  lines.forEach((line, index) => {
    if (lastPaid === undefined && lines[index - 1]?.text === '' && OPENING.test(line.text)) starts.push(index);
    if (!line.hasAmount) return;
    const cut = lastPaid === undefined ? undefined : boundary(lines.slice(lastPaid, index + 1));
    if (lastPaid !== undefined && cut !== undefined) starts.push(lastPaid + cut);
    lastPaid = index;
  });
  return starts
    .map((start, index) => lines.slice(start, starts[index + 1]).map((line) => line.text))
    .map((part) => part.join('\n').trim())
    .filter(Boolean);
}

import { findAmounts, soleAmount } from './amounts';
import { cardMessage, type CardMessage, type MessageKind, type ReadingContext, spanOf } from './card-message';
import { findDates } from './dates';

const LABELS = {
  date: '利用日時|利用年月日|利用日|取引日時?|取消日時?|日時',
  merchant: '利用先など|利用先|利用店名|利用店舗|利用店|利用加盟店|加盟店名|加盟店',
  amount: '利用金額|利用額|取引金額|取消金額|金額',
  action: '利用取引|取引内容|取引区分|利用区分',
  method: '支払い?方法|支払い?区分|支払い?回数',
  card: '利用カード|カード名称|カード名',
  number: 'カード番号|カード下4桁',
  other: '利用者|支払い?月|承認番号',
};
type Field = keyof typeof LABELS;
const FIELDS = Object.keys(LABELS) as Field[];

const LABEL = new RegExp(
  String.raw`(?<![一-龠])[■◇◆●・【]? ?(?:カード)?[ごお]?(?:${FIELDS.map((field) => `(${LABELS[field]})`).join('|')})(?: ?\([^)\n]{1,12}\))? ?(?:】 ?:?|:)`,
  'g',
);

/** SMBC's HTML mail has no labels after its date: "shop(買物)", then the amount. */
const UNLABELLED =
  /(利用日時 ?: ?[\d/]{8,10}(?: [\d:]{4,8})?)\s+([^\n]{1,100}?)\((買物|取消|返品|[^()\n]{0,6}取消)\)\s*(?=[-\d¥A-Z])/g;

const TITLE = /お知らせ|ご利用いただき/;
const CANCELLATION = /取消|取り消し|返品|返金|キャンセル/;
const CANCELLATION_TITLE = /(?:取消|取り消し|返品|返金|キャンセル)[^\n。]{0,8}お知らせ/;
const REFUSAL = /(?:利用いただけ|利用でき|承認され|承認でき)ませんでした|利用不可/;
const NOTICE = /請求|支払い?(?:金額|予定|日)|引き?落と?し|入金|キャンペーン|認証|ワンタイム/;
const ISSUER =
  /楽天カード|三井住友カード|JCBカード|PayPayカード|イオンカード|エポスカード|セゾンカード|dカード|ビューカード|Olive/;

/** The labelled lines of one purchase, and where they lie in the mail. */
interface Listing {
  values: Partial<Record<Field, string>>;
  start: number;
  end: number;
}

function labelledValues(text: string) {
  const labels = [...text.matchAll(LABEL)];
  return labels.map((label, index) => {
    const { start, end } = spanOf(label);
    const value = /^\s*[^\n▼]*/.exec(text.slice(end, labels[index + 1]?.index))?.[0] ?? '';
    const field = FIELDS[label.slice(1).findIndex(Boolean)] ?? 'other';
    return { field, value: value.trim(), start, end: end + value.length };
  });
}

/** A label that comes again begins the next purchase. Prices in a mail's footnotes have no date, and are left out. */
function listingsOf(text: string): Listing[] {
  const listings: Listing[] = [];
  for (const { field, value, start, end } of labelledValues(text)) {
    if (field === 'card' || field === 'number') continue;
    let listing = listings.at(-1);
    const isFootnote = listing !== undefined && text.slice(listing.end, start).includes('▼');
    const isSecondDate = field === 'date' && listing?.values.amount === undefined && CANCELLATION.test(text);
    if (!listing || isFootnote || (field !== 'other' && field in listing.values && !isSecondDate)) {
      listing = { values: {}, start, end };
      listings.push(listing);
    }
    listing.values[field] = value;
    listing.end = end;
  }
  return listings.filter(({ values }) => /\d/.test(values.date ?? ''));
}

/** What a mail says above its purchases, which holds for them all. */
function readPreamble(preamble: string) {
  const values = labelledValues(preamble);
  const valueOf = (wanted: Field) => values.filter(({ field }) => field === wanted).at(-1)?.value;
  const isCancellation = CANCELLATION_TITLE.test(preamble);
  const kind: MessageKind = REFUSAL.test(preamble) ? 'refused' : isCancellation ? 'cancellation' : 'purchase';
  return {
    kind,
    cardName: valueOf('card') || (ISSUER.exec(preamble)?.[0] ?? null),
    cardDigits: /(\d{4})\D*$/.exec(valueOf('number') ?? '')?.[1] ?? null,
  };
}

function readListing({ values }: Listing, text: string, preamble: string, { today }: ReadingContext): CardMessage {
  const { kind, cardName, cardDigits } = readPreamble(preamble);
  const [date] = findDates(values.date ?? '', today);
  const paid = soleAmount(findAmounts(values.amount ?? ''), 'JPY');
  const action = `${values.action ?? ''} ${values.amount ?? ''}`;
  const isCancelled = kind === 'purchase' && (paid?.negative || CANCELLATION.test(action));
  const isCashAdvance = /キャッシング/.test(action);
  const months = Number(/(\d\d?) ?回/.exec(values.method ?? '')?.[1]);
  return cardMessage(!date?.day || isCashAdvance ? 'unreadable' : isCancelled ? 'cancellation' : kind, text, {
    amount: paid?.amount ?? null,
    currency: paid?.currency ?? null,
    day: date?.day ?? null,
    time: date?.time ?? null,
    merchant: values.merchant || null,
    // Rakuten's list does not name its card, and is the only one with this label.
    cardName: cardName ?? (text.includes('■利用者') ? '楽天カード' : null),
    cardDigits,
    months: months > 1 ? months : null,
  });
}

/** Reads one or more mails, each of which may list several purchases. */
export function readJapanese(mails: string, context: ReadingContext): CardMessage[] {
  const text = mails.replace(UNLABELLED, '$1\nご利用先:$2\nご利用取引:$3\nご利用金額:');
  const listings = listingsOf(text);
  if (listings.length === 0) return [cardMessage(NOTICE.test(text) ? 'not_a_payment' : 'unreadable', mails)];

  let preamble = '';
  let seen = new Map<string, number>();
  return listings.map((listing, index) => {
    const above = text.slice(listings[index - 1]?.end ?? 0, listing.start);
    if (index === 0 || TITLE.test(above) || labelledValues(above).some(({ field }) => field === 'card')) {
      preamble = above;
      seen = new Map();
    }
    const own = text.slice(listing.start, listing.end);
    const repeats = seen.get(own.trim()) ?? 0;
    seen.set(own.trim(), repeats + 1);
    return { ...readListing(listing, own, preamble, context), serial: repeats > 0 ? String(repeats) : '' };
  });
}

import { fieldErrors, KeptMessage, savingRows, Transaction } from '..';
import { card, category, entriesIn, entry, HOUSEHOLD, NOW, OWNER, SPEC_RATES, trip } from '../testing/rows';
import { keptMessage, planMessages, type PlanningLedger, readMessages, withMessage } from '.';

const TODAY = '2027-03-20';
const blue = card({ name: 'Blue' });
const cafe = category();
const ledgerWith = (fields = {}): PlanningLedger => ({
  householdId: HOUSEHOLD,
  memberId: OWNER,
  home: 'KRW',
  today: TODAY,
  now: NOW,
  rates: SPEC_RATES,
  cards: [blue],
  categories: [cafe],
  trips: [],
  entries: [],
  kept: [],
  ...fields,
});
const plan = (text: string, fields = {}) => planMessages(readMessages(text, { today: TODAY }), ledgerWith(fields));
const outcomes = (text: string, fields = {}) => plan(text, fields).map(({ outcome }) => outcome);
const entryOf = (text: string, fields = {}) => plan(text, fields)[0].entry;
const sms = (amount = '12,000원', time = '09:00', action = '승인') =>
  `[Web발신]\n삼성5150${action} 이*솔\n${amount} 일시불\n03/20 ${time} 언덕빵집\n`;

test('a message makes a whole, valid entry', () => {
  const made = entryOf(sms());
  expect(made).toMatchObject({ home_amount: '12000', occurred_on: TODAY, occurred_time: '09:00', card_id: null });
  expect(fieldErrors(Transaction, made)).toEqual({});
  expect(fieldErrors(KeptMessage, keptMessage(plan('What?')[0], ledgerWith()))).toEqual({});
});

test('the same message counts once, and the same price at another time twice', () => {
  expect(outcomes(sms() + sms().replaceAll('\n', ' ') + sms('12,000원', '09:30'))).toEqual(['new', 'repeated', 'new']);
  expect(outcomes(sms() + sms('12,000원', '09:30'), { entries: [entryOf(sms())] })).toEqual(['repeated', 'new']);
});

test('identical lines of one mail are separate purchases, and the mail counts once', () => {
  const line = '■利用日: 2027/03/19\n■利用先: 港バス\n■利用金額: 210 円\n\n';
  const mail = `カード利用のお知らせ\n${line}${line}`;
  expect(outcomes(mail + mail)).toEqual(['new', 'new', 'repeated', 'repeated']);
});

test('a typed entry is offered to one message only, and remembers it', () => {
  const typed = entry({ note: 'Bread' });
  const [first, second] = plan(sms() + sms('12,000원', '09:30'), { entries: [typed] });
  expect([first.outcome, second.outcome]).toEqual(['matched', 'new']);
  const linked = withMessage(typed, first.entry, SPEC_RATES);
  expect(linked).toMatchObject({ id: typed.id, note: 'Bread', merchant: '언덕빵집' });
  expect(outcomes(sms(), { entries: [linked] })).toEqual(['repeated']);
  expect(outcomes(sms('12,000원', '09:30'), { entries: [typed], kept: [keptMessage(first, ledgerWith())] })).toEqual([
    'new',
  ]);
});

test("a full mail is offered as its brief notice's entry", () => {
  const brief = '【速報版】カード利用のお知らせ\n■利用日: 2027/03/19\n■利用金額: 900 円\n';
  const full = 'カード利用のお知らせ\n■利用日: 2027/03/19\n■利用先: 港バス\n■利用金額: 900 円\n';
  expect(outcomes(brief + full)).toEqual(['new', 'matched']);
  expect(outcomes(full, { entries: [entryOf(brief)] })).toEqual(['matched']);
});

test("a card is learned from the last entry with its digits, and a category from the shop's", () => {
  const taught = { ...entryOf(sms()), card_id: blue.id, category_id: cafe.id };
  const abroad = '삼성카드(5150)해외승인 JPY 900 03/20 10:00 언덕빵집';
  expect(entryOf(abroad, { entries: [taught] })).toMatchObject({ card_id: blue.id, category_id: cafe.id });
  expect(entryOf(abroad.replace('5150', '6000'), { entries: [taught] }).card_id).toBeNull();
});

test('at first a card is known by its company, if only one has that name', () => {
  const samsung = card({ name: 'Samsung taptap' });
  expect(entryOf(sms(), { cards: [blue, samsung] }).card_id).toBe(samsung.id);
  expect(entryOf(sms(), { cards: [samsung, card({ name: '삼성 체크' })] }).card_id).toBeNull();
});

test('a foreign purchase goes to the trip under way, and under Card statements once that has closed', () => {
  const tokyo = trip();
  expect(entryOf(sms('JPY 1,000'), { trips: [tokyo] })).toMatchObject({
    trip_id: tokyo.id,
    trip_segment: 'on_trip',
    home_amount: '9063',
  });
  expect(entryOf(sms(), { trips: [tokyo] }).trip_id).toBeNull();
  expect(entryOf(sms('JPY 1,000'), { trips: [tokyo], today: '2027-03-25' }).trip_segment).toBe('statement');
});

test('a cancellation refunds its purchase, also one pasted with it, and no more than was paid', () => {
  const cancel = (time: string) => sms('12,000원', time, '취소');
  const [bought, back, again] = plan(sms() + cancel('10:00') + cancel('11:00'));
  expect(back.entry).toMatchObject({ type: 'income', refund: true, refund_of: bought.key });
  expect(again.entry).toMatchObject({ refund: true, refund_of: null });

  const earlier = entry({
    amount: '50000',
    merchant: '언덕빵집 본점',
    category_id: cafe.id,
    occurred_on: '2027-02-01',
  });
  expect(entryOf(cancel('10:00'), { entries: [earlier] })).toMatchObject({
    refund_of: earlier.id,
    category_id: cafe.id,
  });
});

test('installments wait for a card', () => {
  const made = entryOf(sms('100,000원').replace('일시불', '03개월'));
  expect(entriesIn(savingRows(made, NOW))).toMatchObject([{ amount: '100000', message: { months: 3 } }]);
  const shares = entriesIn(savingRows({ ...made, card_id: blue.id }, NOW));
  expect(shares.map(({ amount }) => amount)).toEqual(['33334', '33333', '33333']);
});

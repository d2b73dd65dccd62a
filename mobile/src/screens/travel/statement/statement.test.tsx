import { screen } from '@testing-library/react-native';

import { eventually, find, keyIn, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { CLOSED, createTravellers, openTrip } from '@test/travellers';

/** A closed trip with ¥10,000 on the card, logged as ₩90,625, and ¥1,600 in cash. */
async function openStatements(months = 1) {
  const family = createTravellers(CLOSED);
  family.spend('10000', { card_id: family.card.id }, months);
  family.spend('1600');
  await openTrip(family, '?segment=statement');
  await shows('statement-unchecked', /Estimate ₩90,625/);
  return family;
}

test('the billed amount replaces the estimate in its own segment, and the check can be undone', async () => {
  const family = await openStatements();
  await press('statement-billed');
  await typeIn('billed-amount', '0');
  await press('billed-save');
  expect(screen.getByText('Enter an amount greater than 0.')).toBeVisible();

  await typeIn('billed-amount', '92,400');
  await shows('billed-difference', '+₩1,775 vs. estimate');
  await press('billed-save');
  await shows('trip-total', '₩106,900');
  await shows('trip-total-statement', '₩0');
  await shows('trip-difference', '+₩1,775');

  await press('statement-uncheck');
  await shows('trip-total', '₩105,125');
  await find('statement-unchecked');
  expect(family.stored()).toHaveLength(2);
});

test('a billed amount far from its estimate gets a warning, and can still be saved', async () => {
  await openStatements();
  await press('statement-billed');
  await typeIn('billed-amount', '92400');
  expect(screen.queryByTestId('billed-warning')).toBeNull();
  await typeIn('billed-amount', '924000');
  await shows('billed-warning', 'More than 20% off. Check the amount.');
  await shows('billed-save', 'Save anyway');
  await press('billed-save');
  await shows('trip-total', '₩938,500');
});

test('a new amount on a checked entry is an estimate to check again', async () => {
  await openStatements();
  await press('statement-billed');
  await typeIn('billed-amount', '92400');
  await press('billed-save');
  await find('statement-checked');
  await press('entry-row');
  await keyIn('20000');
  await shows('entry-notice', 'Saving undoes its check against the statement.');
  await press('entry-save');
  await shows('statement-unchecked', /Estimate ₩181,250/);
});

test('a purchase in installments is billed as one, and split again', async () => {
  const family = await openStatements(3);
  await press('statement-billed');
  await typeIn('billed-amount', '92401');
  await press('billed-save');
  const shares = () => family.stored().filter((entry) => entry.installment_id);
  await eventually(() =>
    expect(
      shares()
        .map((share) => share.home_amount)
        .sort(),
    ).toEqual(['30800', '30800', '30801']),
  );
});

test('confirming the amount changes no total', async () => {
  await openStatements();
  await press('statement-same');
  await shows('statement-difference', 'As estimated');
  await shows('trip-total', '₩105,125');
});

test('a charge close to an unchecked entry is offered as its match, and is counted once', async () => {
  const family = await openStatements();
  await press('trip-quick-add');
  await keyIn('92400');
  await press('entry-save', 'match-accept');
  await shows('trip-total', '₩106,900');
  await shows('statement-difference', '+₩1,775 vs. estimate');
  expect(family.stored()).toHaveLength(2);
});

test('a charge for the same local amount asks what was billed before it is matched', async () => {
  await openStatements();
  await press('trip-quick-add', 'entry-currency', 'currency-JPY');
  await keyIn('10000');
  await press('entry-save', 'match-accept');
  await typeIn('billed-amount', '91000');
  await press('billed-save');
  await shows('trip-total', '₩105,500');
});

test('a charge that is declined as a match, and a fee, are new entries', async () => {
  await openStatements();
  await press('trip-quick-add');
  await keyIn('92400');
  await press('entry-save', 'match-decline');
  await shows('trip-total-statement', '₩92,400');

  await press('trip-quick-add');
  await keyIn('4500');
  await press('entry-save');
  await shows('trip-total-statement', '₩96,900');
  expect(screen.getAllByTestId('statement-title')[0]).toHaveTextContent('To check · 1');
});

test('a charge is matched to an entry on another card', async () => {
  const family = await openStatements();
  family.put('card', { name: 'Blue', billing_day: 15 });
  await press('trip-quick-add', 'entry-card');
  await pressText('Blue');
  await keyIn('92400');
  await press('entry-save', 'match-accept');
  await shows('trip-total', '₩106,900');
  await shows('trip-total-statement', '₩0');
});

test('a charge for an amount that was already checked says so, and is not added', async () => {
  const family = await openStatements();
  await press('statement-same');
  await find('statement-checked');
  await press('trip-quick-add');
  await keyIn('90625');
  await press('entry-save', 'match-counted');
  await shows('trip-total', '₩105,125');
  expect(family.stored()).toHaveLength(2);
});

test('a charge for an entry that was left on Cash moves it to the card', async () => {
  const family = await openStatements();
  await press('trip-quick-add');
  await keyIn('14800');
  await press('entry-save', 'match-accept');
  await shows('trip-total', '₩105,425');
  await eventually(() =>
    expect(family.stored()).toMatchObject([{ card_id: family.card.id }, { card_id: family.card.id }]),
  );
});

test('the real bill replaces "Same amount", and a checked entry under Card statements is listed once', async () => {
  const family = createTravellers(CLOSED);
  family.spend('10000', { card_id: family.card.id, trip_segment: 'statement' });
  await openTrip(family, '?segment=statement');
  await press('statement-same');
  await find('statement-checked');
  expect(screen.getAllByTestId('entry-row')).toHaveLength(1);
  await press('trip-quick-add');
  await keyIn('92400');
  await press('entry-save', 'match-accept');
  await shows('trip-total', '₩92,400');
});

test('the ordinary entry form offers the match too', async () => {
  const family = createTravellers(CLOSED);
  family.spend('10000', { card_id: family.card.id });
  await openApp(`entry?tripId=${family.trip.id}&segment=statement`, family);
  await press('entry-currency', 'currency-KRW', 'entry-card');
  await pressText('Miles');
  await keyIn('92400');
  await press('entry-save', 'match-accept');
  await eventually(() => expect(family.stored()).toMatchObject([{ home_amount: '92400', trip_segment: 'on_trip' }]));
});

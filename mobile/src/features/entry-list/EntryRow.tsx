import {
  cashDirection,
  cashMoveOf,
  isApproximate,
  isRefund,
  isSettlement,
  isUpcoming,
  refundedPart,
  timeOf,
  type Transaction,
} from '@family-ledger/core';
import { NavigationContext } from '@react-navigation/native';
import { memo, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsUnsent, useMembersById, useRefundsOf, useRowsById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { Avatar } from '@/components/base/Avatar';
import { CategoryDisc } from '@/components/base/CategoryDisc';
import { Icon } from '@/components/base/Icon';
import { Figure, Money } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/controls/Touchable';
import { UnsentMark } from '@/features/sync';
import { useUnsentLabel } from '@/features/sync/use-unsent-label';
import { wallTimeAt } from '@/services/clock/wall-clock';

const TRANSFER_DISC = { icon: 'swap-horizontal', color: 'gray' } as const;
const CASH_DISC = { icon: 'cash-refund', color: 'gray' } as const;
const SEGMENT_GLYPHS = { flight: 'airplane', lodging: 'bed', on_trip: 'shape', statement: 'credit-card' } as const;
const TONES = { expense: 'ink', income: 'good', transfer: 'muted' } as const;

interface EntryRowProps {
  entry: Transaction;
  /** By default the row opens the entry's form. With null it does nothing. */
  onPress?: ((entry: Transaction) => void) | null;
  onLongPress?: (entry: Transaction) => void;
  /** Shows the date as well as the time, for a list that is not grouped by day. */
  dated?: boolean;
  /** The entry is a whole purchase, not one of its shares. */
  whole?: boolean;
  /** In place of the time and the upcoming mark. */
  detail?: string;
  /** In place of the home amount. */
  subAmount?: string;
  /** Makes the row a checkbox. */
  selected?: boolean;
  trailing?: ReactNode;
  below?: ReactNode;
  testID?: string;
}

/** What a row shows, and the sentence that a screen reader hears for it. */
function useRowText({ entry, dated, whole, detail, subAmount }: EntryRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const category = useRowsById('category').get(entry.category_id ?? '');
  const card = useRowsById('card').get(entry.card_id ?? '');
  const members = useMembersById();
  const member = members.get(entry.member_id);
  const { type, share_number: number, share_count: total, home_amount, home_currency } = entry;

  const move = cashMoveOf(entry);
  const transfer = () =>
    isSettlement(entry)
      ? t('settling.payment', { name: format.memberName(members.get(entry.settlement.to)) })
      : t('common.transfer');
  const usualKind = type === 'transfer' ? transfer() : format.categoryName(category);
  const kind = move && !category ? t(`wallet.moves.${move}`) : usualKind;
  const { trip_segment: segment } = entry;
  const booking = segment === 'flight' || segment === 'lodging';
  const inCash = segment === 'on_trip' && !card && !move && type !== 'transfer' && !entry.repaid_by;
  const paidWith = inCash ? t('kit.noCard') : card?.name;
  const part = type === 'expense' && !move && segment && (booking || !category) && t(`entry.segments.${segment}`);
  const segmentDisc = segment ? ({ icon: SEGMENT_GLYPHS[segment], color: 'gray' } as const) : undefined;
  const clock = timeOf(entry, wallTimeAt);
  const time = clock ? [format.time(clock)] : [];
  const when = detail !== undefined ? [detail] : dated ? [format.relativeDate(entry.occurred_on), ...time] : time;
  const refunded = refundedPart(entry, useRefundsOf(entry.id) ?? []);
  const refundKind = () =>
    entry.repaid_by ? t('settling.friends.repaidBy', { name: entry.repaid_by }) : t('common.refund');
  const refundMark = isRefund(entry)
    ? refundKind()
    : refunded > 0n && t('entry.refund.refunded', { amount: format.money(refunded, entry.currency) });
  const months = total && whole ? t('entry.installments.months', { count: total }) : null;
  const upcoming = isUpcoming(entry, useToday()) && t('common.upcoming');
  const unsent = useIsUnsent(entry.id);
  const unsentLabel = useUnsentLabel();
  const approximate = isApproximate(entry);
  const signed = type === 'income';
  const direction = cashDirection(entry);
  const amount = direction === -1n ? `-${entry.amount}` : entry.amount;
  const signedAmount = signed || direction === 1n;
  const converted =
    entry.currency === home_currency ? null : home_amount && format.money(home_amount, home_currency, { signed });
  const pending = home_amount === null && t('common.rateNeeded');
  const spoken = [
    entry.merchant,
    entry.note || part,
    kind,
    refundMark,
    format.money(amount, entry.currency, { signed: signedAmount }),
    subAmount ?? (pending || converted),
    approximate && t('common.approximate'),
    format.memberName(member),
    paidWith,
    detail === undefined && !dated && format.relativeDate(entry.occurred_on),
    ...when,
    months ?? (number && total && t('entry.installments.share', { number, total })),
    entry.recurring_id && t('entry.recurring'),
    upcoming,
    unsent && unsentLabel,
  ];
  const title = entry.merchant || entry.note || part || kind;
  const lead = when.length > 0 ? when : [format.memberName(member)];
  const marks = [total && (months ?? `${number}/${total}`), refundMark !== title && refundMark];
  return {
    member,
    unsent,
    figure: { amount, signed: signedAmount },
    disc: type === 'transfer' ? TRANSFER_DISC : (category ?? (move ? CASH_DISC : segmentDisc)),
    title,
    card: paidWith,
    facts: [...lead, ...marks.filter(Boolean).map((mark) => `· ${mark}`)],
    upcoming: detail === undefined && upcoming,
    under: subAmount ?? (pending || (converted && approximate ? `≈ ${converted}` : converted)),
    label: spoken.filter(Boolean).join(', '),
  };
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { entry, onPress, onLongPress, selected, trailing, below, testID = 'entry-row' } = props;
  const navigation = useContext(NavigationContext);
  const { member, unsent, figure, disc, title, card, facts, upcoming, under, label } = useRowText(props);
  const row = (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      aria-label={label}
      testID={testID}
      disabled={onPress === null}
      onPress={() => (onPress ? onPress(entry) : navigation?.navigate('Entry', { id: entry.id }))}
      onLongPress={onLongPress && (() => onLongPress(entry))}
      className="min-h-[60px] shrink grow flex-row items-center gap-3 px-3.5 py-2"
    >
      {selected !== undefined && (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={selected ? 'accentText' : 'muted'}
        />
      )}
      <CategoryDisc category={disc} />
      <View className="flex-1 gap-0.5">
        <Text bold numberOfLines={entry.merchant || entry.note ? 1 : 2}>
          {title}
          {entry.merchant && entry.note ? (
            <Text size="support" tone="muted">
              {`  ${entry.note}`}
            </Text>
          ) : null}
        </Text>
        <View className="flex-row gap-1.5">
          <Avatar member={member} size={18} />
          <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-1">
            {facts.map((fact, place) => (
              <Text key={place} size="caption" tone="muted" numberOfLines={2} className="max-w-full">
                {fact}
              </Text>
            ))}
            {entry.recurring_id !== null && <Icon name="repeat" size={14} tone="muted" />}
            {upcoming && (
              <Text bold size="caption" tone="accentText">
                {upcoming}
              </Text>
            )}
            {card !== undefined && (
              <Text size="caption" tone="muted" numberOfLines={1} testID="row-card" className="min-w-0 grow basis-12">
                {`· ${card}`}
              </Text>
            )}
          </View>
        </View>
        {unsent && <UnsentMark rowId={entry.id} />}
      </View>
      <View className="items-end gap-0.5">
        <Money share={0.35} {...figure} currency={entry.currency} tone={TONES[entry.type]} />
        {under ? (
          <Figure bold={false} size="caption" share={0.45} tone={entry.home_amount === null ? 'nearText' : 'muted'}>
            {under}
          </Figure>
        ) : null}
      </View>
    </Touchable>
  );
  if (!trailing && !below) return row;
  return (
    <View>
      <View className="flex-row items-center">
        {row}
        {trailing}
      </View>
      {below}
    </View>
  );
});

import { checks, friendNames, friendParts, MOST_FRIENDS } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMembers } from '@/hooks';
import { useOwingEntries } from '@/hooks/settling';
import { useFormat } from '@/i18n';
import { Money } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { Button, IconButton } from '@/components/controls/Button';
import { Pill } from '@/components/controls/Pill';
import { AmountField } from '@/components/forms/AmountField';
import { closeUnlessEdited } from '@/components/forms/discard';
import { ErrorText } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { type FriendsDraft, friendsDraftOf, hasFriend, readFriends, withFriend } from './friends-draft';
import type { EntryDraft } from './use-entry-draft';

const SUGGESTED_NAMES = 6;

interface SplitChoicesProps {
  held: FriendsDraft;
  onEven: (ours: number) => void;
  onAmounts: () => void;
}

/** Even parts with one, some or none of the household, or amounts of one's own. */
function SplitChoices({ held, onEven, onAmounts }: SplitChoicesProps) {
  const { t } = useTranslation();
  const counts = new Set([...useMembers().map((_, index) => index + 1), held.ours, 0]);
  const choice = (label: string, selected: boolean, onPress: () => void, testID: string) => (
    <Pill key={testID} role="radio" aria-checked={selected} {...{ label, selected, onPress, testID }} />
  );
  const evenLabel = (ours: number) =>
    ours === 0 ? t('settling.friends.allTheirs') : t('settling.friends.ways', { people: held.friends.length + ours });
  return (
    <View role="radiogroup" aria-label={t('settling.friends.split')} className="flex-row flex-wrap gap-x-1.5">
      {[...counts].map((ours) =>
        choice(evenLabel(ours), held.even && held.ours === ours, () => onEven(ours), `friends-even-${ours}`),
      )}
      {choice(t('settling.friends.amounts'), !held.even, onAmounts, 'friends-amounts')}
    </View>
  );
}

export function FriendsSheet({ draft: { entry, choose }, onClose }: { draft: EntryDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened] = useState(friendsDraftOf(entry.owed));
  const [held, setHeld] = useState(opened);
  const [typedName, setTypedName] = useState('');
  const [tried, setTried] = useState(false);
  const known = friendNames(useOwingEntries()?.flatMap(({ owed }) => owed?.friends ?? []) ?? []);
  const name = typedName.trim();
  const nameError = name === '' ? null : checks.name(name, {});
  const { owed, errors, tooMuch } = readFriends(held, entry);
  const parts = owed && held.even ? friendParts(owed, entry) : [];
  const { currency } = entry;

  function addTyped(): FriendsDraft {
    const next = withFriend(held, name);
    setHeld(next);
    setTypedName('');
    return next;
  }

  function finish() {
    if (nameError) return;
    const read = readFriends(addTyped(), entry);
    setTried(true);
    if (read.tooMuch || read.errors.some(Boolean)) return;
    choose({ owed: read.owed });
    onClose();
  }

  const setFriends = (friends: FriendsDraft['friends']) => setHeld({ ...held, friends });
  function typeAmounts() {
    const evenPart = (index: number) => (parts[index]?.amount ? format.amount(parts[index].amount, currency) : '');
    const friends = held.friends.map((friend, index) => ({ ...friend, typed: evenPart(index) || friend.typed }));
    setHeld({ ...held, even: false, friends });
  }

  const friendRow = (friend: FriendsDraft['friends'][number], index: number) => (
    <View key={friend.name} testID="friend-row" className="flex-row items-center gap-2">
      <Text bold numberOfLines={2} className="flex-1">
        {friend.name}
      </Text>
      {held.even ? (
        <Money amount={parts[index]?.amount ?? 0n} currency={currency} />
      ) : (
        <View className="w-40">
          <AmountField
            hideLabel
            selectTextOnFocus
            label={friend.name}
            currency={currency}
            testID="friend-amount"
            value={friend.typed}
            error={tried && errors[index] ? format.error(errors[index]) : undefined}
            onChangeText={(typed) => setFriends(held.friends.map((one) => (one === friend ? { ...one, typed } : one)))}
          />
        </View>
      )}
      <IconButton
        icon="close-circle-outline"
        tone="muted"
        label={t('settling.friends.remove', { name: friend.name })}
        testID="friend-remove"
        className="-mr-3"
        onPress={() => setFriends(held.friends.filter((one) => one !== friend))}
      />
    </View>
  );

  const suggested = known.filter((one) => !hasFriend(held, one)).slice(0, SUGGESTED_NAMES);
  const add = () => void (nameError === null && addTyped());
  return (
    <Sheet
      title={t('settling.friends.paidFor')}
      onClose={closeUnlessEdited(held !== opened || name !== '', onClose)}
      footer={<Button label={t('common.done')} testID="friends-done" onPress={finish} />}
    >
      <Text size="support" tone="muted">
        {t('settling.friends.about')}
      </Text>
      {held.friends.length < MOST_FRIENDS && (
        <View>
          <TextField
            hideLabel
            autoFocus={opened.friends.length === 0 && known.length === 0}
            autoCorrect={false}
            submitBehavior="submit"
            label={t('settling.friends.name')}
            placeholder={t('settling.friends.name')}
            testID="friend-name"
            value={typedName}
            error={nameError ? format.error(nameError) : undefined}
            trailing={
              <IconButton
                icon="add"
                tone="accentText"
                label={t('common.add')}
                testID="friend-add"
                className="-mr-2"
                onPress={add}
              />
            }
            onChangeText={setTypedName}
            onSubmitEditing={add}
          />
          <View className="flex-row flex-wrap gap-x-1.5">
            {suggested.map((one) => (
              <Pill
                key={one}
                icon="add"
                label={one}
                testID="friend-known"
                onPress={() => setHeld(withFriend(held, one))}
              />
            ))}
          </View>
        </View>
      )}
      {held.friends.length > 0 && (
        <View className="gap-1">
          {held.friends.map(friendRow)}
          <SplitChoices held={held} onEven={(ours) => setHeld({ ...held, even: true, ours })} onAmounts={typeAmounts} />
          <ErrorText>
            {tooMuch ? t('settling.friends.tooMuch', { amount: format.money(entry.amount, currency) }) : undefined}
          </ErrorText>
        </View>
      )}
    </Sheet>
  );
}

import type { Transaction } from '@family-ledger/core';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { FLOATING_CLEARANCE } from '@/components/controls/Button';
import { List } from '@/components/layout/List';
import { type DayItem, dayItems } from './day-items';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  /** Newest first, and undefined while they are read. */
  entries: readonly Transaction[] | undefined;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** Keep it stable, or every row in view redraws with its screen. */
  renderRow?: (entry: Transaction) => ReactNode;
  /** The list goes back to its top when this changes. */
  resetKey?: string;
  /** When this changes, and `resetKey` does not, the list scrolls far enough past its header to show what follows. */
  revealKey?: string;
  testID?: string;
}

const CONTENT = { paddingHorizontal: 16, paddingBottom: FLOATING_CLEARANCE };
/** Half of FlashList's default: rows beyond the screen's edge slow every opening and month switch. */
const DRAW_DISTANCE = 125;
const REVEALED_HEIGHT = 190;
const keyOf = (item: DayItem) => item.key;
const kindOf = (item: DayItem) => item.kind;
const plainRow = (entry: Transaction) => <EntryRow entry={entry} />;

function reveal(list: FlashListRef<DayItem>): void {
  const offset = list.getFirstItemOffset() + REVEALED_HEIGHT - list.getWindowSize().height;
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: false });
}

/** A day's rows share one card, under the date and the day's total. */
export function EntryList(props: EntryListProps) {
  const { entries, header, footer, empty, renderRow = plainRow, resetKey, revealKey, testID } = props;
  const list = useRef<FlashListRef<DayItem>>(null);
  const items = useMemo(() => dayItems(entries ?? []), [entries]);
  // At the top a new entry should come into view. Further down, what is being read should stay where it is.
  const [atTop, setAtTop] = useState(true);
  const holdPosition = useMemo(() => ({ disabled: atTop }), [atTop]);
  const shownKeys = useRef({ resetKey, revealKey });
  useLayoutEffect(() => {
    // Effects also run when a resting screen comes back, and then the position must hold.
    const before = shownKeys.current;
    shownKeys.current = { resetKey, revealKey };
    if (before.resetKey !== resetKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    else if (revealKey && before.revealKey !== revealKey && list.current) reveal(list.current);
  }, [resetKey, revealKey]);

  const renderItem = useCallback<ListRenderItem<DayItem>>(
    ({ item }) => {
      if (item.kind === 'day') return <DayHeading day={item.day} entries={item.entries} />;
      // FlashList places a row to within a pixel, so each reaches under the one above to leave no seam.
      const top = item.first ? 'mt-0 rounded-t-card border-t pt-0' : '-mt-0.5 rounded-t-none border-t-0 pt-0.5';
      const bottom = item.last ? 'rounded-b-card border-b' : 'rounded-b-none border-b-0';
      return (
        <View className={`border-x border-line bg-card ${top} ${bottom}`}>
          {!item.first && <View className="mx-3.5 h-px bg-line" />}
          {renderRow(item.entry)}
        </View>
      );
    },
    [renderRow],
  );

  return (
    <List
      ref={list}
      testID={testID}
      data={items}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={entries && empty}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={holdPosition}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      keyboardShouldPersistTaps="handled"
    />
  );
}

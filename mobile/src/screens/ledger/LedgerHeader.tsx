import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, Icon, IconButton, MonthSwitcher, TextField } from '@/components';
import { inMonth, without } from './ledger-filter';
import type { LedgerListing } from './use-ledger-listing';

/** The month switcher, or in its place the search field. */
export function LedgerHeader({ view, onSelect }: { view: LedgerListing; onSelect: () => void }) {
  const { t } = useTranslation();
  const isPushed = useRoute().name === 'Entries';
  const { filter, setFilter, text, setText, entries, startDay } = view;
  const select = entries !== undefined && entries.length > 0 && (
    <IconButton
      icon="checkmark-circle-outline"
      label={t('ledger.select.start')}
      testID="ledger-select"
      className="-mr-2"
      onPress={onSelect}
    />
  );
  if (filter.text !== undefined) {
    const field = (
      <View className="-mt-1 flex-1">
        <TextField
          autoFocus={text === ''}
          hideLabel
          label={t('common.search')}
          placeholder={t('ledger.searchPlaceholder')}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={100}
          leading={<Icon name="search" size={18} tone="muted" />}
          testID="ledger-search-text"
          value={text}
          onChangeText={setText}
        />
      </View>
    );
    const close = () => setFilter(without(filter, ['text']));
    return (
      <Header
        left={field}
        right={
          <>
            {select}
            <IconButton
              icon="close"
              label={t('ledger.closeSearch')}
              testID="ledger-search-close"
              className="-mr-2"
              onPress={close}
            />
          </>
        }
      />
    );
  }
  return (
    <Header
      back={isPushed}
      title={filter.month ? undefined : t('kit.tabs.Ledger')}
      left={
        filter.month && (
          <MonthSwitcher
            month={filter.month}
            startDay={startDay}
            onChange={(month) => setFilter(inMonth(filter, month))}
          />
        )
      }
      right={
        <>
          {/* Its place is kept in an empty month, so that the arrows do not move. */}
          {select || <View className="w-9" />}
          <IconButton
            icon="search"
            label={t('common.search')}
            testID="ledger-search"
            className="-mr-2"
            onPress={() => setFilter({ ...filter, text: '' })}
          />
        </>
      }
    />
  );
}

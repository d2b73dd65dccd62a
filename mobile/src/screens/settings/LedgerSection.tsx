import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle, SettingsRow } from '@/components';
import { useAllMembers, useHousehold, useMe, useUpdateHousehold } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { BackupRow } from './BackupRow';
import { ExportRow } from './ExportRow';
import { HomeCurrencyRow } from './HomeCurrencyRow';
import { NameRow } from './NameRow';
import { SettlingRow } from './SettlingRow';
import { StartDayRow } from './StartDayRow';

const LINKS = [
  { route: 'Cards', name: 'cards', icon: 'card-outline' },
  { route: 'Rules', name: 'recurring', icon: 'repeat' },
  { route: 'Categories', name: 'categories', icon: 'pricetags-outline' },
] as const;

export function LedgerSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const household = useHousehold();
  const update = useUpdateHousehold();
  const hasInbox = useServerSupports('kept_message');
  const hasImports = useServerSupports('imports');
  const hasStartDay = useServerSupports('month_start_day');
  const hasPartner = useAllMembers().length > 1;
  const maySettle = useServerSupports('settling_up') && hasPartner;
  const owning = useMe().role === 'owner';
  const backsUp = useServerSupports('upkeep');
  return (
    <>
      <SectionTitle title={t('settings.sections.ledger')} />
      <RowGroup>
        {LINKS.map(({ route, name, icon }) => (
          <SettingsRow
            key={route}
            icon={icon}
            label={t(`settings.links.${name}`)}
            testID={`settings-${name}`}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        {hasInbox && (
          <SettingsRow
            icon="chatbox-ellipses-outline"
            label={t('messages.inbox.title')}
            testID="settings-inbox"
            onPress={() => navigation.navigate('Inbox')}
          />
        )}
        {hasStartDay && <StartDayRow editable={owning} />}
        {maySettle && <SettlingRow />}
        <HomeCurrencyRow editable={owning} />
        <SettingsRow
          icon="swap-horizontal"
          label={t('rates.title')}
          testID="settings-rates"
          onPress={() => navigation.navigate('Rates')}
        />
        <NameRow
          icon="home-outline"
          label={t('settings.householdName')}
          name={household.name}
          editable={owning}
          testID="settings-household-name"
          rename={(name) => update.mutateAsync({ name })}
        />
        {hasImports && (
          <SettingsRow
            icon="document-text-outline"
            label={t('imports.title')}
            testID="settings-import"
            onPress={() => navigation.navigate('Import')}
          />
        )}
        <ExportRow kind="xlsx" />
        <ExportRow kind="csv" />
        {owning && backsUp && <BackupRow />}
        <SettingsRow
          icon="trash-bin-outline"
          label={t('deleted.title')}
          testID="settings-deleted"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
    </>
  );
}

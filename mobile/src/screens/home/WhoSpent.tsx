import { emptyTotal, ranked } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components';
import { Breakdown } from '@/features/charts';
import { useMembers, useMembersById } from '@/hooks';
import { useFormat } from '@/i18n';
import { Section } from './Section';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

/** Every member, and each former member who spent in the month. */
export function WhoSpent({ overview: { month, home, summary } }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useLinks();
  const byId = useMembersById();
  const totals = new Map([...useMembers().map(({ id }) => [id, emptyTotal()] as const), ...summary.byMember]);
  const rows = ranked(totals).map(([id, total]) => ({
    key: id,
    label: format.memberName(byId.get(id)),
    leading: <Avatar member={byId.get(id)} size={36} />,
    color: byId.get(id)?.color,
    total,
    testID: `home-member-${id}`,
    onPress: () => open.ledger({ month, type: 'expense', member_id: id }),
  }));
  return (
    <Section title={t('home.whoSpent')} testID="home-who" onPress={() => open.ledger({ month, type: 'expense' })}>
      <Breakdown rows={rows} currency={home} />
    </Section>
  );
}

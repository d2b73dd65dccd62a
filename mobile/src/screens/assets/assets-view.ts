import {
  addMonths,
  ASSET_KINDS,
  type AssetAccount,
  type AssetKind,
  type AssetSnapshot,
  historiesOf,
  kindWith,
  type Month,
  monthsBetween,
} from '@family-ledger/core';

import { monthParam } from '@/navigation/params';

export interface AssetsView {
  /** The kinds that an account has, or once had. */
  kinds: AssetKind[];
  kind: AssetKind | undefined;
  month: Month;
  /** The chart's last month: this one, or as many whole years before it as brings `month` into view. */
  last: Month;
}

/** What a link asks the tab to show. A kind with no account, and a month that is not past, are passed over. */
export function viewFor(
  link: { kind?: string; month?: string },
  { accounts, snapshots }: { accounts: readonly AssetAccount[]; snapshots: readonly AssetSnapshot[] },
  thisMonth: Month,
): AssetsView {
  const histories = historiesOf(snapshots);
  const everHeld = accounts.flatMap((account) => {
    const history = histories.get(account.id) ?? [];
    const latest = kindWith(account, history[0] ?? null);
    const other = history.find((snapshot) => kindWith(account, snapshot) !== latest);
    return other ? [latest, kindWith(account, other)] : [latest];
  });
  const kinds = ASSET_KINDS.filter((kind) => everHeld.includes(kind));
  const linked = monthParam(link.month) ?? thisMonth;
  const month = linked < thisMonth ? linked : thisMonth;
  return {
    kinds,
    kind: kinds.length > 1 ? kinds.find((kind) => kind === link.kind) : undefined,
    month,
    last: addMonths(thisMonth, -12 * Math.floor(monthsBetween(month, thisMonth) / 12)),
  };
}

import {
  addMonths,
  ASSET_KINDS,
  type AssetAccount,
  type AssetKind,
  type Month,
  monthsBetween,
} from '@family-ledger/core';

import { monthParam } from '@/navigation/params';

export interface AssetsView {
  /** The kinds that have an account. */
  kinds: AssetKind[];
  kind: AssetKind | undefined;
  month: Month;
  /** The chart's last month: this one, or as many whole years before it as brings `month` into view. */
  last: Month;
}

/** What a link asks the tab to show. A kind with no account, and a month that is not past, are passed over. */
export function viewFor(
  link: { kind?: string; month?: string },
  accounts: readonly AssetAccount[],
  thisMonth: Month,
): AssetsView {
  const kinds = ASSET_KINDS.filter((kind) => accounts.some((account) => account.kind === kind));
  const linked = monthParam(link.month) ?? thisMonth;
  const month = linked < thisMonth ? linked : thisMonth;
  return {
    kinds,
    kind: kinds.length > 1 ? kinds.find((kind) => kind === link.kind) : undefined,
    month,
    last: addMonths(thisMonth, -12 * Math.floor(monthsBetween(month, thisMonth) / 12)),
  };
}

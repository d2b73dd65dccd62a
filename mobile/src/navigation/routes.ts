import type { AssetKind, Day, EntryFilter, EntryKind, Month, TripSegment } from '@family-ledger/core';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Ledger: (EntryFilter & { view?: 'calendar' }) | undefined;
  Budgets: { month?: Month } | undefined;
  Assets: { kind?: AssetKind; month?: Month } | undefined;
  Settings: undefined;
};

/** What a trip shows under its totals: one segment's entries, or the overview, which is a closed trip's recap. */
export type TripView = TripSegment | 'overview';

export type TravelRoutes = {
  Trips: undefined;
  Trip: { id: string; segment?: TripView };
  TripForm: { id?: string } | undefined;
  /** `forgotten` is for what was spent during a trip that has closed since. */
  QuickAdd: { tripId: string; segment?: TripSegment; forgotten?: boolean };
  Wallet: { tripId: string };
  CompareTrips: undefined;
  AttachEntries: { tripId: string; segment?: TripSegment };
};

/** A report's period: a month, a year, two dates, or all time. With none it is this month. */
export interface PeriodParams {
  month?: Month;
  year?: number;
  from?: Day;
  to?: Day;
  all?: boolean;
}

export interface ReportParams extends PeriodParams {
  member_id?: string;
  category_id?: string;
}

export type RootRoutes = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Travel: NavigatorScreenParams<TravelRoutes> | undefined;
  Entry:
    | {
        id?: string;
        type?: EntryKind;
        day?: Day;
        tripId?: string;
        segment?: TripSegment;
        refundOf?: string;
        /** An entry to start from. */
        copyOf?: string;
        /** A kept card message to finish. */
        messageId?: string;
        futureShares?: 'drop';
      }
    | undefined;
  /** The Ledger over the screen whose figure opened it, so that Back returns there. */
  Entries: EntryFilter | undefined;
  Reports: ReportParams | undefined;
  CategoryReport: ReportParams | undefined;
  PeriodReview: PeriodParams | undefined;
  Paste: undefined;
  Review: undefined;
  Inbox: undefined;
  Categories: undefined;
  Cards: { month?: Month } | undefined;
  Card: { id: string; cycle?: Month };
  CardForm: { id?: string } | undefined;
  Rates: undefined;
  Rules: undefined;
  RuleForm: { id?: string } | undefined;
  Account: { id: string };
  Balances: undefined;
  AccountForm: { id?: string; kind?: AssetKind } | undefined;
  Import: { tripId?: string } | undefined;
  Pin: { turnOff?: boolean } | undefined;
  SettleUp: { month?: Month; tripId?: string } | undefined;
  SettlingSettings: undefined;
  Owed: { tripId?: string } | undefined;
  RecentlyDeleted: undefined;
  UnsentChanges: undefined;
  Clashes: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from './routes';

const FILTER_PARSERS = { billing_day: Number, pending: (value: string) => value === 'true' };

/** Sign in and Onboarding answer every address, so a link survives them. No path may be one of the API's. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['familyledger://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Ledger: { path: 'ledger', parse: FILTER_PARSERS },
          Budgets: 'budgets',
          Assets: 'assets',
          Settings: 'settings',
        },
      },
      Travel: {
        path: 'travel',
        initialRouteName: 'Trips',
        screens: {
          Trips: '',
          TripForm: 'form/:id?',
          Trip: 'trip/:id',
          QuickAdd: 'trip/:tripId/add',
          Wallet: 'trip/:tripId/cash',
          CompareTrips: 'compare',
          AttachEntries: 'trip/:tripId/attach',
        },
      },
      Entry: 'entry/:id?',
      Entries: { path: 'entries', parse: FILTER_PARSERS },
      Reports: 'reports',
      CategoryReport: 'reports/category',
      PeriodReview: 'reports/review',
      Paste: 'paste',
      Review: 'review',
      Inbox: 'settings/card-messages',
      Categories: 'categories',
      Cards: 'cards',
      Card: 'cards/:id',
      CardForm: 'card-form/:id?',
      Rates: 'settings/rates',
      Rules: 'recurring',
      RuleForm: 'recurring-form/:id?',
      Account: 'accounts/:id',
      Balances: 'balances',
      AccountForm: 'account-form/:id?',
      Import: 'import',
      Pin: 'settings/pin',
      SettleUp: 'settle-up',
      SettlingSettings: 'settings/settle-up',
      Owed: 'owed',
      RecentlyDeleted: 'deleted',
      UnsentChanges: 'unsent',
      Clashes: 'replaced',
    },
  },
};

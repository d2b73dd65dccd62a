// The web build keeps these screens, and all that only they import, in one file outside the first load. It is one file
// because Expo moves whatever two such files share back into the first load.
export { AccountFormScreen, AccountScreen, AssetsScreen, BalancesScreen } from '@/screens/assets';
export { BudgetsScreen, CategoriesScreen } from '@/screens/budgets';
export { CardFormScreen, CardScreen, CardsScreen } from '@/screens/cards';
export { ClashesScreen } from '@/screens/clashes';
export { EntryScreen } from '@/screens/entry';
export { ImportScreen } from '@/screens/import';
export { CalendarList } from '@/screens/ledger/calendar/CalendarList';
export { InboxScreen, PasteScreen, ReviewScreen } from '@/screens/messages';
export { RatesScreen } from '@/screens/rates';
export { RecentlyDeletedScreen } from '@/screens/recently-deleted';
export { RuleFormScreen, RulesScreen } from '@/screens/recurring';
export { CategoryReportScreen, PeriodReviewScreen, ReportsScreen } from '@/screens/reports';
export { SettingsScreen } from '@/screens/settings';
export { OwedScreen, SettleUpScreen, SettlingSettingsScreen } from '@/screens/settling';
export { CompareScreen } from '@/screens/travel/compare/CompareScreen';
export { WalletScreen } from '@/screens/travel/wallet/WalletScreen';
export { TravelWorkspace } from '@/screens/travel';

export { AccountFormScreen } from './AccountFormScreen';
export { AccountScreen } from './AccountScreen';
export { AssetsScreen } from './AssetsScreen';
export { BalancesScreen } from './balances/BalancesScreen';

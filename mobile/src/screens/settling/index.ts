export { OwedScreen } from './OwedScreen';
export { SettleUpScreen } from './SettleUpScreen';
export { SettlingSettingsScreen } from './SettlingSettingsScreen';

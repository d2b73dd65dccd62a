export { SettingsScreen } from './SettingsScreen';
export { DevicesScreen } from './sharing';

export { DevicesScreen } from './DevicesScreen';
export { InviteSheet } from './InviteSheet';

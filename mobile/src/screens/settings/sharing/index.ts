export { DevicesSheet } from './DevicesSheet';
export { InviteSheet } from './InviteSheet';

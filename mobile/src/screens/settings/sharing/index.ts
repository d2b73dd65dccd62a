export { DevicesSheet, InviteSheet } from './sheets';

export { LinkGate } from './LinkGate';
export { SignInScreen } from './SignInScreen';
export { SpareInvitation } from './SpareInvitation';

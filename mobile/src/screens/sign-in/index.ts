export { SignInLinkGate } from './SignInLinkGate';
export { SignInScreen } from './SignInScreen';

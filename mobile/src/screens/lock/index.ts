export { LockGate } from './LockGate';
export { PinScreen } from './PinScreen';

export { LedgerGate } from './LedgerGate';
export { RefusalToast } from './RefusalToast';
export { UnsentChangesScreen } from './UnsentChangesScreen';

export { LedgerGate } from './LedgerGate';
export { UnsentChangesScreen } from './UnsentChangesScreen';

export { NeedsRateMark } from './NeedsRateMark';
export { SyncMark } from './SyncMark';
export { UnsentMark } from './UnsentMark';

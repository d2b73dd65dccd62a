export { ApproximateMark } from './ApproximateMark';
export { NeedsRateMark } from './NeedsRateMark';
export { SyncMark, TROUBLE_TEXT } from './SyncMark';
export { UnsentMark } from './UnsentMark';

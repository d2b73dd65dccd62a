export { InboxScreen } from './InboxScreen';
export { PasteScreen } from './PasteScreen';
export { ReviewScreen } from './ReviewScreen';

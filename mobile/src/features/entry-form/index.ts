export { EntryComposer } from './EntryComposer';
export { RefundToggle } from './RefundToggle';
export { useRoominess } from './use-roominess';
export { type DraftStart, type EntryDraft, useEntryDraft } from './use-entry-draft';
export { PaidBy } from './PaidBy';

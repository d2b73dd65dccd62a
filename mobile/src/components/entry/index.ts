export { EntryComposer } from './EntryComposer';
export { EntryList } from './EntryList';
export { EntryRow } from './EntryRow';
export { RateUpdateOffer } from './RateUpdateOffer';
export { useRoominess } from './use-roominess';
export { type DraftStart, type EntryDraft, useEntryDraft } from './use-entry-draft';

export { EntryList } from './EntryList';
export { EntryRow } from './EntryRow';
export { RateUpdateOffer } from './RateUpdateOffer';

export { CycleNote } from './CycleNote';
export { DayHeading } from './DayHeading';
export { EntryList } from './EntryList';
export { EntryRow } from './EntryRow';
export { useShowsEntries, useWhereListed } from './shown-entries';
export { RateUpdateOffer } from './RateUpdateOffer';

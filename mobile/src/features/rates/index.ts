export { OldRatePrompt } from './OldRatePrompt';
export { useRateSource } from './rate-source';
export { TypedRateSheet } from './TypedRateSheet';

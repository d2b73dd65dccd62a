// An entry point of its own, so that the app loads the readers only with the screens that use them.
export type { CardMessage, MessageKind } from './card-message';
export { isSameCard } from './cards';
export * from './message-entry';
export * from './plan-messages';
export * from './read-messages';

export { changeTone, useWorthChange } from './change';
export { KindTile } from './KindTile';
export { WorthSplit } from './WorthSplit';

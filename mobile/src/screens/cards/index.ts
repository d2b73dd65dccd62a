export { CardFormScreen } from './CardFormScreen';
export { CardScreen } from './CardScreen';
export { CardsScreen } from './CardsScreen';

export { RatesScreen } from './RatesScreen';

export { ClashesScreen } from './ClashesScreen';

export { WorkBar } from './WorkBar';

export { TravelWorkspace } from './TravelWorkspace';

export { useTravelToReopen } from '../../hooks/travel-place';
export { TravelWorkspace } from './TravelWorkspace';

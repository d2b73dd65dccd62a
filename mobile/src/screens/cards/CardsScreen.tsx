import { Screen } from '../../components';

export const CardsScreen = () => <Screen>{null}</Screen>;

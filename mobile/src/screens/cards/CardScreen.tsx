import { Screen } from '../../components';

export const CardScreen = () => <Screen>{null}</Screen>;

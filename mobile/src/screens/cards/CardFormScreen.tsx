import { Screen } from '../../components';

export const CardFormScreen = () => <Screen>{null}</Screen>;

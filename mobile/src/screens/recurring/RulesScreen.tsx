import { Screen } from '../../components';

export const RulesScreen = () => <Screen>{null}</Screen>;

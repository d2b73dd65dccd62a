import { Screen } from '../../components';

export const RuleFormScreen = () => <Screen>{null}</Screen>;

import { Screen } from '../../components';

export const BudgetsScreen = () => <Screen>{null}</Screen>;

import { Screen } from '../../components';

export const CategoriesScreen = () => <Screen>{null}</Screen>;

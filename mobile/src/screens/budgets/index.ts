export { BudgetsScreen } from './BudgetsScreen';
export { CategoriesScreen } from './CategoriesScreen';

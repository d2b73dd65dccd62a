export { OwingCard } from './OwingCard';
export { useDebtText } from './use-debt-text';

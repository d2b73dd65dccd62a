export { BilledSheet } from './BilledSheet';
export { useStatementChecks } from './checks';
export { differenceText } from './difference-text';
export { StatementRow } from './StatementRow';
export { useMatchOffer } from './use-match-offer';

export { CategoryReportScreen } from './CategoryReportScreen';
export { ReportsScreen } from './ReportsScreen';
export { PeriodReviewScreen } from './review/PeriodReviewScreen';

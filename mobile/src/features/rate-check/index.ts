export { useRateQuestion } from './use-rate-question';

export { useRunningRuleNames } from './use-running-rules';

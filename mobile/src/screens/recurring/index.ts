export { RuleFormScreen } from './RuleFormScreen';
export { RulesScreen } from './RulesScreen';

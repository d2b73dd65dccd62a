export { GoalBar, useGoalWords } from './goal';

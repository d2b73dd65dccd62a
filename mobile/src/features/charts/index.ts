export { Breakdown, type BreakdownRow } from './Breakdown';
export { DayChart } from './DayChart';
export { MonthLine, Sparkline } from './MonthLine';
export { SplitBar } from './SplitBar';
export { useSpokenTotal } from './spoken';

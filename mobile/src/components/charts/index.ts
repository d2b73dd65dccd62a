export { Breakdown, type BreakdownRow } from './Breakdown';
export { CycleBar } from './CycleBar';
export { DayChart } from './DayChart';
export { MonthLine, Sparkline } from './MonthLine';
export { SplitBar } from './SplitBar';
export { useSpokenTotal } from './spoken';

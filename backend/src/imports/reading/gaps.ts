import type { Line } from './line';

/** None of these columns is there. For those that a source leaves empty in most rows. */
export const isAbsent = <Column extends string>(lines: Line<Column>[], ...columns: NoInfer<Column>[]): boolean =>
  !lines.some((line) => columns.some((column) => line.has(column)));

/** None of these columns is there with a value. For those that a source fills in. */
export const isBlank = <Column extends string>(lines: Line<Column>[], ...columns: NoInfer<Column>[]): boolean =>
  !lines.some((line) => columns.some((column) => line.cell(column) !== ''));

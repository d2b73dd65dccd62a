import type { DecimalMark, LeftOutReason } from '@family-ledger/core';
import { readAmount } from '../cells/amounts';
import { fold, plainText } from '../cells/words';
import type { Cell, SheetRow } from '../file/sheet';
import type { Table } from './table';

/** Thrown for a row that should have been an entry. It is no Error, whose stack would be costly over many rows. */
export class UnreadableCell {
  constructor(
    readonly reason: LeftOutReason,
    readonly text: string,
  ) {}
}

/** One row of a table, with its cells by what they mean. A column that the table lacks reads as empty. */
export class Line<Column extends string = string> {
  /** The currency sign last seen beside an amount of this row. */
  unit = '';
  /** Set once the file's amounts have been surveyed. */
  decimalMark: DecimalMark | null = null;

  constructor(
    readonly table: Table,
    readonly row: SheetRow,
  ) {}

  has(column: Column): boolean {
    return this.table.columns.has(column);
  }

  heading(column: Column): string {
    return this.table.headings[this.table.columns.get(column) ?? -1] ?? '';
  }

  /** A lone dash is an empty cell. */
  cell(column: Column): Cell {
    const cell = this.row.cells[this.table.columns.get(column) ?? -1] ?? '';
    return cell === '-' ? '' : cell;
  }

  text(column: Column): string {
    return plainText(this.cell(column));
  }

  word(column: Column): string {
    return fold(this.cell(column));
  }

  /** A signed decimal, or null for an empty cell. */
  optionalAmount(column: Column): string | null {
    const cell = this.cell(column);
    if (cell === '') return null;
    const amount = readAmount(cell, this.decimalMark);
    if (!amount) throw this.unreadable('amount', column);
    this.unit = amount.unit || this.unit;
    return amount.value;
  }

  amount(column: Column): string {
    const amount = this.optionalAmount(column);
    if (amount === null) throw this.unreadable('amount', column);
    return amount;
  }

  unreadable(reason: LeftOutReason, column: Column): UnreadableCell {
    return new UnreadableCell(reason, this.text(column));
  }
}

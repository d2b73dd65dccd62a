import {
  addDays,
  type Entity,
  fieldErrors,
  firstDay,
  localDay,
  monthOf,
  newRow,
  PRICE_GROUP,
  UNEDITED_FIELDS,
  WRITABLE,
  type WritableEntity,
} from '@family-ledger/core';
import type { Tables } from '@/services/ledger/tables';
import type { Dice } from './dice';

/** Fields that a row's id derives from, or that only make sense beside others. `edits.ts` changes those that members do. */
const NOT_ALONE: Partial<Record<WritableEntity, readonly string[]>> = {
  transaction: [...PRICE_GROUP, 'trip_id', 'trip_segment', 'recurring_id', 'refund', 'refund_of', 'typed_by'],
  category: ['translation_key'],
  budget: ['category_id', 'month'],
  asset_snapshot: ['account_id', 'as_of', 'currency'],
};

/** Finds values by trying them against the entity's own checks, so a new field or entity joins the simulation by itself. */
export class FieldValues {
  constructor(
    private readonly dice: Dice,
    private readonly tables: Tables,
    /** Unlike any other text. */
    private readonly text: string,
  ) {}

  /** The row with another value in one field, if one can be found. */
  edited<Row extends object>(entity: WritableEntity, row: Row, unknownToPhone: (field: string) => boolean): Row {
    const fixed = ['deleted_at', ...UNEDITED_FIELDS, ...(NOT_ALONE[entity] ?? [])];
    const fields = Object.keys(newRow(entity, {})).filter((field) => !fixed.includes(field) && !unknownToPhone(field));
    return this.withAnother(entity, row, this.dice.pick(fields));
  }

  /** A new row, with a value in each field that needs one. Undefined if it needs a row that the ledger lacks. */
  made(entity: WritableEntity, given: object): object | undefined {
    const blank = newRow(entity, {});
    let row: object = { ...blank, ...Object.fromEntries(Object.entries(given).filter(([field]) => field in blank)) };
    for (const field of Object.keys(blank))
      if (field in this.errors(entity, row)) row = this.withAnother(entity, row, field);
    return Object.keys(this.errors(entity, row)).length === 0 ? row : undefined;
  }

  private errors(entity: WritableEntity, row: object) {
    return fieldErrors<object>(WRITABLE[entity].model, row);
  }

  private withAnother<Row extends object>(entity: WritableEntity, row: Row, field: string): Row {
    const failing = this.errors(entity, row);
    const fits = (candidate: Row) =>
      Object.keys(this.errors(entity, candidate)).every((other) => other !== field && other in failing);
    const candidates = this.candidates(entity, field).filter((value) => value !== row[field]);
    return candidates.map((value) => ({ ...row, [field]: value })).find(fits) ?? row;
  }

  private candidates(entity: WritableEntity, field: string): unknown[] {
    const { dice } = this;
    const cleared = dice.chance(15) ? [null] : [];
    const target: Entity | undefined = WRITABLE[entity].references[field];
    if (target) return [...cleared, dice.pick<{ id: string }>(this.tables[target]?.rows ?? [])?.id ?? null];
    const figure = String(100 + dice.below(500_000));
    const day = addDays(localDay(new Date()), -dice.below(70));
    return [
      ...cleared,
      this.text,
      figure,
      field.endsWith('month') ? firstDay(monthOf(day)) : day,
      true,
      false,
      1 + dice.below(31),
      1 + dice.below(3),
      dice.pick(['JPY', 'USD']),
      dice.pick(['expense', 'income']),
      dice.pick(['cash', 'savings']),
      dice.pick(['red', 'blue']),
      [dice.pick(['THB', 'MYR'])],
      { ours: dice.below(3), friends: [{ name: this.text, amount: dice.pick([null, figure]) }] },
      `1${dice.below(10)}:00`,
      { currency: 'JPY', from: '10000', to: figure },
    ];
  }
}

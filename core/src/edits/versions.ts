import { isTimestamp, type Timestamp } from '../calendar/timestamps';
import { isRecord, isUuid } from '../entities/checks';
import type { WritableEntity } from '../entities/entities';
import { groupsOf } from './field-groups';
import { valueOf } from './fields';

/** The edit that gave a field its value. */
export interface FieldVersion {
  change_id: string;
  by: string;
  at: Timestamp;
}

/** By each group's first field. A field that has none is as it was when the row was made. */
export type Versions = Partial<Record<string, FieldVersion>>;

/** The version that an edit was made on: the `change_id` of each of the row's `versions`. */
export type Base = Partial<Record<string, string>>;

export const isFieldVersion = (value: unknown): value is FieldVersion =>
  isRecord(value) && typeof value.change_id === 'string' && isUuid(value.by) && isTimestamp(value.at);

/** Only a row that has been edited has `versions`, so the entity classes do not declare it. */
export const versionsOf = (row: object): Versions => valueOf(row, 'versions') ?? {};

export function withVersions<Row extends object>(row: Row, versions: Versions): Row {
  const versioned = { ...row, versions };
  if (Object.keys(versions).length === 0) Reflect.deleteProperty(versioned, 'versions');
  return versioned;
}

export const baseOf = (row: object): Base =>
  Object.fromEntries(Object.entries(versionsOf(row)).map(([field, version]) => [field, version?.change_id]));

/** The versions that say that one edit set these fields. */
export const versionsFor = (entity: WritableEntity, fields: readonly string[], version: FieldVersion): Versions =>
  Object.fromEntries(groupsOf(entity, fields).map(([name]) => [name, version]));

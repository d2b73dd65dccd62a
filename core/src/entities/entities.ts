import { AssetAccount, AssetSnapshot } from './asset';
import { Card, Installment } from './card';
import { Budget, Category } from './category';
import { Clash } from './clash';
import type { Household, Member } from './household';
import { KeptMessage } from './kept-message';
import { RecurringRule } from './recurring-rule';
import { Transaction } from './transaction';
import { Trip } from './trip';
import { TypedRate } from './typed-rate';

export interface Rows {
  household: Household;
  member: Member;
  category: Category;
  budget: Budget;
  card: Card;
  trip: Trip;
  installment: Installment;
  recurring_rule: RecurringRule;
  asset_account: AssetAccount;
  asset_snapshot: AssetSnapshot;
  typed_rate: TypedRate;
  transaction: Transaction;
  kept_message: KeptMessage;
  clash: Clash;
}

export type Entity = keyof Rows;
export type WritableEntity = Exclude<Entity, 'household' | 'member'>;
export type EntityRow<E extends Entity = Entity> = { [K in E]: { entity: K; row: Rows[K] } }[E];

interface Definition<Row> {
  model: new () => Row;
  /** The fields that name another row of the same household. */
  references: Partial<Record<keyof Row, Entity>>;
  /** The field naming the member who, besides the household's owner, may edit the row. */
  keeper?: keyof Row;
}

/** What members write through `/changes`. An entity refers only to those above it. */
export const WRITABLE: { [E in WritableEntity]: Definition<Rows[E]> } = {
  category: { model: Category, references: {} },
  budget: { model: Budget, references: { category_id: 'category' } },
  card: { model: Card, references: { owner_id: 'member' }, keeper: 'owner_id' },
  trip: { model: Trip, references: {} },
  installment: { model: Installment, references: { card_id: 'card' } },
  recurring_rule: {
    model: RecurringRule,
    references: { member_id: 'member', category_id: 'category', card_id: 'card' },
    keeper: 'member_id',
  },
  asset_account: { model: AssetAccount, references: { owner_id: 'member' }, keeper: 'owner_id' },
  asset_snapshot: { model: AssetSnapshot, references: { account_id: 'asset_account' } },
  typed_rate: { model: TypedRate, references: {} },
  transaction: {
    model: Transaction,
    references: {
      member_id: 'member',
      category_id: 'category',
      card_id: 'card',
      trip_id: 'trip',
      installment_id: 'installment',
      recurring_id: 'recurring_rule',
    },
  },
  kept_message: { model: KeptMessage, references: { member_id: 'member' } },
  clash: { model: Clash, references: {}, keeper: 'member_id' },
};

/** Every entity, each after those that it refers to. */
export const ENTITIES = ['household', 'member', ...Object.keys(WRITABLE)] as readonly Entity[];

export const isEntity = (value: unknown): value is Entity => ENTITIES.includes(value as Entity);

export const isWritable = (entity: Entity): entity is WritableEntity => entity in WRITABLE;

export interface RowKey {
  entity: Entity;
  id: string;
}

/** Names a row among those of every entity. */
export const rowKey = (entity: Entity, id: string): string => `${entity}/${id}`;

export const keyOf = ({ entity, row }: EntityRow): string => rowKey(entity, row.id);

const fieldOf = (row: object, field: PropertyKey): unknown => Reflect.get(row, field);

export function referencesOf({ entity, row }: { entity: WritableEntity; row: object }): RowKey[] {
  return Object.entries<Entity>(WRITABLE[entity].references).flatMap(([field, target]) => {
    const id = fieldOf(row, field);
    return typeof id === 'string' ? [{ entity: target, id }] : [];
  });
}

export function mayEdit({ entity, row }: EntityRow<WritableEntity>, userId: string, household: Household): boolean {
  const { keeper } = WRITABLE[entity];
  return !keeper || fieldOf(row, keeper) === userId || household.owner_id === userId;
}

/** A row with the given fields, and the defaults for the rest. */
export const newRow = <E extends WritableEntity>(entity: E, fields: Partial<Rows[E]>): Rows[E] => ({
  ...new WRITABLE[entity].model(),
  ...fields,
});

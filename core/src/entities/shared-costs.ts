import { isDay, type Month } from '../calendar/days';
import { between, type Check, isRecord, isUuid, money, must, name, optional, shape, uuid } from './checks';

export const HEAVIEST_WEIGHT = 100;
export const MOST_FRIENDS = 20;
/** As many as a household has members at most, and as many again who have left. */
const MOST_WEIGHTS = 40;

/** Each member's weight, by id. An empty one splits equally. */
export type Ratio = Record<string, number>;

/** Makes a transfer a payment from its member to another. On a trip it settles the trip, and otherwise `month`. */
export interface Settlement {
  to: string;
  month: Month;
  /** The one that it was worked out with, so that a later ratio or member does not reopen what was settled. */
  ratio: Ratio;
}

export interface Friend {
  name: string;
  /** In the entry's currency. Null is an even part, which follows the entry's amount. */
  amount: string | null;
}

/** The people outside the household who owe part of an expense. */
export interface Owed {
  friends: Friend[];
  /** How many of the household take an even part beside them. */
  ours: number;
}

const weight = between(0, HEAVIEST_WEIGHT, 'invalid_value');

export const ratioCheck = must(
  (value) =>
    isRecord(value) &&
    Object.keys(value).length <= MOST_WEIGHTS &&
    Object.entries(value).every(([id, given]) => isUuid(id) && weight(given, value) === null),
);

const month = must((value) => typeof value === 'string' && isDay(`${value}-01`));

export const settlementCheck = shape({ to: uuid, month, ratio: ratioCheck });

const friend = shape({ name, amount: optional(money('entry')) });

const friends: Check = must(
  (value) =>
    Array.isArray(value) &&
    value.length > 0 &&
    value.length <= MOST_FRIENDS &&
    value.every((one) => friend(one, {}) === null),
);

export const owedCheck = shape({ friends, ours: between(0, MOST_WEIGHTS, 'invalid_value') });

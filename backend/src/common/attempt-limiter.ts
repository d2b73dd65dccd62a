import { Injectable } from '@nestjs/common';
import { inArray, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { ApiError } from './api-error';
import { attempts } from './attempts.schema';
import { Secrets } from './secrets';

export interface Limit {
  name: string;
  attempts: number;
  minutes: number;
}

/** Limits by network address are wide, since a whole family, or a whole building, may share one. */
export const LIMITS = {
  linkByEmail: { name: 'link by email', attempts: 20, minutes: 15 },
  linkByAddress: { name: 'link by address', attempts: 300, minutes: 15 },
  signInByAddress: { name: 'sign-in by address', attempts: 600, minutes: 15 },
  codeByEmail: { name: 'code by email', attempts: 5, minutes: 15 },
  codeByEmailDaily: { name: 'code by email in a day', attempts: 20, minutes: 24 * 60 },
  deviceCodeByUser: { name: 'device code by user', attempts: 20, minutes: 15 },
  joinByUser: { name: 'join by user', attempts: 10, minutes: 15 },
  joinByAddress: { name: 'join by address', attempts: 100, minutes: 15 },
  rowsByUser: { name: 'rows by user', attempts: 250_000, minutes: 60 },
} satisfies Record<string, Limit>;

// A count that a crash loses is not worth a wait for the disk on every write.
const UNFLUSHED = sql`set_config('synchronous_commit', 'off', true)`;

export class LimitPassed extends ApiError {
  constructor(
    { name, attempts, minutes }: Limit,
    readonly retryAfterSeconds: number,
  ) {
    const rule = `The limit on ${name} is ${attempts} in ${minutes} minutes.`;
    super(429, 'too_many_attempts', `${rule} Try again in ${Math.ceil(retryAfterSeconds / 60)} minutes.`);
  }
}

@Injectable()
export class AttemptLimiter {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
  ) {}

  /** Counts an attempt, and refuses it past the limit. Call it outside a transaction: a rollback would undo the count. */
  async spend(limit: Limit, subject: string, count = 1): Promise<void> {
    const lapsed = sql`${attempts.resetsAt} <= now()`;
    const resetsAt = sql`now() + make_interval(mins => ${limit.minutes})`;
    const [spent] = await this.database.system
      .insert(attempts)
      .values({ key: this.secrets.digest(limit.name, subject), count, resetsAt })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${lapsed} then excluded.count else least(${attempts.count}, ${limit.attempts}) + excluded.count end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attempts.resetsAt} end`,
        },
      })
      .returning({ count: attempts.count, resetsAt: attempts.resetsAt, unflushed: UNFLUSHED });
    if (spent && spent.count > limit.attempts) {
      const seconds = Math.max(1, Math.ceil((spent.resetsAt.getTime() - Date.now()) / 1000));
      throw new LimitPassed(limit, seconds);
    }
  }

  async forget(limits: Limit[], subject: string): Promise<void> {
    const keys = limits.map(({ name }) => this.secrets.digest(name, subject));
    await this.database.system.delete(attempts).where(inArray(attempts.key, keys));
  }
}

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
} satisfies Record<string, Limit>;

@Injectable()
export class AttemptLimiter {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
  ) {}

  /** Counts an attempt, and refuses it past the limit. Call it outside a transaction: a rollback would undo the count. */
  async spend(limit: Limit, subject: string): Promise<void> {
    const lapsed = sql`${attempts.resetsAt} <= now()`;
    const resetsAt = sql`now() + make_interval(mins => ${limit.minutes})`;
    const [spent] = await this.database.system
      .insert(attempts)
      .values({ key: this.secrets.digest(limit.name, subject), count: 1, resetsAt })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attempts.resetsAt} end`,
        },
      })
      .returning({ count: attempts.count });
    if (spent && spent.count > limit.attempts) {
      throw new ApiError(429, 'too_many_attempts', `Too many attempts. Try again in ${limit.minutes} minutes.`);
    }
  }

  async forget(limits: Limit[], subject: string): Promise<void> {
    const keys = limits.map(({ name }) => this.secrets.digest(name, subject));
    await this.database.system.delete(attempts).where(inArray(attempts.key, keys));
  }
}

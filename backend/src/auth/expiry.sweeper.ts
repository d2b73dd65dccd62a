import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { lt, sql } from 'drizzle-orm';
import { attempts } from '../common/attempts.schema';
import { Log } from '../common/log';
import { Database } from '../database/database';
import { sessions, signInLinks } from './auth.schema';

/** Deletes links, sessions and attempt counts that have run out. */
@Injectable()
export class ExpirySweeper {
  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  @Interval(15 * 60_000)
  async sweep(): Promise<void> {
    const db = this.database.system;
    try {
      await db.delete(signInLinks).where(lt(signInLinks.expiresAt, sql`now()`));
      await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
      await db.delete(attempts).where(lt(attempts.resetsAt, sql`now()`));
    } catch (error) {
      this.log.failure('sweep failed', error);
    }
  }
}

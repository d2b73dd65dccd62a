import { setTimeout as sleep } from 'node:timers/promises';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { Public } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { StorageWatch } from './storage-watch';

const ANSWER_WITHIN_MS = 3000;

@Public()
@Controller('health')
export class HealthController {
  /** Shared, so that checks do not use up the connections to a database that hangs. */
  private probe?: Promise<boolean>;

  constructor(
    private readonly database: Database,
    private readonly storage: StorageWatch,
  ) {}

  @Get()
  @ApiOperation({ summary: '200 when the database answers and its disk has room', security: [] })
  async check(): Promise<{ status: 'ok' }> {
    this.storage.checkHealth();
    this.probe ??= this.database.system
      .execute(sql`select 1`)
      .then(() => true)
      .finally(() => (this.probe = undefined));
    const answered = await Promise.race([this.probe, sleep(ANSWER_WITHIN_MS, false, { ref: false })]);
    if (!answered) throw new ApiError(503, 'unavailable', 'The database does not answer.');
    return { status: 'ok' };
  }
}

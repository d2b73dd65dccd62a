import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { Public } from '../auth/caller';
import { Database } from '../database/database';

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOperation({ summary: '200 when the database answers', security: [] })
  async check(): Promise<{ status: 'ok' }> {
    await this.database.system.execute(sql`select 1`);
    return { status: 'ok' };
  }
}

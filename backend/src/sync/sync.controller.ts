import {
  capabilities,
  type ChangeResult,
  isRecord,
  PROTOCOL_HEADER,
  type PageWithCapabilities,
  type Transaction,
} from '@family-ledger/core';
import { Body, Controller, Get, HttpCode, Param, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';
import { type Caller, CurrentCaller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { LargeBody } from '../server/json-bodies';
import { ChangesService } from './changes.service';
import { ChangesDto, SyncQueryDto } from './sync.dto';
import { SyncService } from './sync.service';

const CAPABILITIES = capabilities();

@Controller()
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly changes: ChangesService,
  ) {}

  @Get('sync')
  @ApiOperation({ summary: "The household's rows that changed after a stamp, deleted ones included" })
  async pull(
    @CurrentCaller() caller: Caller,
    @Query() query: SyncQueryDto,
    @Req() request: Request,
  ): Promise<PageWithCapabilities> {
    const page = await this.sync.pull(caller, query, () => request.socket.destroyed);
    return request.get(PROTOCOL_HEADER) && !Number(query.wait) ? { ...page, capabilities: CAPABILITIES } : page;
  }

  @Post('changes')
  @LargeBody()
  @HttpCode(200)
  @ApiOperation({ summary: 'Apply queued changes. Each result has its own status: 200, 403, 409 or 422' })
  @ApiBody({ type: ChangesDto })
  async push(@CurrentCaller() caller: Caller, @Body() body: unknown): Promise<{ results: ChangeResult[] }> {
    if (!isRecord(body) || !Array.isArray(body.changes))
      throw new ApiError(400, 'bad_request', '`changes` must be an array.');
    return { results: await this.changes.apply(caller, body.changes) };
  }

  @Get('transactions/:id')
  @ApiOperation({ summary: "One entry of the caller's household" })
  entry(@CurrentCaller() caller: Caller, @Param('id') id: string): Promise<Transaction> {
    return this.sync.entry(caller, id);
  }
}

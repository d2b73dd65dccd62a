import type { Household, WorkProgress } from '@family-ledger/core';
import { Body, Controller, Get, HttpCode, Ip, Patch, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type Caller, CurrentCaller } from '../auth/caller';
import { AttemptLimiter, LIMITS } from '../common/attempt-limiter';
import { LongWork } from '../ledger/long-work';
import { HouseholdEditDto, JoinDto, NewHouseholdDto } from './households.dto';
import { HouseholdsService } from './households.service';

@Controller('households')
export class HouseholdsController {
  constructor(
    private readonly households: HouseholdsService,
    private readonly limiter: AttemptLimiter,
    private readonly longWork: LongWork,
  ) {}

  @Post()
  @ApiOperation({ summary: 'Create a household, with the default categories' })
  create(@CurrentCaller() caller: Caller, @Body() body: NewHouseholdDto): Promise<Household> {
    return this.households.create(caller, body);
  }

  @Post('join')
  @HttpCode(200)
  @ApiOperation({ summary: 'Join a household by its invite code' })
  async join(@CurrentCaller() caller: Caller, @Ip() ip: string, @Body() body: JoinDto): Promise<Household> {
    await this.limiter.spend(LIMITS.joinByUser, caller.userId);
    await this.limiter.spend(LIMITS.joinByAddress, ip);
    return this.households.join(caller, body);
  }

  @Patch('current')
  @ApiOperation({ summary: 'Rename the household, or change its home currency (owner only)' })
  update(@CurrentCaller() caller: Caller, @Body() body: HouseholdEditDto): Promise<Household> {
    return this.households.update(caller, body);
  }

  @Get('current/work')
  @ApiOperation({
    summary: 'How far a currency change, an import or other long work has come. `work` is null with none',
  })
  async work(@CurrentCaller() caller: Caller): Promise<{ work: WorkProgress | null }> {
    return { work: await this.longWork.progress(caller) };
  }

  @Post('current/invite-code')
  @HttpCode(200)
  @ApiOperation({ summary: 'Replace the invite code (owner only)' })
  replaceInviteCode(@CurrentCaller() caller: Caller): Promise<Household> {
    return this.households.replaceInviteCode(caller);
  }
}

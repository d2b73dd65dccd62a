import type { Household, MemberAddress } from '@family-ledger/core';
import { Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type Caller, CurrentCaller } from '../auth/caller';
import { OwnerService } from './owner.service';

@Controller('households/current/members')
export class OwnerController {
  constructor(private readonly owner: OwnerService) {}

  @Get()
  @ApiOperation({ summary: 'The address that each member signs in with (owner only)' })
  addresses(@CurrentCaller() caller: Caller): Promise<MemberAddress[]> {
    return this.owner.addresses(caller);
  }

  @Post(':user_id/owner')
  @HttpCode(200)
  @ApiOperation({ summary: 'Hand the household to this member (owner only)' })
  handOver(@CurrentCaller() caller: Caller, @Param('user_id') userId: string): Promise<Household> {
    return this.owner.handOver(caller, userId.toLowerCase());
  }
}

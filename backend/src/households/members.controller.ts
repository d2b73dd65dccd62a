import type { Member } from '@family-ledger/core';
import { Body, Controller, Delete, HttpCode, Param, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type Caller, CurrentCaller } from '../auth/caller';
import { MemberNameDto } from './households.dto';
import { leaverOf, LeavingQueryDto } from './leaving.dto';
import { MembersService } from './members.service';

const UserId = () => Param('user_id', { transform: (id: string) => id.toLowerCase() });

@Controller('households/current/members/:user_id')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Patch()
  @ApiOperation({ summary: "Change one's own display name" })
  rename(@CurrentCaller() caller: Caller, @UserId() userId: string, @Body() body: MemberNameDto): Promise<Member> {
    return this.members.rename(caller, userId, body.display_name);
  }

  @Post('confirm')
  @HttpCode(200)
  @ApiOperation({ summary: 'Let a member back in after a restore (owner only)' })
  confirm(@CurrentCaller() caller: Caller, @UserId() userId: string): Promise<Member> {
    return this.members.confirm(caller, userId);
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: "Remove a member (owner only), or with one's own id, leave" })
  remove(@CurrentCaller() caller: Caller, @UserId() userId: string, @Query() query: LeavingQueryDto): Promise<void> {
    return this.members.remove(leaverOf(caller, query), userId);
  }
}

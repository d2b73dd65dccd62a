import { Controller, Delete, Get, HttpCode, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type Caller, CurrentCaller } from '../auth/caller';
import { leaverOf, LeavingQueryDto } from '../households/leaving.dto';
import { MeService, type Profile } from './me.service';

@Controller('me')
export class MeController {
  constructor(private readonly me: MeService) {}

  @Get()
  @ApiOperation({ summary: "The caller's id, address and household" })
  profile(@CurrentCaller() caller: Caller): Promise<Profile> {
    return this.me.profile(caller);
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete the account, and the household of a sole owner' })
  deleteAccount(@CurrentCaller() caller: Caller, @Query() query: LeavingQueryDto): Promise<void> {
    return this.me.deleteAccount(leaverOf(caller, query));
  }
}

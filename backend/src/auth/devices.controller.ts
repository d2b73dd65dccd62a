import type { Device, SignInPass } from '@family-ledger/core';
import { Controller, Delete, Get, HttpCode, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { AttemptLimiter, LIMITS } from '../common/attempt-limiter';
import { CurrentCaller, type SessionCaller } from './caller';
import { SessionsService } from './sessions.service';
import { SignInLinksService } from './sign-in-links.service';

@Controller('me/devices')
export class DevicesController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly links: SignInLinksService,
    private readonly limiter: AttemptLimiter,
  ) {}

  @Get()
  @ApiOperation({ summary: 'The devices that the caller is signed in on' })
  list(@CurrentCaller() caller: SessionCaller): Promise<Device[]> {
    return this.sessions.devicesOf(caller);
  }

  @Post('code')
  @HttpCode(200)
  @ApiOperation({ summary: 'Make a short-lived link and code that sign the caller in on another device' })
  async makeCode(@CurrentCaller() caller: SessionCaller): Promise<SignInPass> {
    await this.limiter.spend(LIMITS.deviceCodeByUser, caller.userId);
    return this.links.issueForDevice(caller);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: "Sign one of the caller's devices out" })
  end(@CurrentCaller() caller: SessionCaller, @Param('id', ParseUUIDPipe) id: string): Promise<void> {
    return this.sessions.end(caller, id);
  }
}

import { promisify } from 'node:util';
import type { InboxKey } from '@family-ledger/core';
import { MAX_MESSAGES_TEXT } from '@family-ledger/core/messages';
import { Body, Controller, Delete, Get, HttpCode, Param, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOperation } from '@nestjs/swagger';
import { type Request, type Response, text } from 'express';
import { type Caller, CurrentCaller, Public } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { InboxKeysService } from './inbox-keys.service';
import { NewInboxKeyDto } from './inbox.dto';
import { InboxService, type Received } from './inbox.service';

const MOST_BYTES_PER_CHARACTER = 3;
/** Automation apps name the type in many ways, or not at all. */
const readText = promisify(text({ type: () => true, limit: MAX_MESSAGES_TEXT * MOST_BYTES_PER_CHARACTER }));

@Controller('inbox')
export class InboxController {
  constructor(
    private readonly keys: InboxKeysService,
    private readonly inbox: InboxService,
  ) {}

  @Post()
  @Public()
  @HttpCode(200)
  @ApiOperation({ summary: 'Record card messages. The bearer token is an inbox key, not an access token' })
  @ApiConsumes('text/plain')
  @ApiBody({ type: String })
  async receive(
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<{ messages: Received[] }> {
    const sender = await this.keys.senderOf(request.headers.authorization);
    await readText(request, response);
    const body: unknown = request.body;
    if (typeof body !== 'string') throw new ApiError(400, 'bad_request', 'Send the message itself, as text/plain.');
    if (body.length > MAX_MESSAGES_TEXT)
      throw new ApiError(413, 'too_large', `A request takes at most ${MAX_MESSAGES_TEXT} characters.`);
    return { messages: await this.inbox.receive(sender, body) };
  }

  @Post('keys')
  @ApiOperation({ summary: "Make a key that can only add the caller's entries. It is shown this once" })
  createKey(@CurrentCaller() caller: Caller, @Body() body: NewInboxKeyDto): Promise<InboxKey & { key: string }> {
    return this.keys.create(caller, body.time_zone ?? null);
  }

  @Get('keys')
  @ApiOperation({ summary: "When each of the caller's keys was made and last used" })
  async listKeys(@CurrentCaller() caller: Caller): Promise<{ keys: InboxKey[] }> {
    return { keys: await this.keys.list(caller) };
  }

  @Delete('keys/:id')
  @HttpCode(204)
  @ApiOperation({ summary: "Revoke one of the caller's keys" })
  revokeKey(@CurrentCaller() caller: Caller, @Param('id') id: string): Promise<void> {
    return this.keys.revoke(caller, id);
  }
}

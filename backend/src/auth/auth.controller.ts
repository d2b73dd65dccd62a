import type { SignInOptions } from '@family-ledger/core';
import { Body, Controller, Get, Headers, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { AppleSignInDto, InvitationDto, LinkProofDto, MagicLinkDto, SessionTokenDto, TokensDto } from './auth.dto';
import { AuthService } from './auth.service';
import { CurrentVisitor, Public, type Visitor } from './caller';
import { SessionsService } from './sessions.service';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Get('options')
  @ApiOperation({ summary: 'The ways in which this server signs people in', security: [] })
  options(): SignInOptions {
    return this.auth.options();
  }

  @Post('invitation')
  @HttpCode(200)
  @ApiOperation({ summary: 'The name of the household that an invite code leads to', security: [] })
  invitation(@CurrentVisitor() visitor: Visitor, @Body() body: InvitationDto): Promise<{ name: string }> {
    return this.auth.invitation(visitor, body.invite_code);
  }

  @Post('magic-link')
  @HttpCode(204)
  @ApiOperation({ summary: 'Mail a sign-in link and code', security: [] })
  sendLink(@CurrentVisitor() visitor: Visitor, @Body() body: MagicLinkDto): Promise<void> {
    return this.auth.sendLink(visitor, body);
  }

  @Post('magic-link/verify')
  @HttpCode(200)
  @ApiOperation({ summary: "Spend a link's token, or its code", security: [] })
  @ApiOkResponse({ type: TokensDto })
  verifyLink(@CurrentVisitor() visitor: Visitor, @Body() { token, email, code }: LinkProofDto): Promise<TokensDto> {
    return token ? this.auth.signInWithLink(visitor, token) : this.auth.signInWithCode(visitor, email, code);
  }

  @Post('apple')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in with Apple', security: [] })
  @ApiOkResponse({ type: TokensDto })
  apple(@CurrentVisitor() visitor: Visitor, @Body() body: AppleSignInDto): Promise<TokensDto> {
    return this.auth.signInWithApple(visitor, body);
  }

  @Post('refresh')
  @HttpCode(200)
  @ApiOperation({ summary: 'Exchange a refresh token for new tokens', security: [] })
  @ApiOkResponse({ type: TokensDto })
  refresh(@Body() body: SessionTokenDto, @Headers('authorization') authorization?: string): Promise<TokensDto> {
    return this.sessions.refresh(body.refresh_token, authorization?.replace('Bearer ', ''));
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiOperation({ summary: "End this device's session", security: [] })
  signOut(@Body() body: SessionTokenDto): Promise<void> {
    return this.sessions.close(body.refresh_token);
  }
}

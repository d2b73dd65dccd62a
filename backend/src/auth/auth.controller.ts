import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { AppleSignInDto, LinkTokenDto, MagicLinkDto, SessionTokenDto, TokensDto } from './auth.dto';
import { AuthService } from './auth.service';
import { Public } from './caller';
import { SessionsService } from './sessions.service';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('magic-link')
  @HttpCode(204)
  @ApiOperation({ summary: 'Mail a sign-in link', security: [] })
  sendLink(@Ip() ip: string, @Body() body: MagicLinkDto): Promise<void> {
    return this.auth.sendLink(ip, body);
  }

  @Post('magic-link/verify')
  @HttpCode(200)
  @ApiOperation({ summary: "Spend a link's token", security: [] })
  @ApiOkResponse({ type: TokensDto })
  verifyLink(@Ip() ip: string, @Body() body: LinkTokenDto): Promise<TokensDto> {
    return this.auth.signInWithLink(ip, body.token);
  }

  @Post('apple')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in with Apple', security: [] })
  @ApiOkResponse({ type: TokensDto })
  apple(@Ip() ip: string, @Body() body: AppleSignInDto): Promise<TokensDto> {
    return this.auth.signInWithApple(ip, body);
  }

  @Post('refresh')
  @HttpCode(200)
  @ApiOperation({ summary: 'Exchange a refresh token for new tokens', security: [] })
  @ApiOkResponse({ type: TokensDto })
  refresh(@Body() body: SessionTokenDto): Promise<TokensDto> {
    return this.sessions.refresh(body.refresh_token);
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiOperation({ summary: "End this device's session", security: [] })
  signOut(@Body() body: SessionTokenDto): Promise<void> {
    return this.sessions.close(body.refresh_token);
  }
}

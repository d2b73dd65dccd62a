import { normalizeEmail, type Tokens } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { AttemptLimiter, LIMITS } from '../common/attempt-limiter';
import { MailService } from '../mail/mail.service';
import { IdentitiesService } from './identities.service';
import { AppleClient } from './apple.client';
import type { AppleSignInDto, MagicLinkDto } from './auth.dto';
import { SessionsService } from './sessions.service';
import { LINK_MINUTES, SignInLinksService } from './sign-in-links.service';

/** The ways to sign in. `ip` is the network address that attempts are counted against. */
@Injectable()
export class AuthService {
  constructor(
    private readonly limiter: AttemptLimiter,
    private readonly links: SignInLinksService,
    private readonly mail: MailService,
    private readonly apple: AppleClient,
    private readonly identities: IdentitiesService,
    private readonly sessions: SessionsService,
  ) {}

  async sendLink(ip: string, request: MagicLinkDto): Promise<void> {
    const email = normalizeEmail(request.email);
    await this.limiter.spend(LIMITS.linkByAddress, ip);
    await this.limiter.spend(LIMITS.linkByEmail, email);
    await this.mail.sendSignInLink(email, await this.links.issue(email), LINK_MINUTES, request.language ?? 'en');
  }

  async signInWithLink(ip: string, token: string): Promise<Tokens> {
    await this.limiter.spend(LIMITS.signInByAddress, ip);
    return this.sessions.open(await this.links.redeem(token));
  }

  async signInWithApple(ip: string, request: AppleSignInDto): Promise<Tokens> {
    await this.limiter.spend(LIMITS.signInByAddress, ip);
    return this.sessions.open(await this.identities.forApple(await this.apple.identify(request)));
  }
}

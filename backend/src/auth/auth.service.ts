import {
  normalizeEmail,
  normalizeInviteCode,
  readSignInCode,
  type SignedIn,
  type SignInOptions,
  type SignInPass,
  type Tokens,
} from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { AttemptLimiter, LIMITS } from '../common/attempt-limiter';
import { Log } from '../common/log';
import { Settings } from '../config/settings';
import { MailService } from '../mail/mail.service';
import { AppleClient } from './apple.client';
import type { AppleSignInDto, MagicLinkDto } from './auth.dto';
import type { Visitor } from './caller';
import { IdentitiesService } from './identities.service';
import { SessionsService } from './sessions.service';
import { type Redeemed, SignInLinksService } from './sign-in-links.service';
import { SignUpService } from './sign-up.service';

const CODE_LIMITS = [LIMITS.codeByEmail, LIMITS.codeByEmailDaily];

/** The ways to sign in. */
@Injectable()
export class AuthService {
  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
    private readonly limiter: AttemptLimiter,
    private readonly links: SignInLinksService,
    private readonly mail: MailService,
    private readonly apple: AppleClient,
    private readonly identities: IdentitiesService,
    private readonly signUp: SignUpService,
    private readonly sessions: SessionsService,
  ) {}

  options(): SignInOptions {
    const { signUp, apple, publicUrl } = this.settings;
    return { delivery: this.mail.delivery, sign_up: signUp, apple: apple !== undefined, public_url: publicUrl };
  }

  async invitation({ ip }: Visitor, inviteCode: string): Promise<{ name: string }> {
    await this.limiter.spend(LIMITS.joinByAddress, ip);
    return this.signUp.invitingHousehold(inviteCode);
  }

  async sendLink({ ip }: Visitor, request: MagicLinkDto): Promise<void> {
    const email = normalizeEmail(request.email);
    await this.limiter.spend(LIMITS.linkByAddress, ip);
    await this.limiter.spend(LIMITS.linkByEmail, email);
    if (this.mail.delivery === 'operator') return;
    const inviteCode = await this.countedInvitation(ip, request.invite_code);
    const send = async () =>
      this.mail.sendSignInLink(email, await this.links.issue(email, inviteCode), request.language ?? 'en');
    if (await this.signUp.welcomes(inviteCode)) return send();

    // Neither the answer nor its delay may tell a stranger who has an account, so the lookup comes after it.
    await this.mail.checkReachable();
    this.identities
      .findByEmail(email)
      .then((userId) => (userId ? send() : undefined))
      .catch((error: unknown) => error instanceof ApiError || this.log.failure('sign-in link failed', error));
  }

  /** The operator's word stands in for an invitation, and lifts a block that wrong guesses caused. */
  async passFromOperator(email: string): Promise<SignInPass> {
    await this.identities.forEmail(email);
    await this.limiter.forget(CODE_LIMITS, email);
    return this.links.issue(email);
  }

  async signInWithLink(visitor: Visitor, token: string): Promise<SignedIn> {
    await this.limiter.spend(LIMITS.signInByAddress, visitor.ip);
    const redeemed = await this.links.redeemToken(token);
    if (!redeemed) throw new ApiError(401, 'link_expired', 'The link has been used or has expired. Ask for a new one.');
    return this.open(visitor, redeemed);
  }

  /** A guess is counted before it is tried, so that many at once get no more tries. */
  async signInWithCode(visitor: Visitor, typedEmail: string, typedCode: string): Promise<SignedIn> {
    const email = normalizeEmail(typedEmail);
    await this.limiter.spend(LIMITS.signInByAddress, visitor.ip);
    for (const limit of CODE_LIMITS) await this.limiter.spend(limit, email);
    const code = readSignInCode(typedCode);
    const redeemed = code && (await this.links.redeemCode(email, code));
    if (!redeemed) throw new ApiError(401, 'code_wrong', 'The code is wrong, has been used or has expired.');
    await this.limiter.forget(CODE_LIMITS, email);
    return this.open(visitor, redeemed);
  }

  async signInWithApple({ ip, device }: Visitor, request: AppleSignInDto): Promise<Tokens> {
    await this.limiter.spend(LIMITS.signInByAddress, ip);
    const inviteCode = await this.countedInvitation(ip, request.invite_code);
    return this.sessions.open(await this.identities.forApple(await this.apple.identify(request), inviteCode), device);
  }

  /** Every way of trying an invite code counts against the same limit. */
  private async countedInvitation(ip: string, typed?: string | null): Promise<string | undefined> {
    if (!typed) return undefined;
    await this.limiter.spend(LIMITS.joinByAddress, ip);
    return normalizeInviteCode(typed);
  }

  private async open({ device }: Visitor, { userId, inviteCode }: Redeemed): Promise<SignedIn> {
    return { ...(await this.sessions.open(userId, device)), invite_code: inviteCode };
  }
}

import { randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type SignInPass, webLink } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { Secrets } from '../common/secrets';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { sessions, signInLinks } from './auth.schema';
import type { SessionCaller } from './caller';
import { IdentitiesService } from './identities.service';

const LINK_MINUTES = 15;
const DEVICE_LINK_MINUTES = 5;

export interface Redeemed {
  userId: string;
  inviteCode?: string;
}

/** A link and its code are one row, so using either spends both. */
@Injectable()
export class SignInLinksService {
  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly identities: IdentitiesService,
  ) {}

  issue(email: string, inviteCode?: string): Promise<SignInPass> {
    return this.store(email, LINK_MINUTES, { inviteCode });
  }

  /** Replaces the session's earlier one, and dies with the session. */
  async issueForDevice({ userId, sessionId }: SessionCaller): Promise<SignInPass> {
    await this.database.system.delete(signInLinks).where(eq(signInLinks.sessionId, sessionId));
    return this.store(await this.identities.emailOf(userId), DEVICE_LINK_MINUTES, { sessionId });
  }

  /** Undefined when the link is unknown, used or too old. */
  redeemToken(token: string): Promise<Redeemed | undefined> {
    return this.redeem(eq(signInLinks.tokenHash, this.tokenHash(token)));
  }

  redeemCode(email: string, code: string): Promise<Redeemed | undefined> {
    return this.redeem(eq(signInLinks.codeHash, this.codeHash(email, code)));
  }

  /** An account made through Apple may have no address, and then only the link is of use. */
  private async store(
    email: string | null,
    minutes: number,
    { inviteCode, sessionId }: { inviteCode?: string; sessionId?: string },
  ): Promise<SignInPass> {
    const token = randomBytes(32).toString('base64url');
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const tokenHash = this.tokenHash(token);
    await this.database.system.insert(signInLinks).values({
      tokenHash,
      ...(email && { ...this.identities.storedEmail(email), codeHash: this.codeHash(email, code) }),
      sealedInviteCode: inviteCode && this.secrets.seal(inviteCode, tokenHash),
      sessionId,
      expiresAt: sql`now() + make_interval(mins => ${minutes})`,
    });
    return { link: webLink({ kind: 'sign-in', token, server: this.settings.publicUrl }), code, minutes };
  }

  private async redeem(matches: SQL): Promise<Redeemed | undefined> {
    const db = this.database.system;
    const [link] = await db
      .delete(signInLinks)
      .where(and(matches, gt(signInLinks.expiresAt, sql`now()`)))
      .returning();
    if (link?.sessionId) {
      const [issuer] = await db
        .select({ userId: sessions.userId })
        .from(sessions)
        .where(eq(sessions.id, link.sessionId));
      return issuer;
    }
    if (!link?.sealedEmail || !link.emailHash) return undefined;
    const inviteCode = link.sealedInviteCode ? this.secrets.open(link.sealedInviteCode, link.tokenHash) : undefined;
    const email = this.secrets.open(link.sealedEmail, link.emailHash);
    return { userId: await this.identities.signUpByEmail(email, inviteCode), inviteCode };
  }

  private tokenHash(token: string): string {
    return this.secrets.digest('sign-in link', token);
  }

  private codeHash(email: string, code: string): string {
    return this.secrets.digest('sign-in code', `${email} ${code}`);
  }
}

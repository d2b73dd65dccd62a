import { randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { Secrets } from '../common/secrets';
import { batchedLookup } from '../database/batched-lookup';
import { Database } from '../database/database';
import type { AccessClaims } from './access-token-key';
import { sessions } from './auth.schema';

const IDLE_EXPIRY = sql`now() + interval '180 days'`;

@Injectable()
export class SessionsService {
  readonly isOpen = batchedLookup((ids) => this.openAmong(ids));
  private findSessions?: ReturnType<SessionsService['prepareFindSessions']>;

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly jwt: JwtService,
  ) {}

  async open(userId: string): Promise<Tokens> {
    const id = randomUUID();
    const token = randomBytes(32).toString('base64url');
    await this.database.system
      .insert(sessions)
      .values({ id, userId, tokenHash: this.hash(token), expiresAt: IDLE_EXPIRY });
    return this.tokens({ sub: userId, sid: id }, token);
  }

  /**
   * A token stays good until its successor is used. The successor derives from it, so a refresh that is repeated,
   * after a lost response or from two tabs at once, gives the same one each time.
   */
  async refresh(token: string): Promise<Tokens> {
    const successor = this.secrets.digest('refresh token successor', token);
    const [claims] = await this.database.system
      .update(sessions)
      .set({ previousTokenHash: this.hash(token), tokenHash: this.hash(successor), expiresAt: IDLE_EXPIRY })
      .where(and(this.heldBy(token), gt(sessions.expiresAt, sql`now()`)))
      .returning({ sub: sessions.userId, sid: sessions.id });
    if (!claims) throw new ApiError(401, 'session_expired', 'The session has ended. Sign in again.');
    return this.tokens(claims, successor);
  }

  async close(token: string): Promise<void> {
    await this.database.system.delete(sessions).where(this.heldBy(token));
  }

  /** Runs on every signed-in request, so its statement is prepared once. */
  private async openAmong(ids: string[]): Promise<string[]> {
    this.findSessions ??= this.prepareFindSessions();
    return (await this.findSessions.execute({ ids })).map(({ id }) => id);
  }

  private prepareFindSessions() {
    return this.database.system
      .select({ id: sessions.id })
      .from(sessions)
      .where(sql`${sessions.id} = any(${sql.placeholder('ids')}::uuid[])`)
      .prepare('find_sessions');
  }

  private heldBy(token: string) {
    const hash = this.hash(token);
    return or(eq(sessions.tokenHash, hash), eq(sessions.previousTokenHash, hash));
  }

  private hash(token: string): string {
    return this.secrets.digest('refresh token', token);
  }

  private tokens(claims: AccessClaims, refreshToken: string): Tokens {
    return { access_token: this.jwt.sign(claims), refresh_token: refreshToken, user_id: claims.sub };
  }
}

import { randomBytes, randomUUID } from 'node:crypto';
import { type Device, type Tokens, toTimestamp } from '@family-ledger/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { Secrets } from '../common/secrets';
import { batchedLookup } from '../database/batched-lookup';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import type { AccessClaims } from './access-token-key';
import { sessions, users } from './auth.schema';
import type { SessionCaller } from './caller';
import type { DeviceName } from './device-name';

const IDLE_MS = 180 * 24 * 60 * 60_000;
const IDLE_EXPIRY = sql`now() + make_interval(secs => ${IDLE_MS / 1000})`;

@Injectable()
export class SessionsService implements OnModuleInit {
  readonly isOpen = batchedLookup((ids) => this.openAmong(ids));
  private findSessions?: ReturnType<SessionsService['prepareFindSessions']>;
  private epoch?: string;

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly jwt: JwtService,
  ) {}

  async onModuleInit(): Promise<void> {
    const [stored] = await this.database.system.select().from(installation);
    this.epoch = stored?.epoch;
  }

  async open(userId: string, device?: DeviceName): Promise<Tokens> {
    const id = randomUUID();
    const token = randomBytes(32).toString('base64url');
    await this.database.system
      .insert(sessions)
      .values({ id, userId, tokenHash: this.hash(token), expiresAt: IDLE_EXPIRY, signedInAt: sql`now()`, ...device });
    return this.tokens({ sub: userId, sid: id }, token);
  }

  /**
   * A token stays good until its successor is used. The successor derives from it, so a refresh that is repeated,
   * after a lost response or from two tabs at once, gives the same one each time.
   */
  async refresh(token: string, lastAccessToken?: string): Promise<Tokens> {
    const successor = this.secrets.digest('refresh token successor', token);
    const [claims] = await this.database.system
      .update(sessions)
      .set({ previousTokenHash: this.hash(token), tokenHash: this.hash(successor), expiresAt: IDLE_EXPIRY })
      .where(and(this.heldBy(token), gt(sessions.expiresAt, sql`now()`)))
      .returning({ sub: sessions.userId, sid: sessions.id });
    if (claims) return this.tokens(claims, successor);
    if (lastAccessToken && (await this.isOfDeletedAccount(lastAccessToken)))
      throw new ApiError(401, 'account_deleted', 'The account has been deleted.');
    throw new ApiError(401, 'session_expired', 'The session has ended. Sign in again.');
  }

  async close(token: string): Promise<void> {
    await this.database.system.delete(sessions).where(this.heldBy(token));
  }

  /** The last used first. Use shows as a refresh, which a device in use makes every 15 minutes. */
  async devicesOf({ userId, sessionId }: SessionCaller): Promise<Device[]> {
    const open = await this.database.system
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, sql`now()`)))
      .orderBy(desc(eq(sessions.id, sessionId)), desc(sessions.expiresAt));
    return open.map(({ id, system, browser, signedInAt, expiresAt }) => ({
      id,
      system,
      browser,
      signed_in_at: signedInAt && toTimestamp(signedInAt.getTime()),
      last_used_at: toTimestamp(expiresAt.getTime() - IDLE_MS),
      current: id === sessionId,
    }));
  }

  async end({ userId }: SessionCaller, id: string): Promise<void> {
    await this.database.system.delete(sessions).where(and(eq(sessions.id, id), eq(sessions.userId, userId)));
  }

  /** Nothing is kept of a deleted account, but its token names it. One that a restore left out was not deleted. */
  private async isOfDeletedAccount(accessToken: string): Promise<boolean> {
    const claims = await this.jwt.verifyAsync<AccessClaims>(accessToken, { ignoreExpiration: true }).catch(() => null);
    if (!claims?.epoch || claims.epoch !== this.epoch) return false;
    return (await this.database.system.$count(users, eq(users.id, claims.sub))) === 0;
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
    return {
      access_token: this.jwt.sign({ ...claims, epoch: this.epoch }),
      refresh_token: refreshToken,
      user_id: claims.sub,
    };
  }
}

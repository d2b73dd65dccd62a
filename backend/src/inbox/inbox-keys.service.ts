import { randomBytes, randomUUID } from 'node:crypto';
import { type InboxKey, isUuid, MAX_INBOX_KEYS } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { AttemptLimiter, type Limit } from '../common/attempt-limiter';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { memberships } from '../ledger/ledger.schema';
import { noHousehold } from '../ledger/member-ledgers';
import { inboxKeys } from './inbox.schema';

/** By member, so that more keys do not buy more requests. */
export const INBOX_LIMIT: Limit = { name: 'inbox by member', attempts: 120, minutes: 15 };

/** Whose phone sent a message. */
export interface Sender {
  userId: string;
  timeZone: string | null;
}

const described = ({ id, createdAt, lastUsedAt }: typeof inboxKeys.$inferSelect): InboxKey => ({
  id,
  created_at: createdAt.toISOString(),
  last_used_at: lastUsedAt?.toISOString() ?? null,
});

@Injectable()
export class InboxKeysService {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly limiter: AttemptLimiter,
  ) {}

  create({ userId }: Caller, timeZone: string | null): Promise<InboxKey & { key: string }> {
    const key = `inbox_${randomBytes(32).toString('base64url')}`;
    return this.database.transaction(async (tx) => {
      const [membership] = await tx.select().from(memberships).where(eq(memberships.userId, userId)).for('update');
      if (!membership?.confirmed) throw noHousehold();
      if ((await tx.$count(inboxKeys, eq(inboxKeys.userId, userId))) >= MAX_INBOX_KEYS)
        throw new ApiError(409, 'too_large', `A member has at most ${MAX_INBOX_KEYS} keys. Revoke one first.`);
      const row = { id: randomUUID(), userId, timeZone, createdAt: new Date(), lastUsedAt: null };
      const stored = { ...row, keyHash: this.hashOf(key) };
      await tx.insert(inboxKeys).values(stored);
      return { ...described(stored), key };
    });
  }

  async list({ userId }: Caller): Promise<InboxKey[]> {
    const own = this.database.system.select().from(inboxKeys).where(eq(inboxKeys.userId, userId));
    return (await own.orderBy(inboxKeys.createdAt)).map(described);
  }

  async revoke({ userId }: Caller, id: string): Promise<void> {
    const own = and(eq(inboxKeys.userId, userId), eq(inboxKeys.id, id));
    const revoked = isUuid(id) ? await this.database.system.delete(inboxKeys).where(own).returning() : [];
    if (revoked.length === 0) throw new ApiError(404, 'not_found', 'You have no such key.');
  }

  /** Counts the request against the key's member. */
  async senderOf(authorization: string | undefined): Promise<Sender> {
    const key = /^Bearer +(\S{1,100}) *$/i.exec(authorization ?? '')?.[1] ?? '';
    const [sender] = await this.database.system
      .update(inboxKeys)
      .set({ lastUsedAt: new Date() })
      .where(eq(inboxKeys.keyHash, this.hashOf(key)))
      .returning({ userId: inboxKeys.userId, timeZone: inboxKeys.timeZone });
    if (!sender) throw new ApiError(401, 'unauthorized', 'The inbox key is missing or revoked.');
    await this.limiter.spend(INBOX_LIMIT, sender.userId);
    return sender;
  }

  private hashOf(key: string): string {
    return this.secrets.digest('inbox key', key);
  }
}

import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { AppleClient, type AppleIdentity } from './apple.client';
import { signInLinks, users } from './auth.schema';

@Injectable()
export class IdentitiesService {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly apple: AppleClient,
  ) {}

  /** The id of the account with this normalised address, which is made if there is none. */
  async forEmail(email: string): Promise<string> {
    const stored = this.storedEmail(email);
    const [user] = await this.database.system
      .insert(users)
      .values({ id: randomUUID(), ...stored })
      .onConflictDoUpdate({ target: users.emailHash, set: stored })
      .returning({ id: users.id });
    return user!.id;
  }

  /** Accounts are keyed on Apple's subject. A first Apple sign-in joins the account of the address it vouches for. */
  async forApple({ subject, email, refreshToken }: AppleIdentity): Promise<string> {
    const db = this.database.system;
    const appleHash = this.secrets.digest('apple subject', subject);
    const stored = { appleHash, sealedAppleToken: this.secrets.seal(refreshToken, appleHash) };
    if (email && (await db.$count(users, eq(users.appleHash, appleHash))) === 0) {
      const id = await this.forEmail(email);
      await db
        .update(users)
        .set(stored)
        .where(and(eq(users.id, id), isNull(users.appleHash)));
    }
    const [user] = await db
      .insert(users)
      .values({ id: randomUUID(), ...stored })
      .onConflictDoUpdate({ target: users.appleHash, set: stored })
      .returning({ id: users.id });
    return user!.id;
  }

  storedEmail(email: string) {
    const emailHash = this.secrets.digest('email', email);
    return { emailHash, sealedEmail: this.secrets.seal(email, emailHash) };
  }

  async emailOf(userId: string): Promise<string | null> {
    const user = await this.find(userId);
    return user?.sealedEmail && user.emailHash ? this.secrets.open(user.sealedEmail, user.emailHash) : null;
  }

  /** Ends the ways into an account that is about to be deleted: Apple's grant, and links that are still unused. */
  async revokeSignIns(userId: string): Promise<void> {
    const user = await this.find(userId);
    if (user?.sealedAppleToken && user.appleHash) {
      await this.apple.revoke(this.secrets.open(user.sealedAppleToken, user.appleHash));
    }
    if (user?.emailHash)
      await this.database.system.delete(signInLinks).where(eq(signInLinks.emailHash, user.emailHash));
  }

  private async find(userId: string) {
    const [user] = await this.database.system.select().from(users).where(eq(users.id, userId));
    return user;
  }
}

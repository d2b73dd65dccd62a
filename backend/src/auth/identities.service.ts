import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { Secrets } from '../common/secrets';
import type { Db } from '../database/connection';
import { Database } from '../database/database';
import { AppleClient, type AppleIdentity } from './apple.client';
import { signInLinks, users } from './auth.schema';
import { SignUpService } from './sign-up.service';

@Injectable()
export class IdentitiesService {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly apple: AppleClient,
    private readonly signUp: SignUpService,
  ) {}

  async findByEmail(email: string): Promise<string | undefined> {
    const [user] = await this.database.system
      .select({ id: users.id })
      .from(users)
      .where(eq(users.emailHash, this.storedEmail(email).emailHash));
    return user?.id;
  }

  /** The id of the account with this normalised address, which is made if there is none. */
  async forEmail(email: string, db: Db = this.database.system): Promise<string> {
    const stored = this.storedEmail(email);
    const [user] = await db
      .insert(users)
      .values({ id: randomUUID(), ...stored })
      .onConflictDoUpdate({ target: users.emailHash, set: stored })
      .returning({ id: users.id });
    return user!.id;
  }

  /** The same, but makes an account only for someone whom the server welcomes. */
  async signUpByEmail(email: string, inviteCode?: string): Promise<string> {
    return (await this.findByEmail(email)) ?? this.signUp.admit(inviteCode, (tx) => this.forEmail(email, tx));
  }

  /** Accounts are keyed on Apple's subject. A first Apple sign-in joins the account of the address it vouches for. */
  async forApple({ subject, email, refreshToken }: AppleIdentity, inviteCode?: string): Promise<string> {
    const db = this.database.system;
    const appleHash = this.secrets.digest('apple subject', subject);
    const stored = { appleHash, sealedAppleToken: this.secrets.seal(refreshToken, appleHash) };
    const isKnown = async () => (await db.$count(users, eq(users.appleHash, appleHash))) > 0;
    if (email && !(await isKnown())) {
      const id = await this.signUpByEmail(email, inviteCode);
      await db
        .update(users)
        .set(stored)
        .where(and(eq(users.id, id), isNull(users.appleHash)));
    }
    const save = (tx: Db) =>
      tx
        .insert(users)
        .values({ id: randomUUID(), ...stored })
        .onConflictDoUpdate({ target: users.appleHash, set: stored })
        .returning({ id: users.id });
    const [user] = await ((await isKnown()) ? save(db) : this.signUp.admit(inviteCode, save));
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

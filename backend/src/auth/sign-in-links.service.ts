import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { Secrets } from '../common/secrets';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { IdentitiesService } from './identities.service';
import { signInLinks } from './auth.schema';

export const LINK_MINUTES = 15;

@Injectable()
export class SignInLinksService {
  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly identities: IdentitiesService,
  ) {}

  /** The token rides in the fragment, which a browser never sends: a mail scanner that opens the link spends nothing. */
  async issue(email: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await this.database.system.insert(signInLinks).values({
      tokenHash: this.hash(token),
      ...this.identities.storedEmail(email),
      expiresAt: sql`now() + make_interval(mins => ${LINK_MINUTES})`,
    });
    return `${this.settings.publicUrl}/sign-in#token=${token}`;
  }

  /** Spends a link, and gives the id of its user. */
  async redeem(token: string): Promise<string> {
    const [link] = await this.database.system
      .delete(signInLinks)
      .where(and(eq(signInLinks.tokenHash, this.hash(token)), gt(signInLinks.expiresAt, sql`now()`)))
      .returning();
    if (!link) throw new ApiError(401, 'link_expired', 'The link has been used or has expired. Ask for a new one.');
    return this.identities.forEmail(this.secrets.open(link.sealedEmail, link.emailHash));
  }

  private hash(token: string): string {
    return this.secrets.digest('sign-in link', token);
  }
}

import { randomInt } from 'node:crypto';
import { type Household, INVITE_ALPHABET, INVITE_LENGTH, normalizeInviteCode } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { faultCode } from '../common/faults';
import { Secrets } from '../common/secrets';
import type { Ledger } from '../ledger/ledger';
import { ledgers } from '../ledger/ledger.schema';

const UNIQUE_VIOLATION = '23505';

/** A code is sealed in its household's row, and found again by a keyed hash. */
@Injectable()
export class InviteCodes {
  constructor(private readonly secrets: Secrets) {}

  hash(code: string): string {
    return this.secrets.digest('invite code', normalizeInviteCode(code));
  }

  /** Gives the household a code that no other has. Its old one stops working. */
  async replace(ledger: Ledger): Promise<Household> {
    const household = await ledger.household();
    for (;;) {
      const invite_code = this.draw();
      if (await this.claim(ledger, invite_code)) return ledger.edit('household', household, { invite_code });
    }
  }

  private draw(): string {
    return Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
  }

  private async claim(ledger: Ledger, code: string): Promise<boolean> {
    try {
      await ledger.tables.tx.transaction((savepoint) =>
        savepoint
          .update(ledgers)
          .set({ inviteHash: this.hash(code) })
          .where(eq(ledgers.householdId, ledger.id)),
      );
      return true;
    } catch (error) {
      if (faultCode(error) !== UNIQUE_VIOLATION) throw error;
      return false;
    }
  }
}

import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Keyring } from '../database/keyring';
import { seal, unseal } from '../database/sealing';

/** Keeps addresses and tokens out of the database: found again by keyed hash, and read back only from a sealed copy. */
@Injectable()
export class Secrets {
  constructor(private readonly keyring: Keyring) {}

  digest(purpose: string, value: string): string {
    return createHmac('sha256', this.keyring.systemKey).update(`${purpose}\0${value}`).digest('base64url');
  }

  seal(text: string, context: string): string {
    return seal(this.keyring.systemKey, text, context);
  }

  open(sealed: string, context: string): string {
    return unseal(this.keyring.systemKey, sealed, context);
  }
}

import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Keyring } from '../database/keyring';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Keeps addresses and tokens out of the database: found again by keyed hash, and read back only from a sealed copy. */
@Injectable()
export class Secrets {
  constructor(private readonly keyring: Keyring) {}

  digest(purpose: string, value: string): string {
    return this.derive(purpose, value).toString('base64url');
  }

  /** The result opens only with the same `owner`, so it cannot be moved to another row. */
  seal(text: string, owner: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.derive('sealing', owner), iv);
    return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
  }

  open(sealed: string, owner: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const decipher = createDecipheriv('aes-256-gcm', this.derive('sealing', owner), bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  }

  private derive(purpose: string, value: string): Buffer {
    return createHmac('sha256', this.keyring.systemKey).update(`${purpose}\0${value}`).digest();
  }
}

import type { KeyObject } from 'node:crypto';
import type { Settings } from '../config/settings';
import { deriveKey } from '../database/keyring';

export interface AccessClaims {
  sub: string;
  /** The session that the token belongs to. */
  sid: string;
  /** The installation's epoch when it was issued. */
  epoch?: string;
}

/** A key object, because given bytes the JWT library would try to parse them as a public key on every request. */
export const accessTokenKey = ({ masterKey }: Settings): KeyObject => deriveKey(masterKey, 'access tokens');

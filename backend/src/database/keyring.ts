import { createSecretKey, hkdfSync, type KeyObject, randomBytes } from 'node:crypto';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../config/settings';
import type { Db } from './connection';
import { installation } from './installation.schema';
import { seal, unseal } from './sealing';

type KeySettings = Pick<Settings, 'masterKey' | 'keyFile'>;

export const SYSTEM_KEY = 'system';

export const deriveKey = (masterKey: Buffer, purpose: string): KeyObject =>
  createSecretKey(Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32)));

/** Wraps the keys that the database stores. `owner` is a household's id, or `SYSTEM_KEY`. */
export class KeyWrapper {
  private readonly key: KeyObject;

  constructor(masterKey: Buffer) {
    this.key = deriveKey(masterKey, 'key wrapping');
  }

  /** Without a key, it wraps a new one. */
  wrap(owner: string, key = createSecretKey(randomBytes(32))): string {
    return seal(this.key, key.export().toString('base64'), owner);
  }

  unwrap(owner: string, wrapped: string): KeyObject {
    return createSecretKey(unseal(this.key, wrapped, owner), 'base64');
  }
}

/** The master key, once it is known to fit the database. */
export class Keyring {
  private constructor(
    readonly wrapper: KeyWrapper,
    /** For what belongs to no household: addresses, and the hashes of tokens and invite codes. */
    readonly systemKey: KeyObject,
  ) {}

  /** The first start gives the database its key. */
  static async open(db: Db, settings: KeySettings): Promise<Keyring> {
    const wrappedKey = new KeyWrapper(settings.masterKey).wrap(SYSTEM_KEY);
    await db.insert(installation).values({ wrappedKey }).onConflictDoNothing();
    return Keyring.read(db, settings);
  }

  /** It also reads a database that has yet to be migrated. */
  static async read(db: Db, { masterKey, keyFile }: KeySettings): Promise<Keyring> {
    const wrapper = new KeyWrapper(masterKey);
    const [stored] = await db.select({ wrappedKey: installation.wrappedKey }).from(installation);
    try {
      return new Keyring(wrapper, wrapper.unwrap(SYSTEM_KEY, stored?.wrappedKey ?? ''));
    } catch {
      throw new OperatorError(
        `${keyFile ? `The key in ${keyFile}` : 'LEDGER_KEY'} is not this database's key. ` +
          'Set LEDGER_KEY to the key that it was last used with. Nothing was changed.',
      );
    }
  }
}

import { isPin, Refusal } from '@family-ledger/core';
import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils';
import { getRandomBytes } from 'expo-crypto';

/**
 * Sized for a phone's JavaScript engine, which has no JIT. No count could protect six digits from someone who has the
 * hash: the keychain and the limit on tries do that.
 */
const ROUNDS = 250;

export interface PinHash {
  salt: string;
  rounds: number;
  hash: string;
  /** Lets the lock screen check the PIN on its last digit. */
  length: number;
}

const stretch = async (pin: string, salt: string, rounds: number) =>
  bytesToHex(await pbkdf2Async(sha256, pin, hexToBytes(salt), { c: rounds, dkLen: 32 }));

export async function hashPin(pin: string): Promise<PinHash> {
  if (!isPin(pin)) throw new Refusal('pin_invalid');
  const salt = bytesToHex(getRandomBytes(16));
  return { salt, rounds: ROUNDS, hash: await stretch(pin, salt, ROUNDS), length: pin.length };
}

export const matchesPin = async (pin: string, { salt, rounds, hash }: PinHash): Promise<boolean> =>
  (await stretch(pin, salt, rounds)) === hash;

/** The hash to keep once `pin` has matched it. One that was made with other rounds is made again. */
export const currentHash = async (pin: string, stored: PinHash): Promise<PinHash> =>
  stored.rounds === ROUNDS ? stored : hashPin(pin);

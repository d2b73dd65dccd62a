import { createCipheriv, createDecipheriv, hkdfSync, type KeyObject, randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import {
  awaitsStatement,
  cashMoveOf,
  type Day,
  isLive,
  merchantKey,
  purchaseDay,
  type Transaction,
} from '@family-ledger/core';

/**
 * Enough of an entry to tell that it need not be opened. A mark is a short hash, so equal marks mean only "perhaps".
 * A migration that changes what a glance holds sets the stored ones to null.
 */
export interface Glance {
  id: string;
  flags: number;
  day: number;
  purchaseDay: number;
  amount: number;
  homeAmount: number;
  merchant: number;
  /** Of the card that its message named, with the card and member that it has. */
  cardLesson: number;
  messageKey: number;
}

export const FLAGS = {
  live: 1,
  share: 2,
  awaitsStatement: 4,
  expense: 8,
  income: 16,
  hasCategory: 32,
  hasCard: 64,
  hasMessage: 128,
  cashMove: 256,
} as const;

export const NO_MARK = 0;
export const textMark = (text: string | null | undefined): number => (text ? crc32(text) : NO_MARK);
export const merchantMark = (name: string | null | undefined): number => textMark(merchantKey(name));
export const amountMark = (amount: string | null): number => textMark(String(Number(amount))) & 0xffff;
/** Days since 1970. */
export const dayNumber = (day: Day): number => Date.parse(day) / 86_400_000;

export function glanceOf(entry: Transaction): Glance {
  const { message, card_id } = entry;
  const holds: Record<keyof typeof FLAGS, boolean> = {
    live: isLive(entry),
    share: entry.installment_id !== null,
    awaitsStatement: awaitsStatement(entry),
    expense: entry.type === 'expense',
    income: entry.type === 'income',
    hasCategory: entry.category_id !== null,
    hasCard: card_id !== null,
    hasMessage: message !== null,
    cashMove: cashMoveOf(entry) !== null,
  };
  const names = Object.keys(FLAGS) as (keyof typeof FLAGS)[];
  return {
    id: entry.id,
    flags: names.reduce((flags, name) => (holds[name] ? flags | FLAGS[name] : flags), 0),
    day: dayNumber(entry.occurred_on),
    purchaseDay: dayNumber(purchaseDay(entry)),
    amount: amountMark(entry.amount),
    homeAmount: amountMark(entry.home_amount),
    merchant: merchantMark(entry.merchant),
    cardLesson: textMark(message?.card && card_id && [message.card, card_id, entry.member_id].join('/')),
    messageKey: textMark(message?.key),
  };
}

const CIPHER = 'aes-256-cbc';
const IV_BYTES = 16;
const CONTENT_BYTES = 32;
const SEALED_BYTES = IV_BYTES + CONTENT_BYTES;
/** In base64, which needs no padding here, so that sealed glances can be joined as text. */
export const SEALED_GLANCE_LENGTH = (SEALED_BYTES / 3) * 4;

function encode(glance: Glance): Buffer {
  const bytes = Buffer.alloc(CONTENT_BYTES);
  bytes.writeUInt32LE(textMark(glance.id), 0);
  // A deleted entry's glance says nothing of it.
  if (!(glance.flags & FLAGS.live)) return bytes;
  bytes.writeUInt32LE(glance.flags, 4);
  bytes.writeInt32LE(glance.day, 8);
  bytes.writeInt32LE(glance.purchaseDay, 12);
  bytes.writeUInt16LE(glance.amount, 16);
  bytes.writeUInt16LE(glance.homeAmount, 18);
  bytes.writeUInt32LE(glance.merchant, 20);
  bytes.writeUInt32LE(glance.cardLesson, 24);
  bytes.writeUInt32LE(glance.messageKey, 28);
  return bytes;
}

function decode(id: string, bytes: DataView, at: number): Glance | undefined {
  if (at + CONTENT_BYTES > bytes.byteLength || bytes.getUint32(at, true) !== textMark(id)) return undefined;
  return {
    id,
    flags: bytes.getUint32(at + 4, true),
    day: bytes.getInt32(at + 8, true),
    purchaseDay: bytes.getInt32(at + 12, true),
    amount: bytes.getUint16(at + 16, true),
    homeAmount: bytes.getUint16(at + 18, true),
    merchant: bytes.getUint32(at + 20, true),
    cardLesson: bytes.getUint32(at + 24, true),
    messageKey: bytes.getUint32(at + 28, true),
  };
}

/**
 * Each glance has one length and a random IV, so that the database cannot even tell two equal ones. CBC is used because
 * thousands, joined, open in one call. It does not authenticate: a glance only chooses rows, which then open as ever.
 */
export class GlanceSeal {
  private readonly key: Buffer;

  constructor(householdKey: KeyObject) {
    this.key = Buffer.from(hkdfSync('sha256', householdKey, '', 'entry glances', 32));
  }

  seal(glance: Glance): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, iv).setAutoPadding(false);
    return Buffer.concat([iv, cipher.update(encode(glance))]).toString('base64');
  }

  /** Undefined for one that is not its entry's. */
  openAll(ids: string[], joined: string): (Glance | undefined)[] {
    // Each glance's IV is the block before it. The IVs themselves come out as noise, and are skipped.
    const decipher = createDecipheriv(CIPHER, this.key, Buffer.alloc(IV_BYTES)).setAutoPadding(false);
    const opened = decipher.update(Buffer.from(joined, 'base64'));
    const bytes = new DataView(opened.buffer, opened.byteOffset, opened.length);
    return ids.map((id, index) => decode(id, bytes, index * SEALED_BYTES + IV_BYTES));
  }
}

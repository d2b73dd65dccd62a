import { MERCHANT_LIMIT } from '../entities/transaction';
import { foldText } from './filter';

/** A merchant's name as an entry holds it: on one line, cut at the limit, and null when blank. */
export const fitMerchant = (name: string | null | undefined): string | null =>
  [...(name ?? '').normalize('NFC').replace(/\s+/g, ' ').trim()].slice(0, MERCHANT_LIMIT).join('').trim() || null;

/** The same for two spellings of one merchant. Empty for none. */
export const merchantKey = (name: string | null | undefined): string => (name ? foldText(name).replace(/\s/g, '') : '');

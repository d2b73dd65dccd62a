import { unparse } from 'papaparse';

import type { LedgerTable } from './ledger-table';

/** Without this mark Excel reads the file in the system's legacy encoding, which garbles Hangul and kana. */
const BYTE_ORDER_MARK = '\ufeff';

/** Japanese Excel also starts a formula at the full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export const ledgerCsv = ({ headings, rows }: LedgerTable): string =>
  BYTE_ORDER_MARK + unparse([headings, ...rows], { escapeFormulae: FORMULA_START });

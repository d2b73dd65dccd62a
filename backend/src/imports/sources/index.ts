import type { Source } from '../reading/source';
import { actual } from './actual';
import { banksalad } from './banksalad';
import { chase } from './chase';
import { familyLedger } from './family-ledger';
import { jcb } from './jcb';
import { koreanCards } from './korean-cards';
import { moneyForward } from './money-forward';
import { moneyManager } from './money-manager';
import { paypay } from './paypay';
import { rakuten } from './rakuten';
import { spliit, splitwise } from './shared-costs';
import { vpass } from './vpass';
import { weple } from './weple';
import { ynab } from './ynab';
import { zaim } from './zaim';

export const SOURCES: Source[] = [
  familyLedger,
  moneyManager,
  banksalad,
  weple,
  moneyForward,
  zaim,
  actual,
  ynab,
  splitwise,
  spliit,
  rakuten,
  vpass,
  jcb,
  paypay,
  ...koreanCards,
  chase,
];

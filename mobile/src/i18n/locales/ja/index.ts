import { assets } from './assets';
import { budgets } from './budgets';
import { cards } from './cards';
import { categories } from './categories';
import { clashes } from './clashes';
import { common } from './common';
import { currencies } from './currencies';
import { deleted } from './deleted';
import { entry } from './entry';
import { errors } from './errors';
import { home } from './home';
import { imports } from './imports';
import { install } from './install';
import { kit } from './kit';
import { ledger } from './ledger';
import { lock } from './lock';
import { messages } from './messages';
import { onboarding } from './onboarding';
import { rates } from './rates';
import { recurring } from './recurring';
import { reports } from './reports';
import { settings } from './settings';
import { settling } from './settling';
import { sharing } from './sharing';
import { signIn } from './sign-in';
import { sync } from './sync';
import { travel } from './travel';
import { wallet } from './wallet';

export const ja = {
  assets,
  budgets,
  cards,
  categories,
  clashes,
  common,
  currencies,
  deleted,
  entry,
  errors,
  home,
  imports,
  install,
  kit,
  ledger,
  lock,
  messages,
  onboarding,
  rates,
  recurring,
  reports,
  settings,
  settling,
  sharing,
  signIn,
  sync,
  travel,
  wallet,
};

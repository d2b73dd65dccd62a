import { normalizeEmail, readAs, type SignInPass, SignInRequest } from '@family-ledger/core';
import { AuthService } from '../auth/auth.service';
import { OperatorError } from '../common/operator-error';
import { say } from '../common/terminal';
import type { Settings } from '../config/settings';
import { printedPass } from '../mail/printed-pass';
import { createApp } from '../server/create-app';
import { hereOrByServer, markOf } from './server-jobs';
import { terminalQr } from './terminal-qr';

export function readEmail(typed: string): string {
  try {
    return normalizeEmail(readAs(SignInRequest, { email: typed }).email);
  } catch {
    throw new OperatorError('Give an email address, such as name@example.com');
  }
}

/** Makes the account if there is none. */
export function makePass(settings: Settings, email: string): Promise<SignInPass> {
  async function here() {
    const app = await createApp(settings);
    return app
      .get(AuthService)
      .passFromOperator(email)
      .finally(() => app.close());
  }
  return hereOrByServer(settings, here, { signIn: email, keyMark: markOf(settings.masterKey) });
}

export function showPass(email: string, pass: SignInPass): void {
  say(printedPass(email, pass));
  say(
    `Scan the QR code, open the link, or type the address and code. Any one works once, for ${pass.minutes} minutes.`,
  );
  say(terminalQr(pass.link, process.stdout.isTTY));
}

export async function signIn(settings: Settings, typed: string): Promise<void> {
  const email = readEmail(typed);
  showPass(email, await makePass(settings, email));
}

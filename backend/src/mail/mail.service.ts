import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from '../common/api-error';
import { faultCode } from '../common/faults';
import { Log } from '../common/log';
import { say } from '../common/terminal';
import { Settings } from '../config/settings';
import { signInMail } from './sign-in-mail';

const TIMEOUTS_MS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

const ADVICE: Record<string, string> = {
  EAUTH: 'The mail server refused the user name or password in SMTP_URL.',
  EENVELOPE: 'The mail server refused the sender (MAIL_FROM) or the recipient.',
  EMESSAGE: 'The mail server refused the message.',
};

const adviceFor = (error: unknown): string =>
  ADVICE[faultCode(error) ?? ''] ?? 'The mail server cannot be reached. Check the host, port and TLS mode in SMTP_URL.';

@Injectable()
export class MailService {
  private readonly transport?: Transporter;

  constructor(
    { mail }: Settings,
    private readonly log: Log,
  ) {
    this.transport = mail && createTransport(withTimeouts(mail.smtpUrl), { from: mail.from });
  }

  async sendSignInLink(address: string, link: string, minutes: number, language: string): Promise<void> {
    if (!this.transport) return say(`Sign-in link for ${address}: ${link}`);
    try {
      await this.transport.sendMail({ to: { name: '', address }, ...signInMail(link, minutes, language) });
    } catch (error) {
      this.log.warn('mail failed', { code: faultCode(error), advice: adviceFor(error) });
      throw new ApiError(503, 'mail_failed', 'The sign-in mail could not be sent.');
    }
  }

  /** Tells the operator at start-up, before a member finds out. A mail outage never stops the ledger. */
  async announce(): Promise<void> {
    if (!this.transport) return say('No SMTP_URL is set, so sign-in links are printed here.');
    await this.transport.verify().catch((error: unknown) => say(`Sign-in mail will fail. ${adviceFor(error)}`));
  }
}

function withTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const [name, ms] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
  }
  return url.href;
}

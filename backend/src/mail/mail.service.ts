import type { SignInOptions, SignInPass } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import type { Transporter } from 'nodemailer';
import { ApiError } from '../common/api-error';
import { faultCode } from '../common/faults';
import { Log } from '../common/log';
import { say } from '../common/terminal';
import { Settings } from '../config/settings';
import { printedPass } from './printed-pass';
import { signInMail } from './sign-in-mail';
import { adviceFor, openTransport } from './smtp';

const CHECK_HOLDS_MS = 60_000;

const WITHOUT_MAIL = {
  terminal: 'No SMTP_URL is set, so sign-in links and codes are printed here.',
  operator: 'No SMTP_URL is set. Make each sign-in link and code with "family-ledger sign-in EMAIL".',
};

@Injectable()
export class MailService {
  readonly delivery: SignInOptions['delivery'];
  private readonly transport?: Transporter;
  private lastCheck?: { at: number; outcome: Promise<unknown> };

  constructor(
    { mail, production }: Settings,
    private readonly log: Log,
  ) {
    this.transport = mail && openTransport(mail);
    if (mail) this.delivery = 'mail';
    else this.delivery = production ? 'operator' : 'terminal';
  }

  async sendSignInLink(address: string, pass: SignInPass, language: string): Promise<void> {
    if (this.delivery === 'terminal') return say(printedPass(address, pass));
    await this.transport
      ?.sendMail({ to: { name: '', address }, ...signInMail(pass, language) })
      .catch((error: unknown) => this.refuse(error));
  }

  /** Fails as sending would, and sends nothing. The outcome holds a while, so strangers cannot pester the mail server. */
  async checkReachable(): Promise<void> {
    if (!this.transport) return;
    if (!this.lastCheck || Date.now() - this.lastCheck.at > CHECK_HOLDS_MS)
      this.lastCheck = { at: Date.now(), outcome: this.transport.verify() };
    await this.lastCheck.outcome.catch((error: unknown) => this.refuse(error));
  }

  /** Tells the operator at start-up, before a member finds out. A mail outage never stops the ledger. */
  async announce(): Promise<void> {
    if (this.delivery !== 'mail') return say(WITHOUT_MAIL[this.delivery]);
    await this.transport?.verify().catch((error: unknown) => say(`Sign-in mail will fail. ${adviceFor(error)}`));
  }

  private refuse(error: unknown): never {
    this.log.warn('mail failed', { code: faultCode(error), advice: adviceFor(error) });
    throw new ApiError(503, 'mail_failed', 'The sign-in mail could not be sent.');
  }
}

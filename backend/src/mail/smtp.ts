import { createTransport, type Transporter } from 'nodemailer';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';
import type { MailSettings } from '../config/settings';

const TIMEOUTS_MS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

const ADVICE: Record<string, string> = {
  EAUTH: 'The mail server refused the user name or password in SMTP_URL.',
  EENVELOPE: 'The mail server refused the sender (MAIL_FROM) or the recipient.',
  EMESSAGE: 'The mail server refused the message.',
};

export const adviceFor = (error: unknown): string =>
  ADVICE[faultCode(error) ?? ''] ?? 'The mail server cannot be reached. Check the host, port and TLS mode in SMTP_URL.';

export function openTransport({ smtpUrl, from }: MailSettings): Transporter {
  const url = new URL(smtpUrl);
  for (const [name, ms] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
  }
  return createTransport(url.href, { from });
}

export async function sendTestMail(mail: MailSettings, address: string): Promise<void> {
  const transport = openTransport(mail);
  try {
    await transport.sendMail({
      to: { name: '', address },
      subject: 'Family Ledger can send mail',
      text: 'This is the test message from "family-ledger setup". Sign-in mail will come from this sender.\n',
    });
  } catch (error) {
    throw new OperatorError(`The test message was not sent. ${adviceFor(error)}`);
  } finally {
    transport.close();
  }
}

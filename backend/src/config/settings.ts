import type { LevelWithSilent } from 'pino';

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

export interface AppleSettings {
  /** The app's bundle id, which identity tokens name as their audience. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
  baseUrl: string;
}

/** Everything the operator can set, already checked. The class is its own injection token. */
export abstract class Settings {
  abstract readonly production: boolean;
  abstract readonly host: string;
  abstract readonly port: number;
  /** Without a closing slash. */
  abstract readonly publicUrl: string;
  /** With `invite`, only the first account is made without an invite code or the operator's command. */
  abstract readonly signUp: 'open' | 'invite';
  abstract readonly trustedProxies: number;
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string;
  abstract readonly backupDir: string;
  abstract readonly automaticBackups: boolean;
  abstract readonly masterKey: Buffer;
  /** Where the master key was read from, unless it came from LEDGER_KEY. */
  abstract readonly keyFile?: string;
  abstract readonly mail?: MailSettings;
  abstract readonly apple?: AppleSettings;
  abstract readonly ratesFeedUrl?: string;
  abstract readonly webDir: string;
  /** The one outside origin that the web app may reach. */
  abstract readonly crashReportOrigin?: string;
  abstract readonly logLevel: LevelWithSilent;
}

export type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

import { Injectable } from '@nestjs/common';
import pino from 'pino';
import { Settings } from '../config/settings';
import { describeFault } from './faults';

type Fields = Record<string, string | number | boolean | undefined>;

/** JSON lines on standard error. Pass counts, codes and route patterns: never ledger content, addresses or tokens. */
@Injectable()
export class Log {
  private readonly logger: pino.Logger;

  constructor(settings: Settings) {
    this.logger = pino(
      {
        level: settings.logLevel,
        base: undefined,
        timestamp: pino.stdTimeFunctions.isoTime,
        formatters: { level: (level) => ({ level }) },
      },
      process.stderr,
    );
  }

  info(event: string, fields: Fields = {}): void {
    this.logger.info(fields, event);
  }

  warn(event: string, fields: Fields = {}): void {
    this.logger.warn(fields, event);
  }

  error(event: string, fields: Fields = {}): void {
    this.logger.error(fields, event);
  }

  failure(event: string, error: unknown, fields: Fields = {}): void {
    this.logger.error({ ...fields, fault: describeFault(error) }, event);
  }
}

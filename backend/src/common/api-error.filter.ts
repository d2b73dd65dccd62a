import { Refusal } from '@family-ledger/core';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { Request, Response } from 'express';
import { StorageWatch } from '../health/storage-watch';
import { ApiError } from './api-error';
import { LimitPassed } from './attempt-limiter';
import { causesOf, faultCode } from './faults';
import { Log } from './log';

const DISK_FULL = '53100';
// Socket errors, and PostgreSQL's classes for a lost connection, exhausted resources, a closed database and a shutdown.
const OUTAGE_CODE = /^(ECONN|ETIMEDOUT|EPIPE|EHOST|ENET|ENOTFOUND|EAI_AGAIN|08...$|53...$|55000$|57P..$)/;
// node-postgres gives these two no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)/;

/** Answers every failure as `{status, code, message}`, and logs it by route pattern. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  constructor(
    private readonly log: Log,
    private readonly storage: StorageWatch,
  ) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message } = faultCode(error) === DISK_FULL ? this.storage.reportFull() : toApiError(error);
    const route = (request.route as { path?: string } | undefined)?.path;
    const fields = { method: request.method, route, status, code };
    if (status === 503 && error instanceof ApiError) this.log.warn('request refused', { ...fields, reason: message });
    else if (status >= 500) this.log.failure('request failed', error, fields);
    else this.log.info('request refused', fields);

    if (response.headersSent) return void response.destroy();
    if (error instanceof LimitPassed) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(status).set('Cache-Control', 'no-store').json({ status, code, message });
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError(422, error.code, 'A ledger rule turned the request down.');
  const status = statusOf(error);
  if (status === 404) return new ApiError(404, 'not_found', 'There is nothing at this address.');
  if (status === 413) return new ApiError(413, 'too_large', 'The request body is too large.');
  if (status >= 400 && status < 500) return new ApiError(status, 'bad_request', 'The request cannot be read.');
  if (isOutage(error)) return new ApiError(503, 'unavailable', 'The database does not answer. Try again shortly.');
  return new ApiError(500, 'internal', 'The server failed. Its log has the details.');
}

/** Nest's exceptions carry a status, and so do the errors of Express and its body parser. */
function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return typeof error === 'object' && error !== null && 'status' in error ? Number(error.status) : 500;
}

const isOutage = (error: unknown): boolean =>
  OUTAGE_CODE.test(faultCode(error) ?? '') || causesOf(error).some(({ message }) => OUTAGE_MESSAGE.test(message));

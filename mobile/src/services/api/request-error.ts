import { type ApiErrorBody, type ErrorCode, Refusal } from '@family-ledger/core';
import { isAxiosError } from 'axios';

/** A request that failed. `status` is 0 when no answer came. */
export class RequestError extends Refusal {
  constructor(
    readonly status: number,
    code: ErrorCode,
  ) {
    super(code);
  }
}

export function toRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error)) return error;
  if (!error.response) return new RequestError(0, 'offline');
  // An answer without a code came from a proxy or a hotel's portal, and must not be taken for the backend's word.
  return new RequestError(error.response.status, error.response.data?.code ?? 'unavailable');
}

/** What to tell the member about anything that was thrown. */
export const errorCode = (error: unknown): ErrorCode => (error instanceof Refusal ? error.code : 'internal');

/** True when the backend itself answered with that status. */
export const isAnswer = (error: unknown, status: number): boolean =>
  error instanceof RequestError && error.status === status && error.code !== 'unavailable';

/** True when the backend's answer never came, so the request may or may not have worked. */
export const isUnanswered = (error: unknown): error is RequestError =>
  error instanceof RequestError && (error.code === 'offline' || error.code === 'unavailable');

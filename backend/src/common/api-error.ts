import type { ErrorCode } from '@family-ledger/core';

/** A refusal, answered as `{status, code, message}`. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

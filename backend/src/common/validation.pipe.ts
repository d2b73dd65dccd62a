import { FIELD_ERRORS } from '@family-ledger/core';
import { type ValidationError, ValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error';

/** Checks bodies and queries against their classes. A rule whose message is one of core's codes answers with it. */
export const createValidationPipe = () =>
  new ValidationPipe({ transform: true, whitelist: true, stopAtFirstError: true, exceptionFactory: toRefusal });

function toRefusal(errors: ValidationError[]): ApiError {
  const faults = errors.flatMap((error) => faultsOf(error, error.property)).slice(0, 5);
  const code = FIELD_ERRORS.find((known) => known === faults[0]?.reason) ?? 'bad_request';
  return new ApiError(400, code, faults.map(({ path, reason }) => `${path}: ${reason}`).join('; '));
}

function faultsOf(error: ValidationError, path: string): { path: string; reason: string }[] {
  return [
    ...Object.values(error.constraints ?? {}).map((reason) => ({ path, reason })),
    ...(error.children ?? []).flatMap((child) => faultsOf(child, `${path}.${child.property}`)),
  ];
}

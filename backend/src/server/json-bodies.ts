import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { json } from 'express';
import { ApiError } from '../common/api-error';

const MAX_DEPTH = 12;
const readChanges = json({ limit: '8mb' });
const readSmallBody = json({ limit: '16kb' });

/** Parses a JSON object of bounded size and depth. Only a batch of changes may be large. */
export const jsonBodies: RequestHandler[] = [
  (request, response, next) => (request.path === '/changes' ? readChanges : readSmallBody)(request, response, next),
  checkShape,
];

function checkShape(request: Request, _: Response, next: NextFunction): void {
  if (Array.isArray(request.body)) throw new ApiError(400, 'bad_request', 'The body must be a JSON object.');
  // Validation walks a body recursively, so unbounded nesting would overflow the stack.
  if (isDeeperThan(request.body, MAX_DEPTH)) throw new ApiError(400, 'bad_request', 'The body is nested too deeply.');
  next();
}

function isDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => isDeeperThan(child, depth - 1));
}

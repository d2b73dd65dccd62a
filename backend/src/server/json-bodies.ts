import { promisify } from 'node:util';
import { type CallHandler, type ExecutionContext, Injectable, type NestInterceptor, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { json, type Request, type Response } from 'express';
import { ApiError } from '../common/api-error';
import { type JsonLimits, passedLimit } from '../common/json-shape';

const LARGE_BODY = Symbol('large body');
const LIMITS: JsonLimits = { depth: 12, containers: 100_000, values: 500_000 };

/** Lets a route take 8 MB of JSON in place of 16 kB. */
export const LargeBody = () => SetMetadata(LARGE_BODY, true);

function verify(_request: unknown, _response: unknown, bytes: Buffer, charset: string): void {
  if (charset !== 'utf-8') throw new ApiError(415, 'bad_request', 'The body must be UTF-8.');
  const passed = passedLimit(bytes, LIMITS);
  if (passed === 'depth') throw new ApiError(400, 'bad_request', 'The body is nested too deeply.');
  if (passed) throw new ApiError(413, 'too_large', 'The body holds too many values.');
}

const readLarge = promisify(json({ limit: '8mb', verify }));
const readSmall = promisify(json({ limit: '16kb', verify }));

/** Parses a JSON object of bounded size and shape. It runs after the guards, so a refused caller's body is never read. */
@Injectable()
export class JsonBodies implements NestInterceptor {
  constructor(private readonly reflector: Reflector) {}

  async intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<Request>();
    const read = this.reflector.get<boolean | undefined>(LARGE_BODY, context.getHandler()) ? readLarge : readSmall;
    await read(request, context.switchToHttp().getResponse<Response>());
    if (Array.isArray(request.body)) throw new ApiError(400, 'bad_request', 'The body must be a JSON object.');
    return next.handle();
  }
}

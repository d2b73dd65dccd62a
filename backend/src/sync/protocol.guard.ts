import { isTooOld, PROTOCOL_HEADER } from '@family-ledger/core';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { PUBLIC_ROUTE } from '../auth/caller';
import { ApiError } from '../common/api-error';

/** An app that is too old may still sign in and out, so that it can say why nothing else works. */
@Injectable()
export class ProtocolGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    if (!isTooOld(context.switchToHttp().getRequest<Request>().get(PROTOCOL_HEADER))) return true;
    if (this.reflector.getAllAndOverride<boolean>(PUBLIC_ROUTE, [context.getHandler(), context.getClass()]))
      return true;
    throw new ApiError(426, 'app_outdated', 'This backend needs a newer app.');
  }
}

import { type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { ApiError } from '../common/api-error';
import { PUBLIC_ROUTE } from './caller';

@Injectable()
export class SignedInGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  override canActivate(context: ExecutionContext) {
    const isPublic = this.reflector.getAllAndOverride<boolean>(PUBLIC_ROUTE, [
      context.getHandler(),
      context.getClass(),
    ]);
    return isPublic || super.canActivate(context);
  }

  override handleRequest<Caller>(error: unknown, caller: Caller | false): Caller {
    // A database fault must not look like an expired session, which would sign the member out.
    if (error) throw error;
    if (!caller) throw new ApiError(401, 'unauthorized', 'The access token is missing, expired or revoked.');
    return caller;
  }
}

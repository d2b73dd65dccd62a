import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';
import passport from 'passport';
import { ApiError } from '../common/api-error';
import { AccessTokenStrategy } from './access-token.strategy';
import { type Caller, PUBLIC_ROUTE } from './caller';

@Injectable()
export class SignedInGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly strategy: AccessTokenStrategy,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride<boolean>(PUBLIC_ROUTE, [context.getHandler(), context.getClass()]))
      return true;
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    const caller = await this.authenticate(request, http.getResponse<Response>());
    if (!caller) throw new ApiError(401, 'unauthorized', 'The access token is missing, expired or revoked.');
    request.user = caller;
    return true;
  }

  /** Rejects on a database fault, which must not look like an expired session and sign the member out. */
  private authenticate(request: Request, response: Response): Promise<Caller | false> {
    return new Promise((resolve, reject) => {
      const settle = (error: unknown, caller: Caller | false) => (error ? reject(error) : resolve(caller));
      // Passport writes each request's callbacks onto the strategy that it is given, so each request needs its own.
      const strategy = Object.create(this.strategy) as AccessTokenStrategy;
      passport.authenticate(strategy, { session: false }, settle)(request, response, reject);
    });
  }
}

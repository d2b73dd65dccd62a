import { Injectable } from '@nestjs/common';
import { ExtractJwt, Strategy, type VerifiedCallback } from 'passport-jwt';
import { Settings } from '../config/settings';
import { type AccessClaims, accessTokenKey } from './access-token-key';
import type { SessionCaller } from './caller';
import { SessionsService } from './sessions.service';

/** A token dies with its session: at sign-out, when the account is deleted, and when a backup is restored. */
async function callerOf({ sub, sid }: AccessClaims, sessions: SessionsService): Promise<SessionCaller | false> {
  return (await sessions.isOpen(sid)) && { userId: sub, sessionId: sid };
}

/** Not registered with Passport, whose list of strategies is shared by every backend in the process. */
@Injectable()
export class AccessTokenStrategy extends Strategy {
  constructor(settings: Settings, sessions: SessionsService) {
    super(
      {
        jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
        // passport-jwt hands this to jsonwebtoken, which takes key objects although the types here do not say so.
        secretOrKey: accessTokenKey(settings) as unknown as Buffer,
        algorithms: ['HS256'],
      },
      (claims: AccessClaims, done: VerifiedCallback) => {
        callerOf(claims, sessions).then((caller) => done(null, caller), done);
      },
    );
  }
}

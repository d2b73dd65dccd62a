import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { Settings } from '../config/settings';
import { type AccessClaims, accessTokenKey } from './access-token-key';
import type { Caller } from './caller';
import { SessionsService } from './sessions.service';

@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    settings: Settings,
    private readonly sessions: SessionsService,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // passport-jwt hands this to jsonwebtoken, which takes key objects although the types here do not say so.
      secretOrKey: accessTokenKey(settings) as unknown as Buffer,
      algorithms: ['HS256'],
    });
  }

  /** A token dies with its session: at sign-out, when the account is deleted, and when a backup is restored. */
  async validate({ sub, sid }: AccessClaims): Promise<Caller | null> {
    return (await this.sessions.isOpen(sid)) ? { userId: sub } : null;
  }
}

import { createPrivateKey } from 'node:crypto';
import { normalizeEmail } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { createRemoteJWKSet, decodeJwt, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey, SignJWT } from 'jose';
import { ApiError } from '../common/api-error';
import { Log } from '../common/log';
import { type AppleSettings, Settings } from '../config/settings';
import type { AppleSignInDto } from './auth.dto';

const ISSUER = 'https://appleid.apple.com';

export interface AppleIdentity {
  subject: string;
  /** Set only when Apple vouches for the address. */
  email?: string;
  /** What Apple takes to revoke the sign-in. */
  refreshToken: string;
}

const refused = (reason: string) => new ApiError(401, 'apple_failed', reason);
const unreachable = () => new ApiError(503, 'apple_failed', 'Apple does not answer. Try again shortly.');

@Injectable()
export class AppleClient {
  private readonly apple?: AppleSettings;
  private keys?: JWTVerifyGetKey;

  constructor(
    settings: Settings,
    private readonly log: Log,
  ) {
    this.apple = settings.apple;
  }

  /** Checks the identity token, then spends the one-time code, so that a copied request cannot sign in again. */
  async identify({ identity_token, authorization_code, nonce }: AppleSignInDto): Promise<AppleIdentity> {
    if (!this.apple) throw refused('Apple sign-in is not set up on this server.');
    const claims = await this.verify(this.apple, identity_token);
    if (claims.nonce !== nonce) throw refused('The nonce does not match the identity token.');

    const grant = await this.post(this.apple, 'token', { grant_type: 'authorization_code', code: authorization_code });
    if (!grant?.refresh_token || !grant.id_token) throw refused('Apple refused the authorization code.');
    if (!claims.sub || decodeJwt(grant.id_token).sub !== claims.sub) throw refused('The code is for someone else.');

    const { email, email_verified } = claims;
    const verified = typeof email === 'string' && String(email_verified) === 'true';
    return {
      subject: claims.sub,
      email: verified ? normalizeEmail(email) : undefined,
      refreshToken: grant.refresh_token,
    };
  }

  /** Throws only while Apple is unreachable. A token that Apple turns down has nothing left to revoke. */
  async revoke(token: string): Promise<void> {
    if (this.apple) await this.post(this.apple, 'revoke', { token, token_type_hint: 'refresh_token' });
  }

  private async verify({ baseUrl, clientId }: AppleSettings, token: string): Promise<JWTPayload> {
    const keys = (this.keys ??= createRemoteJWKSet(new URL('/auth/keys', baseUrl)));
    let keysFailed = false;
    const findKey: JWTVerifyGetKey = async (...args) => {
      try {
        return await keys(...args);
      } catch (error) {
        keysFailed = !(error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys);
        throw error;
      }
    };
    try {
      const rules = { issuer: ISSUER, audience: clientId, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };
      return (await jwtVerify(token, findKey, rules)).payload;
    } catch {
      throw keysFailed ? unreachable() : refused('The identity token is not valid.');
    }
  }

  /** Apple's answer, or null when it turns the request down. */
  private async post(apple: AppleSettings, action: 'token' | 'revoke', fields: Record<string, string>) {
    const response = await fetch(new URL(`/auth/${action}`, apple.baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: apple.clientId, client_secret: await clientSecret(apple), ...fields }),
      signal: AbortSignal.timeout(10_000),
    }).catch(() => Promise.reject(unreachable()));
    if (!response.ok && response.status !== 400) throw unreachable();

    const answer = (await response.json().catch(() => ({}))) as Record<string, string | undefined>;
    if (answer.error === 'invalid_client') {
      this.log.warn('Apple refused this server', {
        advice: 'Check the APPLE_ settings against the developer account.',
      });
    }
    return response.ok ? answer : null;
  }
}

const clientSecret = ({ clientId, teamId, keyId, privateKey }: AppleSettings): Promise<string> =>
  new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));

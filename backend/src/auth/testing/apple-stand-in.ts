import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';
import express from 'express';
import { exportJWK, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { type LoopbackServer, serveOnLoopback } from '../../common/testing/loopback';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_ID = 'app.familyledger';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

export const newSigningKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Apple's key, token and revoke endpoints, written from their documentation. It has never been compared with Apple. */
export class AppleStandIn {
  down = false;
  /** The user behind each refresh token that has been given out and not revoked. */
  readonly grants = new Map<string, string>();
  private readonly codes = new Map<string, string>();
  private readonly signingKey = newSigningKey();
  private readonly developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private server?: LoopbackServer;

  /** Gives the backend's APPLE_ settings. */
  async open(): Promise<NodeJS.ProcessEnv> {
    this.server = await serveOnLoopback(this.routes());
    return {
      APPLE_URL: this.server.url,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: this.developerKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    };
  }

  async close(): Promise<void> {
    await this.server?.close();
  }

  /** What the phone gets from Apple's sheet, and posts to /auth/apple. */
  async credential(claims: JWTPayload & { sub: string }, key?: KeyObject) {
    const nonce = randomUUID();
    const authorization_code = randomUUID();
    this.codes.set(authorization_code, claims.sub);
    return { identity_token: await this.identityToken({ nonce, ...claims }, key), authorization_code, nonce };
  }

  private identityToken(claims: JWTPayload, key = this.signingKey.privateKey): Promise<string> {
    return new SignJWT({ iss: ISSUER, aud: CLIENT_ID, exp: Math.floor(Date.now() / 1000) + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);
  }

  private routes() {
    return express()
      .use(express.urlencoded(), (_, response, next) => (this.down ? response.sendStatus(503) : next()))
      .get('/auth/keys', async (_, response) => {
        response.json({ keys: [{ ...(await exportJWK(this.signingKey.publicKey)), kid: 'current', alg: 'RS256' }] });
      })
      .use(async ({ body }, response, next) => {
        const rules = { issuer: TEAM_ID, subject: CLIENT_ID, audience: ISSUER, algorithms: ['ES256'] };
        const secret = await jwtVerify(body.client_secret, this.developerKey.publicKey, rules).catch(() => undefined);
        if (secret?.protectedHeader.kid === KEY_ID && body.client_id === CLIENT_ID) next();
        else response.status(400).json({ error: 'invalid_client' });
      })
      .post('/auth/token', async ({ body }, response) => {
        const sub = body.grant_type === 'authorization_code' && this.codes.get(body.code);
        if (!sub) return void response.status(400).json({ error: 'invalid_grant' });
        const refresh_token = randomUUID();
        this.codes.delete(body.code);
        this.grants.set(refresh_token, sub);
        response.json({ refresh_token, id_token: await this.identityToken({ sub }) });
      })
      .post('/auth/revoke', ({ body }, response) => {
        this.grants.delete(body.token);
        response.end();
      });
  }
}

import type { Tokens } from '@family-ledger/core';
import type { AxiosRequestConfig } from 'axios';
import type { Send } from './http';
import { errorCode, isAnswer, RequestError } from './request-error';

/** Where one user's tokens are kept. `read` gives null once that user is no longer the one signed in. */
export interface TokenKeeper {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  expire(accountDeleted: boolean): Promise<void>;
}

/** Sends as the keeper's user. A 401 starts one refresh for all waiting requests; only a refused one ends the session. */
export function authorize(send: Send, keeper: TokenKeeper): Send {
  let accessToken: string | undefined;
  let refreshing: Promise<string> | undefined;

  async function stored(): Promise<Tokens> {
    const tokens = await keeper.read();
    if (tokens) return tokens;
    await keeper.expire(false);
    throw new RequestError(401, 'session_expired');
  }

  async function refresh(): Promise<string> {
    const { access_token, refresh_token } = await stored();
    // The old access token lets the backend tell a deleted account from an ended session.
    const headers = { Authorization: `Bearer ${access_token}` };
    try {
      const tokens = await send<Tokens>({ method: 'post', url: '/auth/refresh', data: { refresh_token }, headers });
      await keeper.write(tokens);
      return (accessToken = tokens.access_token);
    } catch (error) {
      if (!isAnswer(error, 401)) throw error;
      const deleted = errorCode(error) === 'account_deleted';
      await keeper.expire(deleted);
      throw new RequestError(401, deleted ? 'account_deleted' : 'session_expired');
    }
  }

  return async <Answer>(request: AxiosRequestConfig) => {
    const attempt = (token: string) =>
      send<Answer>({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
    const used = (accessToken ??= (await stored()).access_token);
    try {
      return await attempt(used);
    } catch (error) {
      if (!isAnswer(error, 401)) throw error;
      if (accessToken !== used) return attempt(accessToken);
      refreshing ??= refresh().finally(() => (refreshing = undefined));
      return attempt(await refreshing);
    }
  };
}

import { createHttp, type Send, sendThrough } from './http';
import { signInRoutes } from './routes';
import { serverUrl } from './server-url';

export const http = createHttp(serverUrl);
const send = sendThrough(http);

/** A sender is tied to one server, so that a late request cannot carry anything to the next. */
export const sendTo =
  (baseURL: string): Send =>
  (request) =>
    send({ ...request, baseURL });

export const signInApiAt = (server: string) => signInRoutes(sendTo(server));

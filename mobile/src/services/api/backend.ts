import { createHttp, sendThrough } from './http';
import { signInRoutes } from './routes';
import { serverUrl } from './server-url';

export const http = createHttp(serverUrl);
export const send = sendThrough(http);
export const signInApi = signInRoutes(send);

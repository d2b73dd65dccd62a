import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Backend } from './backend';

/** The site block of docs/hosting.md, on loopback and with Caddy's own certificate, which it installs nowhere. */
const caddyfile = (publicUrl: string, backend: Backend) => `{
  admin off
  auto_https disable_redirects
  skip_install_trust
}
${publicUrl} {
  bind 127.0.0.1
  tls internal
  reverse_proxy ${new URL(backend.url).host}
}
`;

/** Serves the backend over https. Gives the function that stops doing so. */
export async function startCaddy(publicUrl: string, backend: Backend): Promise<() => Promise<unknown>> {
  const file = join(backend.folder, 'Caddyfile');
  writeFileSync(file, caddyfile(publicUrl, backend));
  const caddy = spawn('caddy', ['run', '--config', file], { env: { PATH: process.env.PATH, HOME: backend.folder } });
  const closed = once(caddy, 'close');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    caddy.stderr.on('data', (text) => (log += text).includes('certificate obtained successfully') && resolve());
    closed.then(() => reject(new Error(`Caddy stopped:\n${log}`)), reject);
  });
  return () => {
    caddy.kill('SIGKILL');
    return closed;
  };
}

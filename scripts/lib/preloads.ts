import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const FONT = 'rel="preload" as="font" crossorigin';
const HINTS: [file: RegExp, attributes: string][] = [
  // A worker cannot take a page's preload, but finds a prefetched file in the browser's cache.
  [/worker-\w+\.js$|\.wasm$/, 'rel="prefetch"'],
  [/\.ttf$/, FONT],
  // The part of the text font that holds digits and Latin letters.
  [/subset\.117\.woff2$/, FONT],
];

/** Has the browser fetch SQLite and the first fonts beside the app's script, rather than after it has run. */
export function addPreloads(folder: string): void {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();
  const links = HINTS.flatMap(([file, attributes]) =>
    names.filter((name) => file.test(name)).map((name) => `<link ${attributes} href="/${name.replaceAll(sep, '/')}">`),
  );
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('\n')}\n</head>`));
}

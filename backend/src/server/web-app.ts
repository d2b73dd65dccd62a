import express, { type Request, type RequestHandler, Router } from 'express';
import helmet from 'helmet';
import type { Settings } from '../config/settings';

const API_PATH = /^\/(auth|changes|health|households|imports|inbox|me|rates|sync|transactions)(\/|$)/i;
const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const LINKED_PAGES = ['/', '/sign-in'];

/** Serves the app's web build. API requests pass straight through: they never touch the disk or get a page. */
export function webApp(settings: Settings): RequestHandler {
  const pages = Router().use(
    securityHeaders(settings),
    express.static(settings.webDir, {
      index: false,
      redirect: false,
      setHeaders: (response, file) => {
        response.setHeader('Cache-Control', cachingOf(file));
      },
    }),
    (request, response, next) => {
      if (!wantsScreen(request)) return next();
      response.sendFile('index.html', { root: settings.webDir, headers: { 'Cache-Control': 'no-cache' } });
    },
  );
  return (request, response, next) => {
    // By this the service worker tells the server's own answers from a captive portal's or a proxy's.
    response.setHeader('X-Family-Ledger', '1');
    if (!API_PATH.test(request.path)) return pages(request, response, next);
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
  };
}

function cachingOf(file: string): string {
  if (CONTENT_HASH.test(file)) return 'public,max-age=31536000,immutable';
  // The font's many small files keep their maker's names, which have no hash.
  return file.endsWith('.woff2') ? 'public,max-age=604800' : 'no-cache';
}

/** A browser opening one of the app's screens, as opposed to a script or client asking for what is not there. */
function wantsScreen({ method, path, headers }: Request): boolean {
  if ((method !== 'GET' && method !== 'HEAD') || /^\/docs\b/.test(path)) return false;
  return LINKED_PAGES.includes(path) || (headers.accept?.includes('text/html') ?? false);
}

function securityHeaders({ publicUrl, crashReportOrigin }: Settings): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite runs as WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and expo-font add style elements as the app runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        connectSrc: crashReportOrigin ? ["'self'", crashReportOrigin] : ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { constants } from 'node:zlib';
import { AppModule } from '../app.module';
import type { Settings } from '../config/settings';
import { serveApiDocs } from './api-docs';
import { jsonBodies } from './json-bodies';
import { webApp } from './web-app';

/** The whole backend with its database open and migrated, ready to listen. */
export async function createApp(settings: Settings): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(settings), {
    bodyParser: false,
    logger: false,
    abortOnError: false,
  });
  app.disable('x-powered-by');
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies);
  app.use(compression({ brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } }));
  app.use(webApp(settings), ...jsonBodies);
  serveApiDocs(app);
  return app.init();
}

import 'reflect-metadata';
import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { constants } from 'node:zlib';
import { AppModule } from '../app.module';
import type { Settings } from '../config/settings';
import { Database } from '../database/database';
import { LongWork } from '../ledger/long-work';
import { serveApiDocs } from './api-docs';
import { webApp } from './web-app';

const assemble = (settings: Settings) =>
  NestFactory.create<NestExpressApplication>(AppModule.register(settings), {
    bodyParser: false,
    logger: false,
    abortOnError: false,
  });

/** The backend's services for one job of upkeep. Unlike a start, it neither loads rates nor prices entries. */
export async function openServices(settings: Settings): Promise<INestApplicationContext> {
  await Database.checkServed(settings);
  const app = await assemble(settings);
  await app.get(LongWork).onModuleInit();
  return app;
}

/** The whole backend with its database open and migrated, ready to listen. */
export async function createApp(settings: Settings): Promise<NestExpressApplication> {
  const app = await assemble(settings);
  app.disable('x-powered-by');
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies);
  app.use(compression({ brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } }));
  app.use(webApp(settings));
  serveApiDocs(app);
  return app.init();
}

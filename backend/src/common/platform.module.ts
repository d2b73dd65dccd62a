import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AuthModule } from '../auth/auth.module';
import { Settings } from '../config/settings';
import { HealthController } from '../health/health.controller';
import { StorageWatch } from '../health/storage-watch';
import { RatesModule } from '../rates/rates.module';
import { JsonBodies } from '../server/json-bodies';
import { ApiErrorFilter } from './api-error.filter';
import { AttemptLimiter } from './attempt-limiter';
import { Log } from './log';
import { Secrets } from './secrets';
import { Shutdown } from './shutdown';
import { createValidationPipe } from './validation.pipe';

/** What every feature stands on: settings, logs, errors, validation, sign-in and rates. */
@Module({})
export class PlatformModule {
  static register(settings: Settings): DynamicModule {
    return {
      module: PlatformModule,
      global: true,
      imports: [ScheduleModule.forRoot(), AuthModule, RatesModule],
      controllers: [HealthController],
      providers: [
        { provide: Settings, useValue: settings },
        { provide: APP_FILTER, useClass: ApiErrorFilter },
        { provide: APP_INTERCEPTOR, useClass: JsonBodies },
        { provide: APP_PIPE, useFactory: createValidationPipe },
        AttemptLimiter,
        Log,
        Secrets,
        Shutdown,
        StorageWatch,
      ],
      exports: [Settings, AttemptLimiter, Log, Secrets, Shutdown, StorageWatch, AuthModule, RatesModule],
    };
  }
}

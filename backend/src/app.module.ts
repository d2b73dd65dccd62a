import { type DynamicModule, Module } from '@nestjs/common';
import { BackupModule } from './backup/backup.module';
import { PlatformModule } from './common/platform.module';
import type { Settings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { HouseholdsModule } from './households/households.module';
import { ImportsModule } from './imports/imports.module';
import { InboxModule } from './inbox/inbox.module';
import { MeModule } from './me/me.module';
import { SyncModule } from './sync/sync.module';

@Module({})
export class AppModule {
  static register(settings: Settings): DynamicModule {
    return {
      module: AppModule,
      imports: [
        PlatformModule.register(settings),
        DatabaseModule,
        BackupModule,
        HouseholdsModule,
        ImportsModule,
        InboxModule,
        MeModule,
        SyncModule,
      ],
    };
  }
}

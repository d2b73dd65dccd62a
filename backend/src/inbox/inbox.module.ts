import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { SyncModule } from '../sync/sync.module';
import { InboxKeysService } from './inbox-keys.service';
import { InboxController } from './inbox.controller';
import { InboxService } from './inbox.service';

@Module({
  imports: [LedgerModule, SyncModule],
  controllers: [InboxController],
  providers: [InboxKeysService, InboxService],
})
export class InboxModule {}

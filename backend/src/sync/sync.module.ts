import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { ChangesService } from './changes.service';
import { HeldPolls } from './held-polls';
import { PendingFiller } from './pending-filler';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [LedgerModule],
  controllers: [SyncController],
  providers: [ChangesService, HeldPolls, PendingFiller, SyncService],
})
export class SyncModule {}

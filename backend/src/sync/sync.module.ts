import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { LedgerModule } from '../ledger/ledger.module';
import { ChangesService } from './changes.service';
import { HeldPolls } from './held-polls';
import { LedgerSweeper } from './ledger.sweeper';
import { PendingFiller } from './pending-filler';
import { ProtocolGuard } from './protocol.guard';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [LedgerModule],
  controllers: [SyncController],
  providers: [
    { provide: APP_GUARD, useClass: ProtocolGuard },
    ChangesService,
    HeldPolls,
    LedgerSweeper,
    PendingFiller,
    SyncService,
  ],
  exports: [ChangesService],
})
export class SyncModule {}

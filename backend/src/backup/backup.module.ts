import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { BackupsController } from './backups.controller';
import { BackupsService } from './backups.service';
import { DailyBackups } from './daily-backups';
import { RepairsService } from './repairs.service';

@Module({
  imports: [LedgerModule],
  controllers: [BackupsController],
  providers: [BackupsService, DailyBackups, RepairsService],
})
export class BackupModule {}

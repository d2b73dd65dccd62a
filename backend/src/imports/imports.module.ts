import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';
import { ReadingThread } from './reading/reading-thread';

@Module({
  imports: [LedgerModule],
  controllers: [ImportsController],
  providers: [ImportsService, ReadingThread],
})
export class ImportsModule {}

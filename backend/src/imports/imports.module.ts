import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';
import { LedgerCopies } from './ledger-copies';
import { ReadingThread } from './reading/reading-thread';

@Module({
  imports: [LedgerModule],
  controllers: [ImportsController],
  providers: [ImportsService, LedgerCopies, ReadingThread],
})
export class ImportsModule {}

import { Module } from '@nestjs/common';
import { DamageReports } from './damage-reports';
import { LongWork } from './long-work';
import { MemberLedgers } from './member-ledgers';
import { SystemLedgers } from './system-ledgers';

@Module({
  providers: [DamageReports, LongWork, MemberLedgers, SystemLedgers],
  exports: [DamageReports, LongWork, MemberLedgers, SystemLedgers],
})
export class LedgerModule {}

import { Module } from '@nestjs/common';
import { LongWork } from './long-work';
import { MemberLedgers } from './member-ledgers';
import { SystemLedgers } from './system-ledgers';

@Module({ providers: [LongWork, MemberLedgers, SystemLedgers], exports: [LongWork, MemberLedgers, SystemLedgers] })
export class LedgerModule {}

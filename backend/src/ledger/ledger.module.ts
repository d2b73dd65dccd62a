import { Module } from '@nestjs/common';
import { MemberLedgers } from './member-ledgers';
import { SystemLedgers } from './system-ledgers';

@Module({ providers: [MemberLedgers, SystemLedgers], exports: [MemberLedgers, SystemLedgers] })
export class LedgerModule {}

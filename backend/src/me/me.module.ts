import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { MeController } from './me.controller';
import { MeService } from './me.service';

@Module({ imports: [LedgerModule], controllers: [MeController], providers: [MeService] })
export class MeModule {}

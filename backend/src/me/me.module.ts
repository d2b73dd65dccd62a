import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { LedgerModule } from '../ledger/ledger.module';
import { MeController } from './me.controller';
import { MeService } from './me.service';

@Module({ imports: [HouseholdsModule, LedgerModule], controllers: [MeController], providers: [MeService] })
export class MeModule {}

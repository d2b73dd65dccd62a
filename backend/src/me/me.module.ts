import { Module } from '@nestjs/common';
import { InviteCodesModule } from '../households/invite-codes.module';
import { LedgerModule } from '../ledger/ledger.module';
import { MeController } from './me.controller';
import { MeService } from './me.service';

@Module({ imports: [InviteCodesModule, LedgerModule], controllers: [MeController], providers: [MeService] })
export class MeModule {}

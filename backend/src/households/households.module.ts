import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { HouseholdsController } from './households.controller';
import { HouseholdsService } from './households.service';
import { InviteCodesModule } from './invite-codes.module';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { OwnerController } from './owner.controller';
import { OwnerService } from './owner.service';

@Module({
  imports: [InviteCodesModule, LedgerModule],
  controllers: [HouseholdsController, MembersController, OwnerController],
  providers: [HouseholdsService, MembersService, OwnerService],
})
export class HouseholdsModule {}

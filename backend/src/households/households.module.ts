import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { HouseholdsController } from './households.controller';
import { HouseholdsService } from './households.service';
import { InviteCodes } from './invite-codes';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { OwnerController } from './owner.controller';
import { OwnerService } from './owner.service';

@Module({
  imports: [LedgerModule],
  controllers: [HouseholdsController, MembersController, OwnerController],
  providers: [HouseholdsService, InviteCodes, MembersService, OwnerService],
  exports: [InviteCodes],
})
export class HouseholdsModule {}

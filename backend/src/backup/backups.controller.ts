import type { BackupStatus } from '@family-ledger/core';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { type Caller, CurrentCaller } from '../auth/caller';
import { ownedHousehold } from '../households/membership';
import { MemberLedgers } from '../ledger/member-ledgers';
import { BackupsService } from './backups.service';

@Controller('households/current/backup')
export class BackupsController {
  constructor(
    private readonly backups: BackupsService,
    private readonly ledgers: MemberLedgers,
  ) {}

  @Get()
  @ApiOperation({ summary: "When the server's last good backup was made (owner only)" })
  async status(@CurrentCaller() caller: Caller): Promise<BackupStatus> {
    await this.ledgers.read(caller, (ledger) => ownedHousehold(ledger, caller));
    return this.backups.status();
  }
}

import { Checked, checks, type RateTable } from '@family-ledger/core';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiPropertyOptional } from '@nestjs/swagger';
import { Public } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { RatesService } from './rates.service';

class RatesQuery {
  @ApiPropertyOptional({ format: 'date' })
  @Checked(checks.optional(checks.day))
  on?: string;
}

@Public()
@Controller('rates')
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Get()
  @ApiOperation({ summary: 'The latest table on or before a date, in units per euro', security: [] })
  async table(@Query() { on }: RatesQuery): Promise<RateTable> {
    const table = await this.rates.latest(on);
    if (!table) throw new ApiError(404, 'rates_missing', 'No rates are known for that date or earlier.');
    return table;
  }
}

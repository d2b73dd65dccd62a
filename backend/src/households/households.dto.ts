import {
  Checked,
  checks,
  CURRENCIES,
  type Currency,
  JoinRequest,
  LATEST_START_DAY,
  MemberName,
  NewHousehold,
  type Ratio,
  ratioCheck,
  startDayCheck,
} from '@family-ledger/core';
import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';

const Name = (required = true) =>
  applyDecorators(
    ApiProperty({ type: String, required, description: '1 to 40 characters.' }),
    Transform(({ value }: { value: unknown }) => (typeof value === 'string' ? value.trim() : value)),
  );

export class MemberNameDto extends MemberName {
  @Name() declare display_name: string;
}

export class NewHouseholdDto extends NewHousehold {
  @Name() declare name: string;
  @ApiProperty({ type: String, enum: CURRENCIES }) declare home_currency: Currency;
  @Name() declare display_name: string;
}

export class JoinDto extends JoinRequest {
  @ApiProperty({ description: 'In any case or width, with or without spaces.' }) declare invite_code: string;
  @Name() declare display_name: string;
}

export class HouseholdEditDto {
  @Name(false)
  @Checked(checks.optional(checks.name))
  name?: string | null;

  @ApiProperty({ type: String, enum: CURRENCIES, required: false, description: 'Restates the whole ledger.' })
  @Checked(checks.optional(checks.currency))
  home_currency?: Currency | null;

  @ApiProperty({ type: Number, minimum: 1, maximum: LATEST_START_DAY, required: false })
  @Checked(checks.optional(startDayCheck))
  month_start_day?: number | null;

  @ApiProperty({ type: Boolean, required: false })
  @Checked(checks.optional(checks.flag))
  settling_up?: boolean | null;

  @ApiProperty({ type: Object, required: false, description: 'A weight from 0 to 100 by member id. Empty is equal.' })
  @Checked(checks.optional(ratioCheck))
  split_ratio?: Ratio | null;
}

import { Checked, checks, ENTITIES, MAX_CHANGES_PER_REQUEST, MAX_SYNC_WAIT_MS } from '@family-ledger/core';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsOptional, Matches } from 'class-validator';

export class SyncQueryDto {
  @ApiPropertyOptional({ format: 'date-time', description: "The previous answer's `next_since`." })
  @Checked((value, query) => (value === undefined || value === '' ? null : checks.timestamp(value, query)))
  since?: string;

  @ApiPropertyOptional({
    type: 'integer',
    description: `Holds an empty answer for this many milliseconds, at most ${MAX_SYNC_WAIT_MS}.`,
  })
  @IsOptional()
  @Matches(/^\d{1,9}$/, { message: 'invalid_value' })
  wait?: string;
}

// The classes below only describe the route. Each change is checked by the merge rule, so that it is refused alone.

class RowDto {
  @ApiProperty({ enum: ENTITIES })
  entity!: string;

  @ApiProperty({ description: 'The whole row. A delete is a row with `deleted_at` set.' })
  row!: object;

  @ApiPropertyOptional({
    type: [String],
    description: 'Only these fields are edited. Without it, all that the row holds.',
  })
  fields?: string[];

  @ApiPropertyOptional({
    description: "With `fields`: the `change_id` of each of the row's `versions`, as its author saw them.",
  })
  base?: object;
}

class ChangeDto {
  @ApiProperty({ description: 'A change sent twice under one id is applied once.' })
  change_id!: string;

  @ApiPropertyOptional({ description: 'Applies only if its ids have never existed.' })
  if_absent?: boolean;

  @ApiPropertyOptional({ description: 'Gives way to any edit that its author had not seen.' })
  undo?: boolean;

  @ApiPropertyOptional({ format: 'date', description: "The author's own date, on a change to a recurring rule." })
  made_on?: string;

  @ApiProperty({ type: [RowDto], description: 'They apply together or not at all.' })
  rows!: RowDto[];
}

export class ChangesDto {
  @ApiProperty({ type: [ChangeDto], maxItems: MAX_CHANGES_PER_REQUEST })
  changes!: ChangeDto[];
}

import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsIn, IsOptional } from 'class-validator';
import type { Caller } from '../auth/caller';
import type { Leaver } from './membership';

export class LeavingQueryDto {
  @ApiPropertyOptional({ type: Boolean, description: 'Refuse with 409 rather than delete the household.' })
  @IsOptional()
  @IsIn(['true', 'false'], { message: 'invalid_value' })
  keep_household?: string;
}

export const leaverOf = (caller: Caller, query: LeavingQueryDto): Leaver => ({
  ...caller,
  keepHousehold: query.keep_household === 'true',
});

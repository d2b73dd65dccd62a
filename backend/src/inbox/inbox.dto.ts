import { ApiProperty } from '@nestjs/swagger';
import { IsOptional, IsTimeZone } from 'class-validator';

export class NewInboxKeyDto {
  @ApiProperty({ type: String, required: false, description: 'Such as Asia/Seoul. Dates the messages that have none.' })
  @IsOptional()
  @IsTimeZone({ message: 'invalid_value' })
  time_zone?: string | null;
}

import { SignInRequest } from '@family-ledger/core';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsOptional, IsString, Length } from 'class-validator';

export class MagicLinkDto extends SignInRequest {
  @ApiProperty({ example: 'name@example.com' })
  override email: string = '';

  @ApiPropertyOptional({ enum: ['ko', 'en', 'ja'], default: 'en' })
  @IsOptional()
  @IsString()
  language?: string | null;
}

export class LinkTokenDto {
  @ApiProperty()
  @Length(1, 4096)
  token!: string;
}

export class SessionTokenDto {
  @ApiProperty()
  @Length(1, 4096)
  refresh_token!: string;
}

export class AppleSignInDto {
  @ApiProperty()
  @Length(1, 4096)
  identity_token!: string;

  @ApiProperty()
  @Length(1, 4096)
  authorization_code!: string;

  @ApiProperty({ description: 'Exactly as it was given to Apple.' })
  @Length(1, 4096)
  nonce!: string;
}

export class TokensDto {
  @ApiProperty({ description: 'Lasts 15 minutes.' })
  access_token!: string;

  @ApiProperty({ description: 'Good until its successor is used.' })
  refresh_token!: string;

  @ApiProperty({ format: 'uuid' })
  user_id!: string;
}

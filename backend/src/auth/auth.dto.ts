import { SignInRequest } from '@family-ledger/core';
import { applyDecorators } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsOptional, IsString, Length, ValidateIf } from 'class-validator';

const Invitation = () =>
  applyDecorators(
    ApiPropertyOptional({ type: String, description: 'Lets a newcomer make an account where SIGN_UP is `invite`.' }),
    IsOptional(),
    Length(0, 64),
  );

export class MagicLinkDto extends SignInRequest {
  @ApiProperty({ example: 'name@example.com' })
  override email: string = '';

  @ApiPropertyOptional({ enum: ['ko', 'en', 'ja'], default: 'en' })
  @IsOptional()
  @IsString()
  language?: string | null;

  @Invitation()
  invite_code?: string | null;
}

const hasToken = (proof: LinkProofDto) => proof.token !== undefined;

/** A link's token, or an address and its code. */
export class LinkProofDto {
  @ApiPropertyOptional()
  @ValidateIf(hasToken)
  @Length(1, 4096)
  token?: string;

  @ApiPropertyOptional()
  @ValidateIf((proof: LinkProofDto) => !hasToken(proof))
  @Length(1, 254)
  email!: string;

  @ApiPropertyOptional({ description: 'Eight digits, in any width, with or without spaces.' })
  @ValidateIf((proof: LinkProofDto) => !hasToken(proof))
  @Length(1, 64)
  code!: string;
}

export class InvitationDto {
  @ApiProperty()
  @Length(1, 64)
  invite_code!: string;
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

  @Invitation()
  invite_code?: string | null;
}

export class TokensDto {
  @ApiProperty({ description: 'Lasts 15 minutes.' })
  access_token!: string;

  @ApiProperty({ description: 'Good until its successor is used.' })
  refresh_token!: string;

  @ApiProperty({ format: 'uuid' })
  user_id!: string;
}

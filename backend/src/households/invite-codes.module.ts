import { Module } from '@nestjs/common';
import { InviteCodes } from './invite-codes';

@Module({ providers: [InviteCodes], exports: [InviteCodes] })
export class InviteCodesModule {}

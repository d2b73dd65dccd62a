import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Settings } from '../config/settings';
import { InviteCodesModule } from '../households/invite-codes.module';
import { LedgerModule } from '../ledger/ledger.module';
import { MailModule } from '../mail/mail.module';
import { accessTokenKey } from './access-token-key';
import { AccessTokenStrategy } from './access-token.strategy';
import { IdentitiesService } from './identities.service';
import { AppleClient } from './apple.client';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { DevicesController } from './devices.controller';
import { ExpirySweeper } from './expiry.sweeper';
import { SessionsService } from './sessions.service';
import { SignInLinksService } from './sign-in-links.service';
import { SignUpService } from './sign-up.service';
import { SignedInGuard } from './signed-in.guard';

@Module({
  imports: [
    InviteCodesModule,
    LedgerModule,
    MailModule,
    JwtModule.registerAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({ secret: accessTokenKey(settings), signOptions: { expiresIn: '15m' } }),
    }),
  ],
  controllers: [AuthController, DevicesController],
  providers: [
    AccessTokenStrategy,
    IdentitiesService,
    AppleClient,
    AuthService,
    ExpirySweeper,
    SessionsService,
    SignInLinksService,
    SignUpService,
    { provide: APP_GUARD, useClass: SignedInGuard },
  ],
  exports: [IdentitiesService],
})
export class AuthModule {}

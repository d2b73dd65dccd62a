import { Module } from '@nestjs/common';
import { RatesController } from './rates.controller';
import { RatesFeed } from './rates.feed';
import { RatesInbox } from './rates.inbox';
import { RatesService } from './rates.service';

@Module({
  controllers: [RatesController],
  providers: [RatesFeed, RatesInbox, RatesService],
  exports: [RatesService],
})
export class RatesModule {}

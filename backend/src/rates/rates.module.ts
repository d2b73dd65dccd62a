import { Module } from '@nestjs/common';
import { RatesController } from './rates.controller';
import { RatesFeed } from './rates.feed';
import { RatesService } from './rates.service';

@Module({
  controllers: [RatesController],
  providers: [RatesFeed, RatesService],
  exports: [RatesService],
})
export class RatesModule {}

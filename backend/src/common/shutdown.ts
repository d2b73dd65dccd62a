import { Injectable, type OnModuleDestroy } from '@nestjs/common';

/** Tells held requests and background work that the server is stopping. */
@Injectable()
export class Shutdown implements OnModuleDestroy {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;

  begin(): void {
    this.controller.abort();
  }

  onModuleDestroy(): void {
    this.begin();
  }
}

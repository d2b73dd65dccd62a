import type { AxiosRequestConfig } from 'axios';
import type { Send } from '@/services/api/http';
import { RequestError } from '@/services/api/request-error';
import type { Dice } from './dice';

/** One phone's connection to the backend, which loses, repeats and delays what it carries. */
export class FaultyLink {
  faulty = true;
  offline = false;
  /** The next signed request carries an access token that the backend no longer takes. */
  tokenRanOut = false;
  /** Runs while an answer is on its way back. */
  meanwhile: () => Promise<void> = async () => undefined;
  private readonly stragglers: AxiosRequestConfig[] = [];

  constructor(
    private readonly deliver: Send,
    private readonly dice: Dice,
    private readonly count: (event: string) => void,
  ) {}

  readonly send: Send = async <Answer>(request: AxiosRequestConfig) => {
    if (this.offline || this.befalls(5, 'lost requests')) throw new RequestError(0, 'offline');
    if (this.tokenRanOut && request.headers) {
      this.tokenRanOut = false;
      return this.deliver<Answer>({ ...request, headers: { Authorization: 'Bearer expired' } });
    }
    if (this.befalls(8, 'repeated requests')) await this.deliver(request).catch(() => undefined);
    if (request.url === '/changes' && this.befalls(20, 'late repeats')) this.stragglers.push(request);
    const answer = await this.deliver<Answer>(request);
    if (this.befalls(15, 'overlaps')) await this.meanwhile();
    if (this.befalls(request.method === 'post' ? 20 : 5, 'lost answers')) throw new RequestError(0, 'offline');
    return answer;
  };

  /** A copy of an old request turns up at the backend. */
  async deliverStraggler(): Promise<void> {
    const request = this.stragglers.shift();
    if (request) await this.deliver(request).catch(() => undefined);
  }

  private befalls(percent: number, event: string): boolean {
    const happens = this.faulty && this.dice.chance(percent);
    if (happens) this.count(event);
    return happens;
  }
}

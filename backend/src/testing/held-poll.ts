import { setTimeout as sleep } from 'node:timers/promises';
import { HeldPolls } from '../sync/held-polls';

export async function until(holds) {
  while (!(await holds())) await sleep(5);
}

/**
 * Starts a poll with nothing new for the user, and resolves once the backend holds it. Its time is never up, so only
 * a wake-up can give `answer`.
 */
export async function heldPoll(backend, user) {
  const { next_since } = await user.pull();
  const polls = backend.app.get(HeldPolls);
  const hold = polls.hold.bind(polls);
  jest.spyOn(polls, 'hold').mockImplementationOnce((caller, since) => hold(caller, since, 3_600_000));
  const answer = user.request('GET', `/sync?since=${next_since}&wait=3000`);
  await until(() => [...polls.polls].some((poll) => poll.userId === user.id && poll.householdId));
  return { answer };
}

import { randomUUID } from 'node:crypto';
import { Backend } from '../../../../e2e/support/backend';
import { fakeServer, realServer } from '@test/simulation/servers';
import { Simulation } from '@test/simulation/simulation';
import { Overlay } from '@/services/ledger/overlay';
import { WriteQueue } from '@/services/queue/write-queue';

const { FIRST_SEED = 1, SEEDS, TEST_FULL } = process.env;
/** Each seed signs in and joins from the same address, and the backend limits that. */
const SEEDS_PER_BACKEND = 20;

const events = {};
const count = (event) => (events[event] = (events[event] ?? 0) + 1);
const seeds = (usual) => Array.from({ length: Number(SEEDS ?? usual) }, (_, index) => Number(FIRST_SEED) + index);
let backend;
let served = Infinity;

async function nextRealServer() {
  if (served >= SEEDS_PER_BACKEND) {
    await backend?.stop();
    backend = await Backend.start({ rates: 'starter' });
    served = 0;
  }
  served++;
  return realServer(backend);
}

jest.setTimeout(180_000);
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await backend?.stop();
  if (SEEDS) console.log(events);
});

describe('every phone ends equal to the backend, and no saved value was lost in silence', () => {
  test.each(seeds(TEST_FULL ? 100 : 3))('real backend, seed %i', async (seed) =>
    new Simulation(await nextRealServer(), seed, count).run(),
  );
  test.each(seeds(TEST_FULL ? 1000 : 10))('fake backend, seed %i', (seed) =>
    new Simulation(fakeServer(), seed, count).run(),
  );
});

describe('the simulation fails without a safeguard', () => {
  const withChanges = (alter) => (send) => async (request) => {
    if (request.url !== '/changes') return send(request);
    const { changes } = request.data;
    const { results } = await send({ ...request, data: { changes: changes.map(alter) } });
    return { results: results.map((result, index) => ({ ...result, change_id: changes[index].change_id })) };
  };

  async function failure(tamper?) {
    for (let seed = 1; seed <= 15; seed++) await new Simulation(fakeServer(), seed, () => undefined, tamper).run();
  }

  test('a queue that is written to disk', async () => {
    jest.spyOn(WriteQueue.prototype, 'write').mockResolvedValue(undefined);
    await expect(failure()).rejects.toThrow(/vanished unreported|did not drain/);
  });

  test('a refusal that is kept for its author', async () => {
    jest.spyOn(WriteQueue.prototype, 'refuse').mockImplementation(function ({ key }) {
      return this.remove([key]);
    });
    await expect(failure()).rejects.toThrow('A saved change vanished unreported');
  });

  test('a clash that reaches the member whose value lost', async () => {
    const tamper = (send) => async (request) => {
      const answer = await send(request);
      return request.url === '/sync'
        ? { ...answer, changes: answer.changes.filter(({ entity }) => entity !== 'clash') }
        : answer;
    };
    await expect(failure(tamper)).rejects.toThrow('A value was lost in silence');
  });

  test('a queue that a pull cannot overwrite', async () => {
    jest.spyOn(Overlay.prototype, 'over').mockImplementation((stored) => stored);
    await expect(failure()).rejects.toThrow('An unsent edit is not shown');
  });

  test('a change id that stays the same when the change is sent again', async () => {
    const tamper = withChanges((change) => ({ ...change, change_id: randomUUID() }));
    await expect(failure(tamper)).rejects.toThrow(/judged again|lost in silence/);
  });

  test('a stamp that is later than the version edited', async () => {
    const backdate = ({ row, ...item }) => ({
      ...item,
      row: { ...row, updated_at: new Date(Date.parse(row.updated_at) - 3_600_000) },
    });
    const tamper = withChanges((change) => ({ ...change, rows: change.rows.map(backdate) }));
    await expect(failure(tamper)).rejects.toThrow('lost to that version');
  });
});

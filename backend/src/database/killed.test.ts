import { setTimeout as sleep } from 'node:timers/promises';
import { withProcess } from '../testing/backend-process';
import { until } from '../testing/held-poll';
import { category, entry } from '../testing/rows';
import { useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { change, TestUser } from '../testing/test-user';

const ROUNDS = process.env.TEST_FULL ? 50 : 3;
const WRITERS = 4;
const newScratch = useScratch();

test(
  `after ${ROUNDS} kills during writes, every acknowledged change is there, and every other is whole or absent`,
  async () => {
    const scratch = await newScratch();
    const { owner } = await TestBackend.on(scratch, (backend) => backend.couple());
    const acknowledged = [];
    const unanswered = [];
    const pulled = new Set();
    let since;

    const renewed = async (backend) =>
      new TestUser(backend, await owner.at(backend).call('POST', '/auth/refresh', owner.tokens));
    const pull = async (user) => {
      const page = await user.pull(since);
      for (const { row } of page.changes) pulled.add(row.id);
      since = page.next_since;
    };
    const write = async (user) => {
      for (;;) {
        const sent = change(category(), entry(owner), entry(owner));
        const answer = await user.request('POST', '/changes', { changes: [sent] }).catch(() => undefined);
        if (!answer) return unanswered.push(sent);
        expect(answer.body.results).toMatchObject([{ status: 200 }]);
        acknowledged.push(sent);
      }
    };

    for (let round = 0; round < ROUNDS; round++) {
      await withProcess(scratch, async (backend) => {
        const user = await renewed(backend);
        await pull(user);
        const enough = acknowledged.length + WRITERS;
        const killed = until(() => acknowledged.length >= enough)
          .then(() => sleep((round * 37) % 100))
          .then(() => backend.kill());
        await Promise.all([killed, ...Array.from({ length: WRITERS }, () => write(user))]);
      });
    }

    await TestBackend.on(scratch, async (backend) => {
      const user = await renewed(backend);
      await pull(user);
      const stored = new Set((await user.pull()).changes.map(({ row }) => row.id));
      const rowsStored = ({ rows }) => rows.filter(({ row }) => stored.has(row.id)).length;
      expect(acknowledged.filter((sent) => rowsStored(sent) !== 3)).toEqual([]);
      expect(unanswered.filter((sent) => rowsStored(sent) % 3 !== 0)).toEqual([]);
      expect(pulled).toEqual(stored);
    });
  },
  60_000 + ROUNDS * 20_000,
);

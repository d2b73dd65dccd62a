import { createSerial, batchWaitingTasks } from './serial';

test('reads that wait together run together, and a write never runs beside them', async () => {
  const inTurn = createSerial();
  const inReadingTurn = batchWaitingTasks(inTurn);
  const events = [];
  const task = (name) => async () => {
    events.push(`${name} starts`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`${name} ends`);
    if (name === 'bad read') throw new Error(name);
  };
  const results = await Promise.allSettled([
    inReadingTurn(task('bad read')),
    inReadingTurn(task('read')),
    inTurn(task('write')),
  ]);
  await inReadingTurn(task('later read'));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(events).toEqual([
    ...['bad read starts', 'read starts', 'bad read ends', 'read ends'],
    ...['write starts', 'write ends', 'later read starts', 'later read ends'],
  ]);
});

import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const GATHER_MS = 15;

/** Turns a query for many keys into a test of one. When keys come thick and fast, they wait a little to share a query. */
export function batchedLookup(findExisting: (keys: string[]) => Promise<string[]>): (key: string) => Promise<boolean> {
  const gathered: string[] = [];
  let found: Promise<Set<string>>;
  let busy = false;

  async function query(): Promise<Set<string>> {
    await (busy ? sleep(GATHER_MS) : nextTurn());
    busy = gathered.length > 1;
    return new Set(await findExisting(gathered.splice(0)));
  }

  return async (key) => {
    if (gathered.push(key) === 1) found = query();
    return (await found).has(key);
  };
}

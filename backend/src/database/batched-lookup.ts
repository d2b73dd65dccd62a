import { setTimeout as sleep } from 'node:timers/promises';

const GATHER_MS = 5;

/** Turns a query for many keys into a test of one. Keys that are asked for within a few milliseconds share a query. */
export function batchedLookup(findExisting: (keys: string[]) => Promise<string[]>): (key: string) => Promise<boolean> {
  const gathered: string[] = [];
  let found: Promise<Set<string>>;
  return async (key) => {
    if (gathered.push(key) === 1)
      found = sleep(GATHER_MS).then(async () => new Set(await findExisting(gathered.splice(0))));
    return (await found).has(key);
  };
}

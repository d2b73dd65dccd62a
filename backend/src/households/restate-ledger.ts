import { type EntityRow, FIGURES, type PricedEntity, restate, type Restatement } from '@family-ledger/core';
import type { Job } from '../ledger/job';

/** Puts every priced row in another home currency. */
export async function restateLedger(job: Job, to: Restatement): Promise<void> {
  job.total = await job.step(({ tables }) => Promise.resolve(tables.rowCount));
  for (const entity of Object.keys(FIGURES) as PricedEntity[]) {
    for await (const rows of job.pages(entity)) {
      const items = rows.map((row) => ({ entity, row }) as EntityRow);
      await job.put(restate(items, to));
    }
  }
}

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { workbook } from '../imports/testing/files';
import { useScratch } from '../testing/scratch';
import { command, refusal, useServers } from './testing/processes';

const serve = useServers();
const newScratch = useScratch();

test('a spreadsheet is imported from the command line, once', async () => {
  const { env, folder } = await newScratch();
  const owner = await (await serve(env)).owner();
  const file = join(folder, 'spending.dat');
  const rows = [
    ['Date', 'Shop', 'Amount'],
    ['03/04/2025', 'Noodles', 12000],
  ];
  writeFileSync(file, workbook({ rows }));

  expect(await command(env, 'import', file)).toEqual(refusal('Row 2: 03/04/2025 could be day-first or month-first'));
  const answered = ['import', file, '--date-order', 'dmy', '--member', owner.email];
  expect((await command(env, ...answered)).stdout).toMatch(/KRW: expenses 12000.*1 entry added/s);
  expect((await command(env, ...answered)).stdout).toMatch(/imported before\): 2\n0 entries added/);
  expect(await owner.rows('transaction')).toMatchObject([{ occurred_on: '2025-04-03', merchant: 'Noodles' }]);
});

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { workbook } from '../imports/testing/files';
import { useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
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

test('with no server running it imports all the same, and warns of a missing column', async () => {
  const scratch = await newScratch();
  const { owner } = await TestBackend.on(scratch, (backend) => backend.couple());
  const file = join(scratch.folder, 'card.csv');
  writeFileSync(file, '거래일,가맹점명,금액,이용구분\n2025-03-03,국밥집,9000,일시불');

  expect(await command(scratch.env, 'import', file, '--member', owner.email)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Warning: .* cancelled purchases.*1 entry added/s),
    stderr: '',
  });
  const entries = await TestBackend.on(scratch, (backend) => owner.at(backend).rows('transaction'));
  expect(entries).toMatchObject([{ amount: '9000', merchant: '국밥집' }]);
});

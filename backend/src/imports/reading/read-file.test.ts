import { randomBytes } from 'node:crypto';
import { addDays, fromMinor, IMPORT_LIMITS } from '@family-ledger/core';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { ApiError } from '../../common/api-error';
import { csv, outcomes, read, workbook } from '../testing/files';

const table = (...rows: string[]) => csv(['Date;Payee;Amount', ...rows].join('\n'));
const refusal = (bytes: Buffer) =>
  read(bytes).then(
    () => 'read',
    (error) => error.code,
  );

test.each([
  '2025-03-14',
  '2025. 3. 14.',
  '2025년 3월 14일 (금)',
  '２０２５年３月１４日',
  '20250314',
  '45730',
  '3/14/2025 1:05 PM',
  '14.03.2025',
  '14-Mar-25',
  'March 14th, 2025',
  '2025-03-14T23:30:00+09:00',
])('%s is 14 March', async (date) => {
  expect(await outcomes(table(`${date};Shop;500`))).toEqual(['columns', '2025-03-14 expense 500 KRW']);
});

test.each([
  ['1,234.50', 'expense 1234.50 USD'],
  ['1.234,50 €', 'expense 1234.50 EUR'],
  ['1 234,5', 'expense 1234.50 USD'],
  ['$.75', 'expense 0.75 USD'],
  ['1,234원', 'expense 1234 KRW'],
  ['Rp 12.000', 'expense 12000 IDR'],
  ['1.5e3', 'expense 1500.00 USD'],
  ['(12.00)', 'refund 12.00 USD'],
  ['△300円', 'refund 300 JPY'],
  ['12.00-', 'refund 12.00 USD'],
])('%s is an %s', async (amount, entry) => {
  const [, row] = await outcomes(table(`2025-03-14;Shop;${amount}`), { spending_sign: 'positive' }, 'USD');
  expect(row).toBe(`2025-03-14 ${entry}`);
});

test('what could be read two ways is asked, unless another row settles it', async () => {
  expect(await outcomes(table('03/04/2025;A;5'))).toEqual(['date_order? 03/04/2025']);
  expect(await outcomes(table('13/04/2025;A;5', '14/04/2025;A;5', '04/15/2025;A;5'))).toEqual([
    'date_order? 13/04/2025',
  ]);
  expect(await outcomes(table('03/04/2025;A;5', '13/04/2025;A;5'))).toContain('2025-04-03 expense 5 KRW');
  expect(await outcomes(table('03/04/2025;A;5'), { date_order: 'mdy' })).toContain('2025-03-04 expense 5 KRW');
  expect(await outcomes(table('2025-01-01;A;1.234'), {}, 'EUR')).toEqual(['decimal_mark? 1.234']);
  expect(await outcomes(table('2025-01-01;A;1.234', '2025-01-01;A;2,5'), {}, 'EUR')).toContain(
    '2025-01-01 expense 1234.00 EUR',
  );
});

test('a row that cannot be read is listed with its cause', async () => {
  const rows = [
    '2025-02-30;A;5',
    ';A;5',
    '2099-01-01;A;5',
    '2025-01-01;A;about 5',
    '2025-01-01;A;',
    '2025-01-01;A;B;5',
  ];
  const file = table(...rows, '2025-01-01;A;9999999999', '2025-01-01;A;5 VND', 'Total;;25');
  expect((await outcomes(file)).join(' ')).toBe(
    'columns date date date amount amount extra_cells amount currency total',
  );
});

test.each(['cp949', 'utf-16'])('%s is detected', async (encoding) => {
  const text = '날짜,내용,금액,메모\n2025-01-01,똠양꿍 전문점,12000,친구와 함께 먹은 저녁 식사';
  expect((await read(encode(text, encoding))).entries[0].merchant).toBe('똠양꿍 전문점');
});

test('an emoji written as a character reference stays whole', async () => {
  const files = unzipSync(
    workbook({
      one: [
        ['Date', 'Amount', 'Category'],
        ['2025-01-01', 5, 'EMOJI Food'],
      ],
    }),
  );
  const strings = 'xl/sharedStrings.xml';
  files[strings] = strToU8(strFromU8(files[strings]).replace('EMOJI', '&#x1f35c;'));
  expect((await read(Buffer.from(zipSync(files)))).entries[0].category).toBe('🍜 Food');
});

test('a file that cannot be read is refused with its cause', async () => {
  const zip = () => Buffer.from(zipSync({ 'ledger.csv': table('2025-01-01;A;5') }));
  const locked = zip().fill(1, 6, 7);
  locked[locked.lastIndexOf('PK\x01\x02') + 8] = 1;
  const swollen = Buffer.from(zipSync({ 'ledger.csv': randomBytes(300_000) }));
  swollen.writeUInt32LE(2 ** 28, swollen.lastIndexOf('PK\x01\x02') + 24);
  expect(await refusal(zip())).toBe('read');
  expect(await refusal(locked)).toBe('file_password');
  expect(await refusal(swollen)).toBe('file_too_large');
  expect(await refusal(zip().subarray(0, 40))).toBe('file_damaged');
  expect(await refusal(table('2025-01-01;"A;5', '2025-01-02;B;6'))).toBe('file_damaged');
  expect(await refusal(Buffer.from('%PDF-1.7'))).toBe('file_pdf');
  expect(await refusal(Buffer.from('89504e470d0a1a0a0000000d494844520000', 'hex'))).toBe('file_unsupported');
  expect(await refusal(Buffer.from(' \n,,\n'))).toBe('file_empty');
  expect(await refusal(Buffer.from('1\n'.repeat(IMPORT_LIMITS.rows + 2000)))).toBe('file_too_large');
});

test.each([
  [0, 9],
  [100, 9],
  [100, 0],
] as const)('a workbook that declares %i bytes for a larger part, at level %i, is refused', async (size, level) => {
  const parts = { ...unzipSync(workbook({ rows: [['2025-01-01', 5]] })), 'padding.bin': new Uint8Array(500_000) };
  const zip = Buffer.from(zipSync(parts, { level }));
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  expect(await refusal(zip)).toBe('file_damaged');
});

const purchases = fc.array(
  fc.record({
    day: fc.integer({ min: 0, max: 900 }).map((days) => addDays('2023-01-01', days)),
    cents: fc.bigInt({ min: 1n, max: 99_999_999n }),
    shop: fc.stringMatching(/^[A-Z][a-z,;" ]{0,10}[a-z]$/),
  }),
  { minLength: 1, maxLength: 8 },
);

const savings = fc.record({
  separator: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  european: fc.boolean(),
  titled: fc.boolean(),
  reversed: fc.boolean(),
  dateMark: fc.constantFrom('-', '/', '.'),
});

function saved(bought, { separator, newline, european, titled, reversed, dateMark }): Buffer {
  const figure = (cents) => {
    const [whole, part] = fromMinor(cents, 'USD').split('.');
    return `-${whole.replace(/\B(?=(\d{3})+$)/g, european ? '.' : ',')}${european ? ',' : '.'}${part}`;
  };
  const rows = [
    ['TRANSACTION DATE', 'Post Date', 'Description', 'Type', 'Amount'],
    ...bought.map(({ day, cents, shop }) => [day.replaceAll('-', dateMark), '', shop, 'sale', figure(cents)]),
  ];
  const quoted = (cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator);
  const lines = rows.map((cells) => quoted(reversed ? cells.toReversed() : cells));
  return Buffer.from([...(titled ? ['Card activity', ''] : []), ...lines].join(newline));
}

test('however a file is saved, its entries and their keys are the same', async () => {
  const property = fc.asyncProperty(purchases, savings, savings, async (bought, first, second) => {
    const { entries } = await read(saved(bought, first));
    const keys = entries.map(({ key }) => key);
    expect(entries.map(({ day, amount }) => [day, amount])).toEqual(
      bought.map(({ day, cents }) => [day, fromMinor(cents, 'USD')]),
    );
    expect((await read(saved(bought, second))).entries.map(({ key }) => key)).toEqual(keys);
    expect(new Set(keys).size).toBe(keys.length);
  });
  await fc.assert(property, { numRuns: 60 });
});

test('a mutated file is refused, or has each of its rows accounted for', async () => {
  const mutations = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...'0123456789,.-/ ;:e€x')), { maxLength: 6 });
  const property = fc.asyncProperty(purchases, mutations, async (bought, changes) => {
    const lines = ['Date,Payee,Amount', ...bought.map(({ day, cents }) => `${day},Shop,${fromMinor(cents, 'USD')}`)];
    for (const [place, character] of changes) {
      const row = 1 + (place % bought.length);
      const at = place % lines[row].length;
      lines[row] = lines[row].slice(0, at) + character + lines[row].slice(at + 1);
    }
    const result = await read(Buffer.from(lines.join('\n')), {}, 'USD').catch((error) => error);
    if (result instanceof ApiError) return;
    const rows = [...result.entries, ...result.leftOut].map(({ row }) => row).sort();
    expect(rows).toEqual(lines.map((_, at) => at + 1));
  });
  await fc.assert(property, { numRuns: process.env.TEST_FULL ? 5000 : 150 });
});

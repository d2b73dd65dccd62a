import { Readable } from 'node:stream';
import { readRateFile, readRates } from './read-rates';

const read = (text: string) => readRates(Readable.from([Buffer.from(text)]));

const THURSDAY = { base: 'EUR', asOf: '2025-01-09', rates: { JPY: 161.5 } };
const FRIDAY = { base: 'EUR', asOf: '2025-01-10', rates: { JPY: 160, KRW: 1450.25 } };

const HISTORY = 'Date,JPY,CYP,ZAR,KRW,\n2025-01-10,160,N/A,19.5,1450.25,\n2025-01-09,161.5,N/A,19.6,N/A,\n';
const envelope = (days: string) => `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <gesmes:subject>Reference rates</gesmes:subject><Cube>${days}</Cube>
</gesmes:Envelope>`;
const XML_FRIDAY = `<Cube time='2025-01-10'><Cube currency='JPY' rate='160.00'/><Cube currency='KRW' rate='1450.25'/></Cube>`;
const XML_THURSDAY = '<Cube time="2025-01-09"><Cube currency="JPY" rate="161.5"/></Cube>';

test.each([
  ['the JSON of GET /rates', JSON.stringify(FRIDAY)],
  ['the daily XML', envelope(XML_FRIDAY)],
  ['the daily CSV', 'Date, JPY, ZAR, KRW, \n10 January 2025, 160.00, 19.5, 1450.25, \n'],
  ['a date as a Korean spreadsheet writes it', 'Date,JPY,KRW\n2025. 1. 10.,160,1450.25'],
  ['a date as a Japanese spreadsheet writes it', 'Date,JPY,KRW\n2025年1月10日,160,1450.25'],
])('reads one day from %s', async (_, text) => {
  expect(await read(text)).toEqual([FRIDAY]);
});

test.each([
  ['a JSON list', JSON.stringify([FRIDAY, THURSDAY])],
  ['the history XML', envelope(XML_FRIDAY + XML_THURSDAY)],
  ['the history CSV', HISTORY],
  ['CSV saved on Windows', `\ufeff${HISTORY.replaceAll('\n', '\r\n')}`],
  ['CSV with semicolons', HISTORY.replaceAll(',', ';')],
  ['CSV with a title and empty rows', `Euro rates\n\n${HISTORY},,,,,\n\n`],
  ['CSV without closing commas', HISTORY.replaceAll(',\n', '\n')],
])('reads every day, oldest first, from %s', async (_, text) => {
  expect(await read(text)).toEqual([THURSDAY, FRIDAY]);
});

test.each([
  ['Date,JPY\n01/02/2025,160', 'At line 2: cannot be sure of the date "01/02/2025"'],
  ['Date,JPY\n25/1/10,160', 'cannot be sure of the date'],
  ['Date,JPY\n2025-02-30,160', 'cannot be sure of the date'],
  ['Date;JPY;KRW\n2025-01-10;160;1450,25', 'At line 2: KRW is "1450,25"'],
  ['Date,KRW,JPY\n2025-01-10,1,450.25,160', 'At line 2: the row does not line up'],
  [HISTORY.slice(0, HISTORY.indexOf('0.25')), 'At line 2: the row does not line up'],
  ['Date,JPY\n2025-01-10,0', 'Write a rate above zero'],
  ['Date,JPY\n2025-01-10,160\n2025-01-10,161', 'JPY has two rates for 2025-01-10'],
  ['Date,EUR,JPY\n2025-01-10,0.97,157', 'not in units per euro'],
  [JSON.stringify({ ...FRIDAY, base: 'USD' }), '"base" must be "EUR"'],
  [envelope(XML_FRIDAY).slice(0, -30), 'the XML is broken'],
  ['<html><body>Not found</body></html>', "not in the ECB's format"],
  ['Date,ZAR\n2025-01-10,19.5', 'no rate for any supported currency'],
  ['', 'Expected UTF-8 text'],
])('refuses %j with a reason', async (text, reason) => {
  await expect(read(text)).rejects.toThrow(reason);
});

test.each([
  ['nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'nested more than 8 deep'],
  ['nested XML', '<a>'.repeat(50_000) + '</a>'.repeat(50_000), 'Maximum nested tags'],
  ['blank lines', `Date,JPY${'\n'.repeat(4_000_000)}`, 'more than 100000 lines'],
  ['empty cells', `Date,JPY\n${','.repeat(4_000_000)}`, 'more than 1000000 cells'],
  ['empty tags', `<a>${'<b/>'.repeat(1_000_000)}</a>`, 'more than 500000 tags'],
  ['empty tables', `[${'{},'.repeat(1_000_000)}{}]`, 'more than 100000 containers'],
])('names the cause for megabytes of %s', async (_, text, reason) => {
  await expect(read(text)).rejects.toThrow(reason);
});

test('stops reading at 32 MB', async () => {
  async function* endless() {
    for (;;) yield Buffer.alloc(2 ** 20);
  }
  await expect(readRates(endless())).rejects.toThrow('larger than 32 MB');
});

test('names a file that cannot be read', async () => {
  await expect(readRateFile('missing.csv')).rejects.toThrow(
    'No rates were loaded from missing.csv. It cannot be read (ENOENT).',
  );
});

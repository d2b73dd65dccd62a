import { execFileSync } from 'node:child_process';

// A process keeps its time zone, so each zone gets its own.
function inZone(TZ, expression) {
  const script = `const d = require(${JSON.stringify(require.resolve('./days'))}); console.log(JSON.stringify(${expression}))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', script], { env: { TZ }, encoding: 'utf8' }),
  );
}

test('07:40 on 1 March in Seoul counts in March', () => {
  expect(inZone('Asia/Seoul', `d.localDay(new Date('2027-02-28T22:40:00Z'))`)).toBe('2027-03-01');
});

test('1 September stays 1 September in Honolulu', () => {
  const days = `[d.localDay(d.toLocalDate('2027-09-01')), d.monthsLater('2027-08-01', 1), d.addDays('2027-08-31', 1)]`;
  expect(inZone('Pacific/Honolulu', days)).toEqual(['2027-09-01', '2027-09-01', '2027-09-01']);
});

test('a change to summer time loses no day', () => {
  expect(inZone('America/New_York', `d.daysOf({ from: '2027-03-13', to: '2027-03-15' })`)).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

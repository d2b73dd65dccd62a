import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { reportCrash, startCrashReports } from './crash-reports';

const ENTRY_ID = '5f0c1c1e-7d53-4b0e-9c58-0a3a8f6f2b11';

const DEBUG_ID = '0a1b2c3d-0000-4000-8000-00000000d1d1';
const BUNDLE = 'address at /var/Application/7C9E/FamilyLedger.app/main.jsbundle';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.0.0', extra: { buildNumber: '20000' } } }));

/** The phone's `fetch` is native, so requests go through Node's HTTP client here. */
const loopbackFetch = (url, { method, body }) =>
  new Promise((resolve, reject) => {
    request(url, { method, agent: false }, (answer) => resolve({ status: answer.statusCode, headers: new Map() }))
      .on('error', reject)
      .end(body);
  });

beforeAll(() => {
  // Sentry starts a repeating clean-up timer when it is loaded.
  jest.spyOn(global, 'setInterval').mockImplementation(() => 0);
  jest.spyOn(console, 'info').mockImplementation(() => undefined);
  global.HermesInternal = {};
  // What Sentry's Metro plugin writes into a bundle.
  global._sentryDebugIds = { [`Error\n    at global (${BUNDLE}:1:5)`]: DEBUG_ID };
  global.fetch = jest.fn(loopbackFetch);
});

test('without a DSN nothing is sent', async () => {
  startCrashReports(undefined);
  reportCrash(new Error('lost'));
  await new Promise(setImmediate);
  expect(fetch).not.toHaveBeenCalled();
});

test('a report says where the app crashed, with no note, amount or id', async () => {
  const standIn = createServer().listen(0, '127.0.0.1').unref();
  await once(standIn, 'listening');
  try {
    const report = require('./sentry-client').startSentry(`http://key@127.0.0.1:${standIn.address().port}/1`);
    console.info('Saving', ENTRY_ID);
    const error = new TypeError(`Bad entry ${ENTRY_ID}: ₩987,654\n    at surprise party (gift.js:987654:1)`);
    error.stack = [
      `TypeError: ${error.message}`,
      '    at saveEntry (https://ledger.example/static/index-1a2b.js:10:20)',
      `    at onPress (${BUNDLE}:1:4000)`,
      `    at https://ledger.example/entry/${ENTRY_ID}:1:1`,
    ].join('\n');
    report(Object.assign(error, { note: 'surprise party' }));

    const [incoming, answer] = await once(standIn, 'request');
    const envelope = await text(incoming);
    answer.end();

    const [, item, event] = envelope.split('\n').map((line) => JSON.parse(line));
    expect(item.type).toBe('event');
    expect(event.exception.values).toEqual([
      {
        type: 'TypeError',
        stacktrace: {
          frames: [
            { filename: 'app:///main.jsbundle', function: 'onPress', lineno: 1, colno: 4001 },
            { filename: 'app:///index-1a2b.js', function: 'saveEntry', lineno: 10, colno: 20 },
          ],
        },
      },
    ]);
    expect(event.dist).toBe('20000');
    expect(event.debug_meta.images).toEqual([
      { type: 'sourcemap', code_file: 'app:///main.jsbundle', debug_id: DEBUG_ID },
    ]);
    expect(envelope).not.toMatch(
      new RegExp(`surprise|gift|987,654|${ENTRY_ID}|ledger\\.example|7C9E|user|breadcrumbs`),
    );
    expect(event.sdk.settings.infer_ip).toBe('never');
    expect(fetch).toHaveBeenCalledTimes(1);
  } finally {
    standIn.close();
  }
});

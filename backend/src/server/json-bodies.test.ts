import { gzipSync } from 'node:zlib';
import { entry } from '../testing/rows';
import { useBackend } from '../testing/test-backend';

const backend = useBackend();
const NESTED = '['.repeat(7_800_000);

async function post(user, body, headers = {}) {
  const response = await fetch(`${backend.url}/changes`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      ...(user.tokens && { authorization: `Bearer ${user.tokens.access_token}` }),
      ...headers,
    },
  });
  return [response.status, (await response.json()).message];
}

afterEach(() => jest.restoreAllMocks());

test('a stranger is refused before the body is read', async () => {
  for (const [body, headers] of [[NESTED], [gzipSync(NESTED), { 'content-encoding': 'gzip' }], ['{']])
    expect(await post(backend.anonymous, body, headers)).toEqual([401, expect.any(String)]);
});

test.each([
  ['nested', NESTED, {}, [400, 'The body is nested too deeply.']],
  ['nested and packed', gzipSync(NESTED), { 'content-encoding': 'gzip' }, [400, 'The body is nested too deeply.']],
  ['wide', `{"changes":[${'{},'.repeat(2_000_000)}{}]}`, {}, [413, 'The body holds too many values.']],
  ['UTF-16', '{}', { 'content-type': 'application/json; charset=utf-16' }, [415, 'The body must be UTF-8.']],
])("a member's body that is %s is refused unparsed", async (_, body, headers, answer) => {
  const user = await backend.signIn();
  const parse = jest.spyOn(JSON, 'parse');
  expect(await post(user, body, headers)).toEqual(answer);
  expect(parse.mock.calls.filter(([text]) => text.length > 10_000)).toHaveLength(0);
});

test('brackets and quotes in a text are not nesting', async () => {
  const { owner } = await backend.couple();
  const note = `\\"${'[{'.repeat(100)}\\`;
  expect((await owner.save(entry(owner, { note }))).row.note).toBe(note);
});

import { appLink, readLink, readServerAddress, webLink } from './links';
import { readSignInCode } from './sign-in';

const server = 'https://ledger.example.com';

test.each([
  { kind: 'sign-in', token: 'a-B_9', server },
  { kind: 'invitation', code: 'ABC234', server: 'http://192.168.0.7:3001' },
  { kind: 'invitation', code: 'ABC234', server: 'http://[::1]:3001' },
] as const)('a link to $server reads back, from the web and under the app scheme', (link) => {
  expect(readLink(webLink(link))).toEqual(link);
  expect(readLink(appLink(link))).toEqual(link);
});

test('a link is found inside a message, in any language', () => {
  const invitation = { kind: 'invitation', code: 'ABC234', server };
  expect(readLink(`Join us: ${server}/join#code=abc234.`)).toEqual(invitation);
  expect(readLink(`招待です${server}/join#code=ABC234から参加`)).toEqual(invitation);
});

test('an app link may name no server, and a web link has only its own', () => {
  expect(readLink('familyledger://sign-in#token=abc')).toEqual({ kind: 'sign-in', token: 'abc', server: null });
  expect(readLink(`${server}/sign-in#token=abc&server=other.example`)).toMatchObject({ server });
});

test.each([
  `${server}/settings`,
  `${server}/join#code=ABC`,
  'https://ledger.example.com@other.example/sign-in#token=abc',
  'familyledger://sign-in#token=abc&server=https%3A%2F%2Fa.example%40b.example',
  'familyledger://sign-in#token=abc&server=%E0%A4',
])('%s is no link', (text) => expect(readLink(text)).toBeNull());

test.each([
  [' Ledger.Example.com ', server],
  ['ｌｅｄｇｅｒ．example.com:443/', server],
  ['http://10.0.0.2:3001', 'http://10.0.0.2:3001'],
  ['ftp://ledger.example.com', null],
  ['ledger.example.com/path', null],
  ['lеdger.example.com', null],
  ['', null],
])('the address "%s" is %s', (typed, origin) => expect(readServerAddress(typed)).toBe(origin));

test.each([
  ['1234 5678', '12345678'],
  ['０１２３-４５６７', '01234567'],
  ['1234567', null],
  ['123456789', null],
])('the code "%s" is %s', (typed, code) => expect(readSignInCode(typed)).toBe(code));

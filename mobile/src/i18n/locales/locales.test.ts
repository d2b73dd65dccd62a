import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const english = new Map(flatten(en));
const singular = (key) => key.endsWith('_one');
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');
const keysWhere = (texts, holds) => [...texts].filter(([key, text]) => holds(text, key)).map(([key]) => key);

describe.each([
  ['ko', new Map(flatten(ko)), /[\u3040-\u30ff]/],
  ['ja', new Map(flatten(ja)), /[가-힣]/],
])('%s', (_, texts, otherScript) => {
  test('has the English keys, and no others', () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].filter((key) => !singular(key)).sort());
  });

  test('has the English placeholders', () => {
    // Korean says "this time last month" in place of that date.
    const given = (text) => placeholders(text.replace('지난달 이맘때', '{{when}}'));
    expect(keysWhere(texts, (text, key) => given(text) !== placeholders(english.get(key) ?? ''))).toEqual([]);
  });

  test('has nothing empty, left in English or in the other script', () => {
    const words = (text) =>
      text.replace(/{{.*?}}|Apple|iPhone|Android|Authorization|POST|https?|CSV|Excel|Face ID|Touch ID|\S+@\S+/g, '');
    const untranslated = (text) => text.trim() === '' || /[A-Za-z]{4}/.test(words(text)) || otherScript.test(text);
    expect(keysWhere(texts, untranslated)).toEqual([]);
  });
});

test('no Korean particle that depends on the last sound follows a name or number', () => {
  const particle = /}}['’”」]?(을|를|이|가|은|는|과|와|으로|로|이에요|예요|이라|라)(?![가-힣])/;
  expect(keysWhere(flatten(ko), (text) => particle.test(text))).toEqual([]);
});

test('each English plural has both forms, with the same placeholders beside the count', () => {
  const besideCount = (text) => placeholders(text.replaceAll('{{count}}', ''));
  const unpaired = (text, key) => {
    if (!/_(one|other)$/.test(key)) return false;
    const twin = english.get(singular(key) ? key.replace(/_one$/, '_other') : key.replace(/_other$/, '_one'));
    return twin === undefined || besideCount(twin) !== besideCount(text);
  };
  expect(keysWhere(english, unpaired)).toEqual([]);
});

describe('the source', () => {
  const root = join(__dirname, '../..');
  const source = readdirSync(root, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|locales|testing/.test(file))
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .join('\n');
  const features = Object.keys(en).join('|');
  const keys = [...new Set([...english.keys()].map((key) => key.replace(/_(one|other)$/, '')))];
  const found = (pattern) => [...source.matchAll(new RegExp(pattern, 'g'))].map(([, text]) => text);

  test('uses every key', () => {
    const whole = found(`['"]((?:${features})\\.[\\w.]+)['"]`);
    const prefixes = [...found(`\`((?:${features})\\.[\\w.]*)\\$\\{`), ...whole.map((group) => `${group}.`)];
    const used = (key) => whole.includes(key) || prefixes.some((prefix) => key.startsWith(prefix));
    expect(keys.filter((key) => !used(key))).toEqual([]);
  });

  test('asks for no key that is missing', () => {
    const exists = (asked) => keys.some((key) => key === asked || key.startsWith(`${asked}.`));
    expect(found(`\\bt\\(\\s*'([\\w.]+)'`).filter((asked) => !exists(asked))).toEqual([]);
  });
});

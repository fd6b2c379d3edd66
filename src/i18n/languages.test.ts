import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from './languages';
import { translate } from './translate';

const flat = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flat(value, `${prefix}${name}.`),
  );
const shape = (tree) =>
  Object.fromEntries(flat(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]));
const source = readdirSync('src', { recursive: true })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

test.each(Object.keys(LANGUAGES))('%s has every key of English, with the same placeholders', (language) => {
  expect(shape(LANGUAGES[language])).toEqual(shape(LANGUAGES.en));
});

test('every key is used, whole or through a template whose last part the source names', () => {
  const templates = [...source.matchAll(/`((?:\w+\.)+\$\{[^`]*|\$\{\w+\}\.\w+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '.+')}$`),
  );
  const used = (key) =>
    source.includes(`'${key}'`) ||
    (templates.some((template) => template.test(key)) &&
      new RegExp(`\\b${key.split('.').pop()}\\b`).test(source));
  const keys = flat(LANGUAGES.en).map(([key]) => key.replace(/_(one|other)$/, ''));
  expect(keys.filter((key) => key !== 'languageName' && !used(key))).toEqual([]);
});

test.each(['en', 'fr', 'es'])('the %s guide names buttons as the app does', (language) => {
  const texts = flat(LANGUAGES[language]).map(([, text]) => text);
  const named = [...readFileSync(`docs/guide.${language}.md`, 'utf8').matchAll(/\*\*(.+?)\*\*/g)].map(
    ([, name]) => name,
  );
  expect(named.length).toBeGreaterThan(10);
  expect(named.filter((name) => !texts.includes(name))).toEqual([]);
});

test('every refusal has its message', () => {
  const codes = [...source.matchAll(/(?:new ValidationError\(|error: |then )'(\w+)'/g)].map(
    ([, code]) => code,
  );
  expect(codes.filter((code) => !(code in LANGUAGES.en.problems))).toEqual(['otherTab', 'newerDatabase']);
});

test('what a language lacks is shown in English', () => {
  expect([translate('sw', 'common.save'), translate('fr', 'common.save')]).toEqual(['Save', 'Enregistrer']);
});

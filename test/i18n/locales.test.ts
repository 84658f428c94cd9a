import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import englishLocale from '../../src/i18n/locales/en.json';
import italianLocale from '../../src/i18n/locales/it.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function flattenMessages(locale: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(locale).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listKeys(locale: object) {
  return flattenMessages(locale).map(([key]) => key);
}

function getPlaceholdersByKey(locale: object) {
  return Object.fromEntries(
    flattenMessages(locale).map(([key, message]) => [key, message.match(/\{\{.+?\}\}/g)?.sort()]),
  );
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

/** Finds dotted literals. In a template literal, an expression matches any one key segment. */
function listKeyPatterns(sourceCode: string) {
  return [...sourceCode.matchAll(/['"`](\w+(?:\.(?:\w+|\$\{[^}]+\}))+)['"`]/g)].map(
    ([, literal]) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '\\w+')}(_one|_other)?$`),
  );
}

it('has the same keys in both locales', () => {
  expect(listKeys(italianLocale).sort()).toEqual(listKeys(englishLocale).sort());
});

it('has the same placeholders in both locales', () => {
  expect(getPlaceholdersByKey(italianLocale)).toEqual(getPlaceholdersByKey(englishLocale));
});

it('has no blank message', () => {
  const messages = [...flattenMessages(englishLocale), ...flattenMessages(italianLocale)];

  expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
});

it('has a singular form for each plural form', () => {
  const keys = listKeys(englishLocale).sort();
  const singularKeys = keys.filter(key => key.endsWith('_one'));
  const pluralKeys = keys.filter(key => key.endsWith('_other'));

  expect(singularKeys).toEqual(pluralKeys.map(key => key.replace(/_other$/, '_one')));
});

it('has no key that src/ does not use', () => {
  const keyPatterns = listKeyPatterns(readSourceCode());

  const unusedKeys = listKeys(englishLocale).filter(
    key => !keyPatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

import fs from 'node:fs';
import path from 'node:path';

import * as pluralCategories from 'make-plural/pluralCategories';

import {LANGUAGES} from '../../localization/languages';
import {LANGUAGE_CODES} from '../../logic/settings/settings';

const SOURCE_DIRECTORIES = [
  'components',
  'data',
  'hooks',
  'localization',
  'logic',
  'navigation',
  'screens',
];
// Arabic can say these counts in words, as in "صفحتان", with no digit.
const WORDED_CATEGORIES = ['zero', 'one', 'two'];

/** Maps each dotted key to its text, list or plural forms. */
function flattenCatalog(node, prefix = '') {
  return Object.entries(node).reduce((entries, [name, value]) => {
    const isLeaf =
      typeof value === 'string' || Array.isArray(value) || 'other' in value;
    return {
      ...entries,
      ...(isLeaf
        ? {[prefix + name]: value}
        : flattenCatalog(value, `${prefix}${name}.`)),
    };
  }, {});
}

function listPlaceholders(text, ignoredPlaceholder) {
  return [...new Set(text.match(/%\{\w+\}/g))]
    .filter(name => name !== ignoredPlaceholder)
    .sort();
}

const ENGLISH = flattenCatalog(LANGUAGES.en.loadCatalog());
const listKeys = isSelected =>
  Object.keys(ENGLISH).filter(key => isSelected(ENGLISH[key]));

describe.each(LANGUAGE_CODES)('the %s catalog', code => {
  const catalog = flattenCatalog(LANGUAGES[code].loadCatalog());

  test('has the same keys as English', () => {
    expect(Object.keys(catalog).sort()).toEqual(Object.keys(ENGLISH).sort());
  });

  test('has the same placeholders in each text', () => {
    for (const key of listKeys(value => typeof value === 'string')) {
      expect([key, listPlaceholders(catalog[key])]).toEqual([
        key,
        listPlaceholders(ENGLISH[key]),
      ]);
    }
  });

  test('has lists of the same length', () => {
    for (const key of listKeys(Array.isArray)) {
      expect([key, catalog[key].length]).toEqual([key, ENGLISH[key].length]);
    }
  });

  test('has each plural form of the language, with its placeholders', () => {
    for (const key of listKeys(value => value.other)) {
      expect([key, Object.keys(catalog[key])]).toEqual([
        key,
        pluralCategories[code].cardinal,
      ]);
      for (const [category, text] of Object.entries(catalog[key])) {
        const ignored = WORDED_CATEGORIES.includes(category)
          ? '%{count}'
          : null;
        expect([key, listPlaceholders(text, ignored)]).toEqual([
          key,
          listPlaceholders(ENGLISH[key].other, ignored),
        ]);
      }
    }
  });
});

describe('the source code', () => {
  const source = SOURCE_DIRECTORIES.flatMap(directory => {
    const directoryPath = path.join(__dirname, '../..', directory);
    return fs
      .readdirSync(directoryPath, {recursive: true})
      .filter(fileName => /(\.js|credits\.json)$/.test(fileName))
      .map(fileName =>
        fs.readFileSync(path.join(directoryPath, fileName), 'utf8'),
      );
  }).join('\n');
  const listMatches = pattern =>
    [...source.matchAll(pattern)].map(match => match[1]);

  test('uses only keys that exist', () => {
    expect(
      listMatches(/\bt\(\s*'([\w.]+)'/g).filter(key => !(key in ENGLISH)),
    ).toEqual([]);
  });

  test('throws only error codes that have a message', () => {
    const codes = listMatches(/new ValidationError\(\s*'(\w+)'/g);
    expect(codes.filter(code => !(`errors.${code}` in ENGLISH))).toEqual([]);
  });

  test('mentions the last segment of every key', () => {
    const isMentioned = key =>
      new RegExp(`\\b${key.split('.').at(-1)}\\b`).test(source);
    expect(Object.keys(ENGLISH).filter(key => !isMentioned(key))).toEqual([]);
  });
});

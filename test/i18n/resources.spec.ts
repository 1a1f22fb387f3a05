import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openSync as openFont } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { ERROR_DEFINITIONS } from '../../server/src/common/error-definitions.ts';
import { LANGUAGES } from '../../shared/contract/common.ts';
import { readTranslations } from '../setup/translations.ts';

const SOURCE_DIRECTORIES = [
  'components',
  'contexts',
  'hooks',
  'i18n',
  'navigation',
  'screens',
  'services',
  'utils',
];
const FONT_DIRECTORY = 'assets/fonts';
const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;
const PLACEHOLDER = /\{\{\w+\}\}/g;
/** Brand names and abbreviations that stay in Latin script in every language. */
const LATIN_TERMS =
  /Nesibe|Kaspi(\.kz)?|SMS|QR|IP|JPEG|PNG|WebP|2GIS|Yandex|Google|Apple|Maps|Mapbox|Sentry|OpenStreetMap|GeoNames|DB-IP|Vollkorn|Onest|ODbL|CC.BY|SIL|OFL|Open Font License/g;
/** Characters that the formatter adds to the resource texts. */
const FORMATTER_CHARACTERS = '0123456789₸−–%+\u00A0';
/** Synonyms of the glossary terms in docs/languages.md. */
const DISALLOWED_TERMS = {
  en: /\b(seller|customer|(my|your) position|verification code|favorite)/i,
  ru: /продав(ец|ц)|клиент|геопозици|местоположени|самовывоз|код подтверждения/i,
  kk: /сатушы|клиент|геопозиция|параметрлер|сервистік алым|растау коды/i,
};

function getBaseKey(key: string) {
  return key.replace(PLURAL_SUFFIX, '');
}

function listBaseKeys(translations: Map<string, string>) {
  return [...new Set([...translations.keys()].map(getBaseKey))].sort();
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join();
}

function readAppSource() {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true }).map(file => path.join(directory, file)),
  )
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
}

const english = readTranslations('en');

test('every key is used in the app source', () => {
  const source = readAppSource();
  const dynamicKeyPatterns = [...source.matchAll(/`(\w+(?:\.(?:\w+|\$\{[^}]+\}))+)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );

  const unusedKeys = listBaseKeys(english).filter(
    key => !source.includes(`'${key}'`) && !dynamicKeyPatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every server error code has a message', () => {
  const translatedCodes = listBaseKeys(english)
    .filter(key => key.startsWith('errors.'))
    .map(key => key.split('.')[1]);

  expect(Object.keys(ERROR_DEFINITIONS).filter(code => !translatedCodes.includes(code))).toEqual(
    [],
  );
});

test('Kazakh nouns take no plural suffix after a numeral', () => {
  const texts = [...readTranslations('kk').values()];

  expect(texts.filter(text => /\{\{count\}\}\s\p{L}+[лдт][ае]р(?!\p{L})/u.test(text))).toEqual([]);
});

describe.each(LANGUAGES)('%s resources', language => {
  const translations = readTranslations(language);
  const texts = [...translations.values()];

  test('have the same keys as English', () => {
    expect(listBaseKeys(translations)).toEqual(listBaseKeys(english));
  });

  test('have every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()]
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key => pluralCategories.map(category => `${getBaseKey(key)}_${category}`));

    expect(expectedKeys.filter(key => !translations.has(key))).toEqual([]);
  });

  test('have the same placeholders as English', () => {
    const mismatches = [...translations].filter(([key, text]) => {
      const englishText = english.get(key) ?? english.get(`${getBaseKey(key)}_other`) ?? '';
      // A zero form may express the count in words.
      const impliedCount = key.endsWith('_zero') ? '{{count}}' : '';
      return listPlaceholders(text + impliedCount) !== listPlaceholders(englishText + impliedCount);
    });

    expect(mismatches).toEqual([]);
  });

  test('have no empty or untranslated text', () => {
    const foreignScript = language === 'en' ? /\p{Script=Cyrillic}/u : /\p{Script=Latin}/u;

    expect(
      texts.filter(
        text => !text || foreignScript.test(text.replace(PLACEHOLDER, '').replace(LATIN_TERMS, '')),
      ),
    ).toEqual([]);
  });

  test('use no synonym of a glossary term', () => {
    expect(texts.filter(text => DISALLOWED_TERMS[language].test(text))).toEqual([]);
  });

  test('attach no suffix to an interpolated value', () => {
    expect(texts.filter(text => /\}\}(\p{L}|-\p{L}{1,3}(?!\p{L}))/u.test(text))).toEqual([]);
  });

  test.each(readdirSync(FONT_DIRECTORY).filter(file => file.endsWith('.ttf')))(
    'use only characters that %s has',
    file => {
      const font = openFont(path.join(FONT_DIRECTORY, file));
      const allText = texts.join('').replaceAll('\n', '') + FORMATTER_CHARACTERS;
      const characters = [...new Set(allText + allText.toUpperCase())];

      expect(
        characters.filter(character => !font.hasGlyphForCodePoint(character.codePointAt(0))),
      ).toEqual([]);
    },
  );
});

import { LANGUAGES } from '@road-inspect/domain';
import { expect, test, vi } from 'vitest';
import { MESSAGES } from '@/src/i18n/messages';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de', languageTag: 'de-DE' }],
}));
const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const { PluralRules } = Intl;

function flatten(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flatten(value, `${prefix}${key}.`),
  );
}

// A language may spell out the count of its singular, so that one placeholder is not compared.
function placeholdersIn(key: string, text: string) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count' || !key.endsWith('_one')).sort();
}

const english = new Map(flatten(MESSAGES.en));

test.each(LANGUAGES)(
  '%s has every key, plural form and placeholder, and nothing more',
  (language) => {
    const forms = new PluralRules(language).resolvedOptions().pluralCategories;
    const expected = [...english].flatMap(([key, text]) => {
      const isPlural = PLURAL_SUFFIX.test(key) && english.has(key.replace(PLURAL_SUFFIX, '_one'));
      if (isPlural && !key.endsWith('_other')) return [];
      const keys = isPlural ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key];
      return keys.map((wanted) => [
        wanted,
        placeholdersIn(wanted, (wanted.endsWith('_one') && english.get(wanted)) || text),
      ]);
    });
    const messages = flatten(MESSAGES[language]);
    expect(
      Object.fromEntries(messages.map(([key, text]) => [key, placeholdersIn(key, text)])),
    ).toEqual(Object.fromEntries(expected));
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  },
);

test('E5: Ukrainian takes the right plurals on an engine without Intl.PluralRules or Intl.Locale', async () => {
  for (const missing of ['PluralRules', 'Locale', 'RelativeTimeFormat'])
    Reflect.deleteProperty(Intl, missing);
  const { applyLanguage, currentLanguage } = await import('@/src/i18n/i18n');
  const { formatsFor } = await import('@/src/i18n/formats');
  const { default: i18next } = await import('i18next');

  applyLanguage(null);
  expect(currentLanguage()).toBe('en');
  applyLanguage('uk');
  expect([1, 2, 5, 21].map((count) => i18next.t('common.photos', { count }))).toEqual([
    '1 фотографія',
    '2 фотографії',
    '5 фотографій',
    '21 фотографія',
  ]);
  expect(formatsFor('uk').ago(0, 5 * 60_000)).toBe('5 хвилин тому');
  for (const now of [-60_000, 44_000]) expect(formatsFor('el').ago(0, now)).toBe('μόλις τώρα');
});

test('Greek has its own dates, numbers, distances and unaccented capitals', async () => {
  await import('@/src/i18n/i18n');
  const greek = (await import('@/src/i18n/formats')).formatsFor('el');
  expect(greek.calendarDate('2027-08-27')).toBe('27 Αυγ 2027');
  expect(greek.distance(1530)).toBe('1,5\u00a0χλμ.');
  expect(greek.capitals('Σήμερα, Μαΐου')).toBe('ΣΗΜΕΡΑ, ΜΑΪΟΥ');
});

test('Greek adds no full stop to the one that ends "μ." and "μ.μ."', () => {
  const doubled = flatten(MESSAGES.el).filter(([, text]) =>
    /{{(distance|length|time)}}\./.test(text),
  );
  expect(doubled).toEqual([]);
});

import * as en from '../../src/i18n/en';
import { getErrorMessage } from '../../src/i18n/errorMessages';
import * as fr from '../../src/i18n/fr';
import { i18n, selectLanguage } from '../../src/i18n/i18n';

/** Returns the sorted interpolation names of each string, by its dotted key. */
function getPlaceholders(strings: object, prefix = ''): Record<string, string[]> {
  return Object.assign(
    {},
    ...Object.entries(strings).map(([key, value]) =>
      typeof value === 'string'
        ? {
            [prefix + key]: (value.match(/(?<={{)\w+/g) ?? [])
              .filter(name => name !== 'count')
              .sort(),
          }
        : getPlaceholders(value, `${prefix}${key}.`),
    ),
  );
}

test('French has every English string, with the same placeholders', () => {
  expect(getPlaceholders(fr)).toEqual(getPlaceholders(en));
});

test.each([
  ['Léa', 'Domicile de Léa'],
  ['Odette', 'Domicile d’Odette'],
  ['Émile', 'Domicile d’Émile'],
  ['Hélène', 'Domicile d’Hélène'],
  ['Yves', 'Domicile d’Yves'],
  ['Yasmine', 'Domicile de Yasmine'],
])('French elides "de" only before a vowel sound: %s', (name, expectedLabel) => {
  expect(i18n.t('map.card.pinLabel', { lng: 'fr', name })).toBe(expectedLabel);
});

test.each([
  [['fr-RE', 'en-GB'], 'fr'],
  [['br-FR', 'fr-FR'], 'fr'],
  [['de-DE'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});

test('an error with a known code gets its own message', () => {
  expect(getErrorMessage({ code: 'planning_right_required' })).toBe('Planning right required');
});

test.each([new Error('SQLITE_BUSY'), { code: 'toString' }, undefined])(
  '%p gets the general message',
  error => {
    expect(getErrorMessage(error)).toBe(en.errors.unknown);
  },
);

import { createI18n } from './createI18n';
import { getLanguageName } from './getLanguageName';

it.each([
  ['en', 'de', 'German'],
  ['de', 'FR', 'Französisch'],
  ['en', 'pt-BR', 'Portuguese (pt-BR)'],
  ['en', 'zz', 'zz'],
  ['en', 'fil', 'fil'],
  ['en', '', ''],
])('in %s, names the language tag %j as %j', (appLanguage, languageTag, expectedName) => {
  expect(getLanguageName(createI18n(appLanguage).t, languageTag)).toBe(expectedName);
});

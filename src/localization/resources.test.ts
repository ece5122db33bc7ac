import { translationLoaders } from './resources';

/** Returns `[key, text]` for each string, with the key as `t` takes it, plus its plural suffix. */
function listMessages(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text: string) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

/** Returns the English placeholders by key, with one key for each plural form of `language`. */
function getExpectedPlaceholders(language: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const placeholdersByKey = {};
  for (const [key, text] of listMessages(translationLoaders.en())) {
    placeholdersByKey[key] = listPlaceholders(text);
    if (key.endsWith('_other')) {
      for (const category of pluralCategories) {
        placeholdersByKey[key.replace(/other$/, category)] ??= listPlaceholders(text);
      }
    }
  }
  return placeholdersByKey;
}

describe.each(['en', 'de', 'es'] as const)('the translations for "%s"', language => {
  const messages = listMessages(translationLoaders[language]());
  const expectedPlaceholders = getExpectedPlaceholders(language);

  it('have exactly the English keys, in every plural form of the language', () => {
    expect(messages.map(([key]) => key).sort()).toEqual(Object.keys(expectedPlaceholders).sort());
  });

  it('have the placeholders of the English messages', () => {
    const placeholders = Object.fromEntries(messages.map(([key, text]) => [key, listPlaceholders(text)]));

    expect(placeholders).toEqual(expectedPlaceholders);
  });

  it.each([
    ['an empty message', /^\s*$/],
    ['a straight quote or apostrophe', /['"]/],
    ['an unformatted count', /{{count}}/],
  ])('do not contain %s', (_name, pattern) => {
    expect(messages.filter(([, text]) => pattern.test(text))).toEqual([]);
  });
});

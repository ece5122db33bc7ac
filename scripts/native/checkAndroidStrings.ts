import { readElements, RESOURCE_DIRECTORY } from './androidProject';
import { findCaptures } from './files';

const TRANSLATED_LANGUAGES = ['de', 'es'];

/** Returns each string's name followed by its format arguments, such as `widget_updated_at %1$s`. */
function listStringSignatures(path: string): string[] {
  return readElements(path, 'string')
    .filter(element => element.getAttribute('translatable') !== 'false')
    .map(element => {
      const formatArguments = findCaptures(element.textContent ?? '', /(%\d\$[sd])/g).sort();
      return [element.getAttribute('name'), ...formatArguments].join(' ');
    });
}

export function checkAndroidStrings(): string[] {
  const expectedSignatures = listStringSignatures(`${RESOURCE_DIRECTORY}/values/strings.xml`);

  return TRANSLATED_LANGUAGES.flatMap(language => {
    const path = `${RESOURCE_DIRECTORY}/values-${language}/strings.xml`;
    const signatures = listStringSignatures(path);
    return [
      ...expectedSignatures
        .filter(name => !signatures.includes(name))
        .map(name => `${path}: missing ${name}`),
      ...signatures
        .filter(name => !expectedSignatures.includes(name))
        .map(name => `${path}: unexpected ${name}`),
    ];
  });
}

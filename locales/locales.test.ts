import { afrikaansMessages } from './af';
import { englishMessages } from './en';
import { zuluMessages } from './zu';

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    listEntries(messages).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

describe.each([
  ['isiZulu', zuluMessages],
  ['Afrikaans', afrikaansMessages],
])('%s', (_language, messages) => {
  it.each(Object.keys(englishMessages))('has the English keys and placeholders in %s', (area) => {
    expect(getPlaceholdersByKey(messages[area])).toEqual(
      getPlaceholdersByKey(englishMessages[area]),
    );
  });

  it('has no blank text', () => {
    expect(listEntries(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

import { removeDuplicates } from './arrays';

const MAX_PREFIX_LENGTH = 24;

/** Removes case, accents and apostrophes, and separates words with one space. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Counts code points, because Firestore refuses half of a surrogate pair. */
function getPrefix(text: string, length: number): string {
  return [...text].slice(0, length).join('').trimEnd();
}

/** Returns the value to look for in a `searchPrefixes` field; empty for blank searchText. */
export function createSearchTerm(searchText: string): string {
  return getPrefix(normalizeSearchText(searchText), MAX_PREFIX_LENGTH);
}

/** Returns the prefixes that start at any word, so "mok" and "thandi m" find Thandi Mokoena. */
export function createSearchPrefixes(...texts: string[]): string[] {
  const phrases = texts.flatMap((text) => {
    const words = normalizeSearchText(text).split(' ');
    return words.map((_, wordIndex) =>
      getPrefix(words.slice(wordIndex).join(' '), MAX_PREFIX_LENGTH),
    );
  });
  return removeDuplicates(
    phrases.flatMap((phrase) => Array.from(phrase, (_, index) => getPrefix(phrase, index + 1))),
  );
}

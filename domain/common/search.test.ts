import { createSearchPrefixes, createSearchTerm } from './search';

describe('search prefixes', () => {
  it.each([
    ['Thandi Mokoena', 'MOK'],
    ['Thandi Mokoena', ' thandi  m'],
    ['Renée van der Westhuizen', 'renee'],
    ['Renée van der Westhuizen', 'Renée van der Westhuizen'],
    ['Tšhego Muḓau', 'tshego mudau'],
    ['Tšhego Muḓau', 'Muḓau'],
    ["Sean O'Neil", 'o’neil'],
    ['Anna-Marie Smit', 'marie'],
  ])('finds %s by %j', (name, searchText) => {
    expect(createSearchPrefixes(name)).toContain(createSearchTerm(searchText));
  });

  it('does not match the middle of a word', () => {
    expect(createSearchPrefixes('Thandi Mokoena')).not.toContain(createSearchTerm('koena'));
  });
});

import { listSpokenParagraphs } from './listSpokenParagraphs';

describe('listSpokenParagraphs', () => {
  it.each([
    [
      'headings and emphasis',
      '## Steps\n\nWear **safety** _glasses_.',
      ['Steps', 'Wear safety glasses.'],
    ],
    ['lists and notes', '- Boots\n  1. Steel cap\n\n> Hot', ['Boots', 'Steel cap', 'Hot']],
    [
      'links and images',
      '[Manual](https://example.org) ![A disc](https://example.org/a.png)',
      ['Manual A disc'],
    ],
    ['tables', '| Part | Size |\n| --- | --- |\n| Disc | 30 mm |', ['Part, Size', 'Disc, 30 mm']],
    ['code and rules', 'Code `P0087`\n\n---\n\n```\nRESET\n```', ['Code P0087', 'RESET']],
  ])('removes the syntax of %s', (_, markdown, expectedParagraphs) => {
    expect(listSpokenParagraphs(markdown)).toEqual(expectedParagraphs);
  });

  it('keeps symbols that are not Markdown syntax', () => {
    expect(listSpokenParagraphs('Use a 1/2" drive on bolt #3')).toEqual([
      'Use a 1/2" drive on bolt #3',
    ]);
  });
});

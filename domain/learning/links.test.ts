import { parseLink } from './links';

describe('parseLink', () => {
  it.each([
    ['https://example.org/manual?page=2', 'https://example.org/manual?page=2'],
    ['Https://example.org', 'https://example.org'],
    [' www.example.org/manual ', 'https://www.example.org/manual'],
    ['nomsa@example.org', 'mailto:nomsa@example.org'],
    ['example.org?page=2', 'https://example.org?page=2'],
    ['011 555 0100', 'tel:0115550100'],
    ['(011) 555-0100', 'tel:0115550100'],
    ['+27 (0)11 555 0100', 'tel:+27115550100'],
    ['10177', 'tel:10177'],
  ])('converts %j to %s', (typedText, expectedUrl) => {
    expect(parseLink(typedText)).toBe(expectedUrl);
  });

  it.each(['http://example.org', 'javascript:alert(1)', 'file:///manual.pdf', 'the manual'])(
    'refuses %s',
    (typedText) => {
      expect(parseLink(typedText)).toBeNull();
    },
  );
});

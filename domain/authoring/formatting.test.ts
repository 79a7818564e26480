import { insertLink, toggleInlineFormat, toggleLineFormat } from './formatting';

/** « and » mark the selection. */
function parseState(markedText) {
  return {
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  };
}

describe('toggleInlineFormat', () => {
  it.each([
    ['wraps the selection', 'Wear «safety glasses» now', 'Wear «**safety glasses**» now'],
    ['wraps the word at the cursor', 'Wear glo«»ves now', 'Wear «**gloves**» now'],
    ['leaves selected spaces outside', 'Wear« gloves »now', 'Wear «**gloves**» now'],
    ['removes the markers around the selection', 'Wear **«gloves»** now', 'Wear «gloves» now'],
    ['removes the markers before a full stop', 'Wear **«gloves»**.', 'Wear «gloves».'],
    ['wraps a whole decimal number', 'Set 12«».5 mm', 'Set «**12.5**» mm'],
    ['inserts a selected placeholder between words', 'Wear «»', 'Wear **«text»**'],
    ['clears a whole phrase from one of its words', '**saf«»ety glasses**', '«safety glasses»'],
    [
      'joins two bold words and the text between them',
      '«**Oil** and **fuel**»',
      '«**Oil and fuel**»',
    ],
    ['clears bold inside italic', '_**glo«»ves**_', '«_gloves_»'],
    ['clears bold inside brackets', '(**glo«»ves**)', '«(gloves)»'],
    ['wraps each list item', '«- Boots\n- Gloves»', '«- **Boots**\n- **Gloves**»'],
  ])('%s', (_, before, after) => {
    expect(toggleInlineFormat(parseState(before), 'bold', 'text')).toEqual(parseState(after));
  });

  it('does not take underscores inside a word for italic markers', () => {
    const { text } = toggleInlineFormat(parseState('«kit_12_b»'), 'italic', 'text');
    expect(text).toBe('_kit_12_b_');
  });
});

describe('toggleLineFormat', () => {
  it.each([
    ['prefixes the line at the cursor', 'heading', 'Intro\nSte«»ps', 'Intro\n## Steps«»'],
    ['starts a list on an empty line', 'bulletList', 'Intro\n«»', 'Intro\n- «»'],
    ['numbers the selected lines', 'numberedList', 'Ch«ock\n\nLi»ft', '1. Chock\n2. Lift«»'],
    ['replaces another line format', 'numberedList', '- Chock«»', '1. Chock«»'],
    ['clears the format that all lines have', 'note', '> Hot«»', 'Hot«»'],
    ['separates a note from the next line', 'note', 'Hot«»\nFill it', '> Hot«»\n\nFill it'],
    ['keeps an item next to the rest of its list', 'bulletList', 'A«»\n- B', '- A«»\n- B'],
  ])('%s', (_, format, before, after) => {
    expect(toggleLineFormat(parseState(before), format)).toEqual(parseState(after));
  });
});

describe('insertLink', () => {
  it('links the selected text', () => {
    const { text } = insertLink(parseState('See «the manual».'), 'https://example.org');
    expect(text).toBe('See [the manual](https://example.org).');
  });

  it('escapes the brackets that would end the link early', () => {
    const { text } = insertLink(parseState('«Part [2]»'), 'https://example.org/a)');
    expect(text).toBe('[Part \\[2\\]](https://example.org/a\\))');
  });
});

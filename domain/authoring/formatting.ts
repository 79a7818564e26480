export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

const INLINE_FORMATS = {
  bold: { marker: '**', spanPattern: /\*\*(.+?)\*\*/g },
  // An underscore inside a word, as in an address or a part number, is not a marker.
  italic: { marker: '_', spanPattern: /\b_(.+?)_\b/g },
};
const LINE_FORMATS = {
  heading: { pattern: /^#{1,6} /, createPrefix: () => '## ' },
  bulletList: { pattern: /^[-*+] /, createPrefix: () => '- ' },
  numberedList: { pattern: /^\d+[.)] /, createPrefix: (index: number) => `${index + 1}. ` },
  note: { pattern: /^> /, createPrefix: () => '> ' },
};

type InlineFormat = keyof typeof INLINE_FORMATS;
type LineFormat = keyof typeof LINE_FORMATS;

/** Replaces range with replacement and selects the result. */
function replaceRange(text: string, range: TextSelection, replacement: string): EditorState {
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: range.start, end: range.start + replacement.length },
  };
}

/** Moves each end of the selection outwards until the next character matches boundary. */
function expandSelection({ text, selection }: EditorState, boundary: RegExp): TextSelection {
  const selectedText = text.slice(selection.start, selection.end);
  let start = selection.end - selectedText.trimStart().length;
  let end = start + selectedText.trim().length;
  while (start > 0 && !boundary.test(text.charAt(start - 1))) {
    start -= 1;
  }
  while (end < text.length && !boundary.test(text.charAt(end))) {
    end += 1;
  }
  return { start, end };
}

function findSelectedWords(state: EditorState): TextSelection {
  const { start, end } = expandSelection(state, /\s/);
  const words = state.text.slice(start, end).replace(/[.,:;!?]+$/, '');
  return { start, end: start + words.length };
}

/** Extends range over each span of format that it overlaps, so that no marker loses its pair. */
function includeFormattedSpans(
  text: string,
  range: TextSelection,
  format: InlineFormat,
): TextSelection {
  const spans = [...text.matchAll(INLINE_FORMATS[format].spanPattern)]
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .filter(({ start, end }) => start < range.end && end > range.start);
  return {
    start: Math.min(range.start, ...spans.map(({ start }) => start)),
    end: Math.max(range.end, ...spans.map(({ end }) => end)),
  };
}

/** Markdown emphasis cannot span lines, start with a space or contain the line's own prefix. */
function toggleMarker(line: string, format: InlineFormat): string {
  const { marker, spanPattern } = INLINE_FORMATS[format];
  const content = removeLinePrefix(line).trim();
  if (content === '') {
    return line;
  }
  const unmarked = content.replace(spanPattern, '$1');
  const isMarked = unmarked !== content && !/[a-z\d]/i.test(content.replace(spanPattern, ''));
  const toggled = isMarked ? unmarked : marker + unmarked + marker;
  const contentIndex = line.lastIndexOf(content);
  return line.slice(0, contentIndex) + toggled + line.slice(contentIndex + content.length);
}

function removeLinePrefix(line: string): string {
  const format = Object.values(LINE_FORMATS).find(({ pattern }) => pattern.test(line));
  return format ? line.replace(format.pattern, '') : line;
}

/** Formats the selected words. Without a word at the cursor, inserts placeholder and selects it. */
export function toggleInlineFormat(
  state: EditorState,
  format: InlineFormat,
  placeholder: string,
): EditorState {
  const { marker } = INLINE_FORMATS[format];
  const range = includeFormattedSpans(state.text, findSelectedWords(state), format);
  if (range.start === range.end) {
    const start = range.start + marker.length;
    return {
      ...replaceRange(state.text, range, marker + placeholder + marker),
      selection: { start, end: start + placeholder.length },
    };
  }
  const lines = state.text.slice(range.start, range.end).split('\n');
  return replaceRange(
    state.text,
    range,
    lines.map((line) => toggleMarker(line, format)).join('\n'),
  );
}

function collapseSelection({ text, selection }: EditorState): EditorState {
  return { text, selection: { start: selection.end, end: selection.end } };
}

/** Formats every line that the selection touches, or clears the format when all of them have it. */
export function toggleLineFormat(state: EditorState, format: LineFormat): EditorState {
  const { pattern, createPrefix } = LINE_FORMATS[format];
  const range = expandSelection(state, /\n/);
  const lines = state.text.slice(range.start, range.end).split(/\n+/);
  const isFormatted = lines.every((line) => pattern.test(line));
  const formattedLines = lines.map(
    (line, index) => (isFormatted ? '' : createPrefix(index)) + removeLinePrefix(line),
  );
  // Markdown continues a note or a list item on the next line, unless a blank line ends it.
  const [, nextLine] = state.text.slice(range.end).split('\n');
  const separator = !isFormatted && nextLine && !pattern.test(nextLine) ? '\n' : '';
  const text = state.text.slice(0, range.end) + separator + state.text.slice(range.end);
  return collapseSelection(replaceRange(text, range, formattedLines.join('\n')));
}

/** Links the selected text to url. Without a selection, url is also the link's text. */
export function insertLink({ text, selection }: EditorState, url: string): EditorState {
  const label = (text.slice(selection.start, selection.end) || url).replace(/[[\]]/g, '\\$&');
  const destination = url.replace(/[()]/g, '\\$&');
  return collapseSelection(replaceRange(text, selection, `[${label}](${destination})`));
}

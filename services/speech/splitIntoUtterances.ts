function findSplitIndex(text: string, maxLength: number): number {
  const prefix = text.slice(0, maxLength);
  const sentenceEndIndex = Math.max(...['. ', '! ', '? '].map((end) => prefix.lastIndexOf(end)));
  const boundaryIndex = sentenceEndIndex > 0 ? sentenceEndIndex : prefix.lastIndexOf(' ');
  return boundaryIndex > 0 ? boundaryIndex + 1 : maxLength;
}

/** Returns parts of at most maxLength characters that end at a sentence, or else at a word. */
export function splitIntoUtterances(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) {
    return text ? [text] : [];
  }
  const splitIndex = findSplitIndex(text, maxLength);
  return [
    text.slice(0, splitIndex).trimEnd(),
    ...splitIntoUtterances(text.slice(splitIndex).trimStart(), maxLength),
  ];
}

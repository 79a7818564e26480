import { stringToTokens, tokensToAST, type ASTNode } from 'react-native-markdown-display';
import { markdownParser } from './markdownParser';

function getPlainText(node: ASTNode): string {
  if (node.type === 'softbreak' || node.type === 'hardbreak') {
    return ' ';
  }
  return node.children.length > 0 ? node.children.map(getPlainText).join('') : node.content;
}

function listParagraphs(node: ASTNode): string[] {
  if (node.type === 'tr') {
    return [node.children.map(getPlainText).join(', ')];
  }
  return node.type === 'inline' || node.type === 'fence'
    ? [getPlainText(node)]
    : node.children.flatMap(listParagraphs);
}

/** Returns the text of each heading, paragraph, list item and table row, without Markdown syntax. */
export function listSpokenParagraphs(markdown: string): string[] {
  return tokensToAST(stringToTokens(markdown, markdownParser))
    .flatMap(listParagraphs)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}

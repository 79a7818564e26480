import { MarkdownIt } from 'react-native-markdown-display';
import { isSafeLink } from '@/domain/learning/links';

// Without the `code` rule, a paragraph that its author indented stays a paragraph.
export const markdownParser = new MarkdownIt({ linkify: true }).disable('code');

// A link or image with any other address stays plain text.
markdownParser.validateLink = isSafeLink;

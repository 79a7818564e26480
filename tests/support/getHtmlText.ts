/** Returns the text of an HTML document, with one space between elements. Entities stay escaped. */
export function getHtmlText(content: string | Buffer) {
  return content
    .toString()
    .replace(/<style>.*?<\/style>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ');
}

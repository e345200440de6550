import { NodeHtmlMarkdown } from 'node-html-markdown';
import { UserError } from '../../cli/user-error';
import type { SourceRecord } from '../formats/source-content';

const HTML_PATTERN = /<(a|b|br|div|em|h\d|i|img|li|p|span|strong|table)[\s/>]|&#?\w+;/i;
/** The HTML parser's time grows faster than the square of the number of unclosed elements. */
const MAX_HTML_ELEMENT_COUNT = 300;
const htmlConverter = new NodeHtmlMarkdown({ ignore: ['img', 'iframe'], useInlineLinks: false });

/** Converts plain text to Markdown in which each line is a paragraph. */
export function convertLinesToParagraphs(text: string): string {
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  return lines.filter(Boolean).join('\n\n');
}

/** Removes the `heading: cell` lines that Google My Maps adds to a description for each of a layer's columns. */
function removeColumnLines(description: string, { headings, cells }: SourceRecord): string {
  const lines = description.split(/<br\s*\/?>/i);
  headings.forEach((heading, index) => {
    const firstLineIndex = lines.findIndex((line) => line.trim().startsWith(`${heading}:`));
    if (firstLineIndex >= 0) lines.splice(firstLineIndex, (cells[index] ?? '').split('\n').length);
  });
  return lines.join('<br>');
}

/** Converts the description of the marker `record`, which may be HTML, to Markdown. */
export function convertDescription(description: string, record: SourceRecord): string {
  const text = removeColumnLines(description, record);
  if ((text.match(/<[a-z]/gi) ?? []).length > MAX_HTML_ELEMENT_COUNT) {
    throw new UserError(
      `the description is over the limit of ${MAX_HTML_ELEMENT_COUNT} HTML tags. Use plain text.`,
    );
  }
  if (HTML_PATTERN.test(text)) return convertLinesToParagraphs(htmlConverter.translate(text));
  // XML indentation would otherwise become a Markdown code block.
  return text
    .split('\n')
    .map((line) => line.trim())
    .join('\n');
}

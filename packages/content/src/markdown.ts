import { Lexer, type MarkedToken, type Token } from 'marked';

/** A run of literal text. Renderers must not interpret `text` as markup. */
export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  /** Always an http or https URL. */
  url?: string;
}

export type TextBlock =
  | { type: 'paragraph' | 'heading' | 'quote'; spans: TextSpan[] }
  | { type: 'list'; firstNumber: number | null; items: TextSpan[][] };

type SpanStyle = Omit<TextSpan, 'text'>;

function convertToSpans(tokens: Token[], style: SpanStyle = {}): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): TextSpan[] => {
    switch (token.type) {
      case 'strong':
        return convertToSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertToSpans(token.tokens, { ...style, isItalic: true });
      case 'link':
        return convertToSpans(
          token.tokens,
          /^https?:\/\//i.test(token.href) ? { ...style, url: token.href } : style,
        );
      case 'paragraph':
      case 'blockquote':
      case 'heading':
        return convertToSpans(token.tokens, style);
      case 'list':
        return token.items.flatMap((item) => [{ text: '\n– ' }, ...convertToSpans(item.tokens, style)]);
      case 'text':
        return token.tokens
          ? convertToSpans(token.tokens, style)
          : [{ ...style, text: token.text.replaceAll('\n', ' ') }];
      case 'escape':
      case 'codespan':
      case 'code':
      case 'image':
        return [{ ...style, text: token.text }];
      case 'br':
      case 'space':
        return [{ text: '\n' }];
      default:
        return [{ ...style, text: token.raw.trimEnd() }];
    }
  });
}

/**
 * Parses Markdown into the subset that the app and the point pages render. HTML stays literal text, and a
 * link with a scheme other than http or https keeps only its text.
 */
export function parseMarkdown(markdown: string): TextBlock[] {
  return (Lexer.lex(markdown, { gfm: false }) as MarkedToken[]).flatMap((token): TextBlock[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return [];
      case 'heading':
        return [{ type: 'heading', spans: convertToSpans(token.tokens) }];
      case 'blockquote':
        return [{ type: 'quote', spans: convertToSpans(token.tokens) }];
      case 'list': {
        const items = token.items.map((item) => convertToSpans(item.tokens));
        return [{ type: 'list', firstNumber: token.start === '' ? null : token.start, items }];
      }
      default:
        return [{ type: 'paragraph', spans: convertToSpans([token]) }];
    }
  });
}

/** Returns the text of `markdown` without formatting, with a blank line between blocks. */
export function convertMarkdownToText(markdown: string): string {
  const joinSpans = (spans: TextSpan[]) => spans.map((span) => span.text).join('');
  return parseMarkdown(markdown)
    .map((block) => (block.type === 'list' ? block.items.map(joinSpans).join('\n') : joinSpans(block.spans)))
    .join('\n\n');
}

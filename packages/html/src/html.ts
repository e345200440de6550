import escapeHtml from 'escape-html';

/** Trusted markup, which `html` inserts without escaping. Never construct it from user text. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

/**
 * Template tag that escapes each value for element content or a quoted attribute. Arrays are
 * concatenated; false, null and undefined render nothing.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(serializeValue)));
}

interface DocumentOptions {
  language: string;
  title: string;
  /** Trusted CSS. */
  stylesheet: string;
  body: Html;
}

/** Returns a complete HTML document with an inline stylesheet. */
export function renderDocument({ language, title, stylesheet, body }: DocumentOptions): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${new Html(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

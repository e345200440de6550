import type { Guide, Language, Localized } from '@trails/content';
import { html, renderDocument, type HtmlValue } from '@trails/html';
import { joinText, renderText } from './localized-text';
import { MESSAGES } from './messages';
import { PAGE_CSS } from './stylesheet';

/** One language, or both. The first is the document's. */
export type PageLanguages = readonly [Language, ...Language[]];

interface PageOptions {
  guide: Guide | undefined;
  languages: PageLanguages;
  title: Localized;
  navigation?: HtmlValue;
  main: HtmlValue;
  footer?: HtmlValue;
}

export function renderPage({ guide, languages, title, navigation, main, footer }: PageOptions): string {
  const guideName = joinText(guide?.name, languages);
  return renderDocument({
    language: languages[0],
    title: [joinText(title, languages), guideName].filter(Boolean).join(' – '),
    stylesheet: PAGE_CSS,
    body: html`<header>
        <a href="/">${renderText(guideName ? guide?.name : MESSAGES.allTrails, languages)}</a>
        ${navigation}
      </header>
      <main>${main}</main>
      ${footer}`,
  });
}

import { LANGUAGES, type Language, type Manifest, type Trail } from '@trails/content';
import { html, type Html } from '@trails/html';
import { renderPage } from './layout';
import { renderText } from './localized-text';
import { MESSAGES } from './messages';

function renderTrailLinks(trails: Trail[], language: Language): Html {
  const items = trails.map(
    ({ slug, title }) => html`<li><a href="/trail/${slug}">${renderText(title, [language])}</a></li>`,
  );
  return html`<section lang="${language}">
    <p class="section-title">${MESSAGES.removedAdvice[language]}</p>
    <ul class="links">
      ${items}
    </ul>
  </section>`;
}

/** Renders the page for a point id that the manifest does not have, such as one on an old sign. */
export function renderRemovedPointPage({ guide, trails }: Manifest): string {
  const homeLinks = LANGUAGES.map(
    (language) => html`<a class="button" lang="${language}" href="/">${MESSAGES.allTrails[language]}</a>`,
  );
  return renderPage({
    guide,
    languages: LANGUAGES,
    title: MESSAGES.removedTitle,
    main: html`<h1>${renderText(MESSAGES.removedTitle)}</h1>
      <div class="actions">${homeLinks}</div>
      ${LANGUAGES.map((language) => renderTrailLinks(trails, language))}`,
  });
}

/** Renders the page for any point while the site has no manifest. */
export function renderUnpublishedPage(): string {
  return renderPage({
    guide: undefined,
    languages: LANGUAGES,
    title: MESSAGES.unpublishedTitle,
    main: html`<h1>${renderText(MESSAGES.unpublishedTitle)}</h1>
      <section><p class="section-title">${renderText(MESSAGES.unpublishedAdvice)}</p></section>`,
  });
}

import {
  getAssetUrl,
  LANGUAGE_NAMES,
  LANGUAGES,
  selectTranslation,
  type Guide,
  type Language,
  type Localized,
  type Waypoint,
} from '@trails/content';
import { html, type HtmlValue } from '@trails/html';
import type { TrailPoint } from '../site/live-site';
import { renderPage, type PageLanguages } from './layout';
import { joinText, renderText } from './localized-text';
import { MESSAGES } from './messages';
import { renderMarkdown } from './render-markdown';
import { getThumbnailUrl } from './thumbnail';

function getTitle({ title, order }: Waypoint): Localized {
  return joinText(title) === '' ? { cy: `Pwynt ${order}`, en: `Point ${order}` } : title;
}

function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function renderLanguageLinks(point: Waypoint, languages: PageLanguages): HtmlValue {
  const links = LANGUAGES.map((language) => {
    const ariaCurrent = languages.length === 1 && languages[0] === language ? 'page' : 'false';
    return html`<a href="/p/${point.id}/${language}" lang="${language}" aria-current="${ariaCurrent}">
      ${LANGUAGE_NAMES[language]}
    </a>`;
  });
  return html`<nav aria-label="${joinText(MESSAGES.language, languages)}">${links}</nav>`;
}

function renderPicture({ trail, point }: TrailPoint, languages: PageLanguages): HtmlValue {
  const [imagePath] = point.images;
  if (imagePath === undefined) return null;
  const altText = joinText(trail.imageInfo[imagePath]?.alt, languages);
  return html`<img src="${getThumbnailUrl(trail, imagePath)}" alt="${altText}" />`;
}

function renderPictureCredit({ trail, point }: TrailPoint, languages: PageLanguages): HtmlValue {
  const credit = trail.imageInfo[point.images[0] ?? '']?.credit;
  if (joinText(credit) === '') return null;
  return html`<footer class="fact">
    <b>${joinText(MESSAGES.picture, languages)}</b> ${renderText(credit, languages)}
  </footer>`;
}

function renderPlayer({ trail, point }: TrailPoint, language: Language): HtmlValue {
  const audio = selectTranslation(point.audio, language);
  if (!audio) return null;
  const label = (audio.isFallback ? MESSAGES.otherLanguageOnly : MESSAGES.listen)[language];
  const durationSec = point.durationSec[audio.language];
  return html`<div class="player" lang="${language}">
    <p>
      <b>${label}</b>
      ${durationSec !== undefined && html`<span class="fact">${formatDuration(durationSec)}</span>`}
    </p>
    <audio controls preload="none" src="${getAssetUrl('', trail, audio.value)}" aria-label="${label}"></audio>
  </div>`;
}

/** On the bilingual page each transcript is collapsed, so that neither pushes the other out of view. */
function renderTranscript(point: Waypoint, language: Language, isCollapsed: boolean): HtmlValue {
  const transcript = selectTranslation(point.transcript, language);
  if (!transcript) return null;
  const content = [
    transcript.isFallback && html`<p class="fact">${MESSAGES.otherLanguageOnly[language]}</p>`,
    html`<div class="transcript" lang="${transcript.language}">${renderMarkdown(transcript.value)}</div>`,
  ];
  return isCollapsed
    ? html`<details lang="${language}">
        <summary>${MESSAGES.readTranscript[language]}</summary>
        ${content}
      </details>`
    : html`<section>
        <h2 class="section-title">${MESSAGES.transcript[language]}</h2>
        ${content}
      </section>`;
}

function renderNextPoint({ trail, point }: TrailPoint, language: Language): HtmlValue {
  const nextPoint = trail.points[trail.points.indexOf(point) + 1];
  if (!nextPoint) return null;
  const directions = selectTranslation(point.directions, language);
  return html`<section lang="${language}">
    <h2 class="section-title">${MESSAGES.nextPoint[language]}</h2>
    ${directions && html`<p lang="${directions.language}">${directions.value}</p>`}
    <p class="links">
      <a href="/p/${nextPoint.id}/${language}">${renderText(getTitle(nextPoint), [language])}</a>
    </p>
  </section>`;
}

export function renderPointPage(guide: Guide, trailPoint: TrailPoint, languages: PageLanguages): string {
  const { trail, point } = trailPoint;
  const appLinks = languages.map(
    (language) =>
      html`<a class="button" lang="${language}" href="/point/${point.id}"
        >${MESSAGES.openInApp[language]}</a
      >`,
  );
  return renderPage({
    guide,
    languages,
    title: getTitle(point),
    navigation: renderLanguageLinks(point, languages),
    main: html`${renderPicture(trailPoint, languages)}
      <h1>${renderText(getTitle(point), languages)}</h1>
      <p class="fact">${renderText(trail.title, languages)}</p>
      ${languages.map((language) => renderPlayer(trailPoint, language))}
      ${languages.map((language) => renderTranscript(point, language, languages.length > 1))}
      <div class="actions">${appLinks}</div>
      ${languages.map((language) => renderNextPoint(trailPoint, language))}`,
    footer: renderPictureCredit(trailPoint, languages),
  });
}

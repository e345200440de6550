import { LANGUAGE_NAMES, LANGUAGES, selectText, type Language } from '@trails/content';
import { html, renderDocument, type Html, type HtmlValue } from '@trails/html';
import type { Covers } from '../read-covers';
import type { UsageReport } from '../summarize-usage';
import { calculateWelshShare } from '../usage-totals';
import { renderBar, renderLegend, renderSection } from './components';
import { renderDaySection } from './day-section';
import { createLocale, type Locale } from './locale';
import { renderDownloadSection, renderPinSection } from './maintenance-sections';
import { createReportCss } from './stylesheet';
import { renderPointSection, renderWalkSection } from './trail-sections';

const HEADLINE_EVENTS = [
  'app_open',
  'trail_opened',
  'walk_started',
  'point_triggered',
  'postcard_saved',
] as const;

function renderHeadlineFigures(report: UsageReport, { messages, formatCount, formatShare }: Locale): Html {
  const figures = [
    ...HEADLINE_EVENTS.map((event) => [messages.events[event], formatCount(report.totals[event])]),
    [messages.welshShare, formatShare(calculateWelshShare(report))],
  ];
  return html`<dl>
    ${figures.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

function renderLanguageSection(
  report: UsageReport,
  { messages, formatCount, formatShare }: Locale,
): HtmlValue {
  const welshShare = calculateWelshShare(report);
  if (welshShare === null) return null;

  // Rounded before subtracting, so that the two percentages always sum to 100.
  const shares = { cy: welshShare, en: 1 - Math.round(100 * welshShare) / 100 };
  const series = LANGUAGES.map((name) => ({
    name,
    label: html`<span lang="${name}">${LANGUAGE_NAMES[name]}</span>
      <b>${formatShare(shares[name])}</b> (${formatCount(report.languages[name])})`,
  }));
  return renderSection(messages.languageShare, messages.languageShareNote, [
    renderBar(shares, 1),
    renderLegend(series),
  ]);
}

function renderFigures(report: UsageReport, covers: Covers, locale: Locale): HtmlValue {
  const isEmpty = Object.values(report.totals).every((count) => count === 0);
  if (isEmpty) return html`<p>${locale.messages.noUsage}</p>`;
  return [
    renderHeadlineFigures(report, locale),
    renderDaySection(report.days, locale),
    renderLanguageSection(report, locale),
    renderWalkSection(report.trails, locale),
    renderPointSection(report.trails, covers, locale),
    renderPinSection(report.trails, locale),
    renderDownloadSection(report.trails, locale),
  ];
}

/** Returns one HTML document with no script and no external resource. */
export function renderReportPage(report: UsageReport, covers: Covers, language: Language): string {
  const locale = createLocale(language);
  const { messages, formatDay } = locale;
  const guideName = selectText(report.guideName, language);
  const period =
    report.from === report.to ? formatDay(report.to) : `${formatDay(report.from)} – ${formatDay(report.to)}`;

  return renderDocument({
    language,
    title: [guideName, messages.title, period].filter(Boolean).join(' · '),
    stylesheet: createReportCss(),
    body: html`<header>
        <div>
          <h1>${guideName} <span>${messages.title}</span></h1>
          <p class="note">${period}</p>
        </div>
        ${covers.guide && html`<img src="${covers.guide}" alt="" />`}
      </header>
      <main>
        ${renderFigures(report, covers, locale)} ${renderSection(messages.method, messages.methodNote, null)}
      </main>`,
  });
}

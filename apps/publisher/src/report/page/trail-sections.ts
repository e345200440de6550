import { VISIT_METHODS } from '@trails/content';
import { html, type Html } from '@trails/html';
import type { Covers } from '../read-covers';
import type { TrailUsage } from '../summarize-trails';
import { calculateWelshShare } from '../usage-totals';
import { renderBar, renderLegend, renderSection, renderTable } from './components';
import type { Locale } from './locale';

export function renderWalkSection(trails: TrailUsage[], locale: Locale): Html {
  const { messages, formatCount, formatShare, renderTitle } = locale;
  const rankedTrails = trails.toSorted(
    (first, second) => second.totals.walk_started - first.totals.walk_started,
  );
  const maxWalkCount = rankedTrails[0]?.totals.walk_started ?? 0;
  const table = renderTable(
    messages.walksByTrail,
    [messages.trail, messages.walks, messages.inWelsh, messages.views, messages.visits],
    rankedTrails.map((trail) => [
      html`<div class="bar-row">
        ${renderTitle(trail)}${renderBar({ walks: trail.totals.walk_started }, maxWalkCount)}
      </div>`,
      trail.kind === 'audioOnly' ? '–' : formatCount(trail.totals.walk_started),
      formatShare(calculateWelshShare(trail)),
      formatCount(trail.totals.trail_opened),
      formatCount(trail.totals.point_triggered),
    ]),
  );
  return renderSection(messages.walksByTrail, null, table);
}

function renderPointTable(trail: TrailUsage, { messages, formatCount, renderTitle }: Locale): Html {
  const usedMethods = VISIT_METHODS.filter((method) => trail.points.some(({ visits }) => visits[method] > 0));
  if (usedMethods.length === 0) return html`<p class="note">${messages.noVisits}</p>`;

  const columns = usedMethods.length > 1 ? (['total', ...usedMethods] as const) : usedMethods;
  const maxVisitCount = Math.max(...trail.points.map(({ visits }) => visits.total));
  const rows = trail.points.map((point) => {
    const { total, ...visitsByMethod } = point.visits;
    return [
      html`<div class="bar-row">
        <span class="point"><span class="fact">${point.order}</span> ${renderTitle(point)}</span>
        ${renderBar(visitsByMethod, maxVisitCount)}
      </div>`,
      ...columns.map((column) => formatCount(point.visits[column])),
    ];
  });
  const headings = [
    messages.point,
    ...columns.map((column) => (column === 'total' ? messages.total : messages.methods[column])),
  ];
  return renderTable(renderTitle(trail), headings, rows);
}

export function renderPointSection(trails: TrailUsage[], covers: Covers, locale: Locale): Html {
  const { messages, renderTitle } = locale;
  const articles = trails
    .filter(({ points }) => points.length > 0)
    .map((trail) => {
      const cover = covers.byTrailId.get(trail.id);
      return html`<article>
        <h3>${cover && html`<img src="${cover}" alt="" />`}${renderTitle(trail)}</h3>
        ${renderPointTable(trail, locale)}
      </article>`;
    });
  const legend = renderLegend(VISIT_METHODS.map((name) => ({ name, label: messages.methods[name] })));
  return renderSection(messages.visitsByPoint, messages.visitsByPointNote, [legend, articles]);
}

import { html, type Html } from '@trails/html';
import { MIN_VISITS_TO_FLAG, type TrailUsage } from '../summarize-trails';
import { renderSection, renderTable } from './components';
import type { Locale } from './locale';

export function renderPinSection(trails: TrailUsage[], locale: Locale): Html {
  const { messages, formatCount, formatShare, renderTitle } = locale;
  const rows = trails.flatMap((trail) =>
    trail.points
      .filter(({ isMostlyManual }) => isMostlyManual)
      .map((point) => [
        html`${renderTitle(point)}
          <div class="fact">${renderTitle(trail)}</div>`,
        formatShare(point.visits.manual / point.visits.total),
        formatCount(point.visits.total),
      ]),
  );
  if (rows.length === 0) return renderSection(messages.pinsToCheck, messages.noPins, null);

  const table = renderTable(
    messages.pinsToCheck,
    [messages.point, messages.methods.manual, messages.total],
    rows,
  );
  return renderSection(messages.pinsToCheck, messages.formatPinsNote(MIN_VISITS_TO_FLAG), table);
}

export function renderDownloadSection(
  trails: TrailUsage[],
  { messages, formatCount, renderTitle }: Locale,
): Html {
  const title = messages.events.download_failed;
  const rows = trails
    .filter(({ totals }) => totals.download_failed > 0)
    .map((trail) => [renderTitle(trail), formatCount(trail.totals.download_failed)]);
  if (rows.length === 0) return renderSection(title, messages.noFailures, null);
  return renderSection(title, null, renderTable(title, [messages.trail, messages.total], rows));
}

import { html, type Html, type HtmlValue } from '@trails/html';
import type { DayUsage } from '../summarize-usage';
import { calculateWelshShare } from '../usage-totals';
import { renderSection, renderTable } from './components';
import type { Locale } from './locale';

const AXIS_INTERVAL_COUNT = 4;
/** With fewer days than this, the chart narrows instead of widening its columns. */
const FULL_WIDTH_DAY_COUNT = 7;
const TABLE_EVENTS = ['app_open', 'walk_started', 'point_triggered'] as const;

/** Returns a whole, round interval between gridlines, so that the axis reaches `maxCount`. */
function calculateAxisInterval(maxCount: number): number {
  const minInterval = Math.max(1, maxCount / AXIS_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  return Math.ceil(minInterval / magnitude) * magnitude;
}

function renderChart(days: DayUsage[], maxCount: number, description: string, locale: Locale): Html {
  const interval = calculateAxisInterval(maxCount);
  const axisMax = interval * AXIS_INTERVAL_COUNT;
  const countLabels = Array.from(
    { length: AXIS_INTERVAL_COUNT + 1 },
    (_, index) => axisMax - index * interval,
  );
  const labelledDays = days.filter((_, index) =>
    [0, Math.floor(days.length / 2), days.length - 1].includes(index),
  );
  const gridlines = countLabels.map((y) => html`<line x2="${days.length}" y1="${y}" y2="${y}" />`);
  const columns = days.map(
    ({ day, installs }, index) =>
      html`<rect x="${index + 0.1}" y="${axisMax - installs}" width="0.8" height="${installs}">
        <title>${locale.formatDay(day)}: ${locale.formatCount(installs)}</title>
      </rect>`,
  );

  return html`<div class="chart fact" role="img" aria-label="${description}">
    <div class="count-axis">
      ${countLabels.map((count) => html`<span>${locale.formatCount(count)}</span>`)}
    </div>
    <div style="max-width: ${Math.round((100 * days.length) / FULL_WIDTH_DAY_COUNT)}%">
      <svg viewBox="0 0 ${days.length} ${axisMax}" preserveAspectRatio="none">${gridlines}${columns}</svg>
      <div class="day-axis">
        ${labelledDays.map(({ day }) => html`<span>${locale.formatShortDay(day)}</span>`)}
      </div>
    </div>
  </div>`;
}

function renderDayTable(days: DayUsage[], { messages, formatCount, formatDay, formatShare }: Locale): Html {
  return renderTable(
    messages.useByDay,
    [
      messages.day,
      messages.devices,
      ...TABLE_EVENTS.map((event) => messages.events[event]),
      messages.inWelsh,
    ],
    days.map((usage) => [
      formatDay(usage.day),
      formatCount(usage.installs),
      ...TABLE_EVENTS.map((event) => formatCount(usage.totals[event])),
      formatShare(calculateWelshShare(usage)),
    ]),
  );
}

export function renderDaySection(days: DayUsage[], locale: Locale): HtmlValue {
  const [busiestDay] = days.toSorted((first, second) => second.installs - first.installs);
  if (!busiestDay) return null;

  const { messages, formatCount, formatDay } = locale;
  const peak = messages.formatBusiestDay(formatDay(busiestDay.day), formatCount(busiestDay.installs));
  return renderSection(messages.useByDay, `${messages.useByDayNote} ${peak}`, [
    renderChart(days, busiestDay.installs, messages.useByDayNote, locale),
    html`<details>
      <summary>${messages.showTable}</summary>
      ${renderDayTable(days, locale)}
    </details>`,
  ]);
}

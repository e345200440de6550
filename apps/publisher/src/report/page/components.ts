import { html, type Html, type HtmlValue } from '@trails/html';

/** One series of a chart. `name` is its CSS class. */
interface Series {
  name: string;
  label: HtmlValue;
}

export function renderSection(title: string, note: string | null, content: HtmlValue): Html {
  return html`<section>
    <h2 class="section-title">${title}</h2>
    ${note && html`<p class="note">${note}</p>`} ${content}
  </section>`;
}

/** Renders a table whose first column holds the row headers. It scrolls on a narrow screen. */
export function renderTable(caption: HtmlValue, headings: string[], rows: HtmlValue[][]): Html {
  const renderRow = ([rowHeader, ...cells]: HtmlValue[]) =>
    html`<tr>
      <th scope="row">${rowHeader}</th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<div class="table" tabindex="0">
    <table>
      <caption>
        ${caption}
      </caption>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </div>`;
}

/** Renders a stacked bar with one segment for each series in `counts`. `maxCount` fills the width. */
export function renderBar(counts: Record<string, number>, maxCount: number): Html {
  const segments = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(
      ([name, count]) =>
        html`<i class="${name}" style="width: ${((100 * count) / maxCount).toFixed(2)}%"></i>`,
    );
  return html`<span class="bar">${segments}</span>`;
}

export function renderLegend(series: Series[]): Html {
  return html`<p class="legend">
    ${series.map(({ name, label }) => html`<span><i class="${name}"></i>${label}</span>`)}
  </p>`;
}

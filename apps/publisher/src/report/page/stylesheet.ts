import { BASE_CSS, createFontFaceCss, readTitleFont } from '@trails/html';

const REPORT_CSS = `
body { max-width: 920px; margin: 0 auto; padding: 32px 20px 64px; print-color-adjust: exact; }
header { display: flex; flex-wrap: wrap-reverse; align-items: center; gap: 24px 32px; margin-bottom: 32px; }
header div { flex: 3 1 20rem; min-width: 0; }
header img { flex: 2 1 200px; width: 200px; }
img { aspect-ratio: 3 / 2; object-fit: cover; border-radius: 4px; }
h1 { font-size: clamp(1.875rem, 6vw, 2.75rem); }
h1 span { display: block; margin-top: 8px; color: var(--action); font-size: 1.5rem; }
section { margin-top: 48px; }
article { margin-top: 32px; }
h3 { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 16px; }
h3 img { width: 96px; }
h3 span { flex: 1 1 8em; min-width: 0; }
code { overflow-wrap: anywhere; }
.note { max-width: 46rem; margin-top: 8px; color: var(--text-muted); }

dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(8rem, 28%), 1fr)); gap: 24px; }
dl div { display: flex; flex-direction: column-reverse; justify-content: start; padding-top: 12px;
  border-top: 1px solid var(--divider); }
dd { font: 700 clamp(1.875rem, 6vw, 2.75rem)/1.2 var(--title-font); }
dt { color: var(--text-muted); }

.table { position: relative; margin-top: 12px; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-size: 0.9375rem; line-height: 1.3; font-variant-numeric: tabular-nums; }
caption { position: absolute; clip-path: inset(50%); }
th, td { padding: 8px 0 8px 12px; border-bottom: 1px solid var(--divider); font-weight: 400; text-align: right; }
th:first-child { min-width: 9rem; padding-left: 0; text-align: left; }
thead th { color: var(--text-muted); font-size: 0.8125rem; vertical-align: bottom; }
td { width: 10%; }
td:first-of-type { font-weight: 700; }
.point { display: flex; align-items: baseline; }
.point .fact { flex: 0 0 1.75em; }

.cy, .gps { background: var(--visited); }
.en, .manual { background: #c4773f; }
.walks { background: var(--action); }
.audio { background: var(--text-muted); }
.bar { display: flex; gap: 2px; height: 14px; }
.bar i { min-width: 1px; border-radius: 2px; }
section > .bar { height: 40px; margin-top: 16px; }
.bar-row { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.bar-row > :first-child { flex: 0 1 16rem; }
.bar-row .bar { flex: 1 1 6rem; }
.legend { display: flex; flex-wrap: wrap; gap: 4px 24px; margin-top: 12px; }
.legend i { display: inline-block; width: 14px; height: 14px; margin-right: 8px; border-radius: 2px; }

.chart { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 8px; margin: 24px 0 8px; }
.chart svg { display: block; width: 100%; height: 220px; fill: var(--action); border-bottom: 1px solid var(--text-muted); }
.chart line { stroke: var(--divider); vector-effect: non-scaling-stroke; }
.count-axis { display: flex; flex-direction: column; justify-content: space-between; height: 220px; line-height: 0;
  text-align: right; }
.day-axis { display: flex; justify-content: space-between; gap: 12px; margin-top: 4px; }

@page { margin: 16mm; }
@media (max-width: 30rem) {
  thead:has(th:nth-child(5)) th + th { writing-mode: vertical-rl; text-orientation: sideways;
    white-space: nowrap; vertical-align: top; }
}
@media print {
  :root { --background: #fff; font-size: 13px; }
  body { padding: 0; }
  section { margin-top: 32px; }
  article, tr, section:not(:has(article)) { break-inside: avoid; }
  h2, h3, .note, .legend { break-after: avoid; }
  details:not([open]) { display: none; }
}`;

/** Returns the report's stylesheet, with the title font embedded. */
export function createReportCss(): string {
  const fontFaces = readTitleFont().map((subset) =>
    createFontFaceCss(subset, `data:font/woff2;base64,${subset.woff2.toString('base64')}`),
  );
  return [...fontFaces, BASE_CSS, REPORT_CSS].join('');
}

import { hash } from 'node:crypto';
import { BASE_CSS, createFontFaceCss, readTitleFont } from '@trails/html';

export const FONT_FILES = readTitleFont().map((subset) => ({
  ...subset,
  url: `/p/besley-${hash('sha256', subset.woff2).slice(0, 12)}.woff2`,
}));

export const PAGE_CSS = `${FONT_FILES.map((file) => createFontFaceCss(file, file.url)).join('')}${BASE_CSS}
body { max-width: 560px; margin: 0 auto; padding: 0 20px 32px; }
span[lang] { display: block; }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; padding: 8px 0; }
header a { min-height: 44px; display: flex; flex-direction: column; justify-content: center; font-size: 0.875rem; }
header > a { flex: 1 1 7em; color: var(--text); font: 700 0.875rem/1.3 var(--title-font); text-decoration: none; }
nav { display: flex; flex-wrap: wrap; gap: 0 16px; font-weight: 600; }
nav [aria-current='page'] { color: var(--text); text-decoration: none; }
img { display: block; width: 100%; max-height: 42vh; aspect-ratio: 3 / 2; object-fit: cover; border-radius: 4px;
  background: var(--divider); }
h1 { margin: 16px 0 8px; font-size: min(1.875rem, 12vw); }
h1:has(span + span) { font-size: min(1.5rem, 12vw); }
h1 span + span { margin-top: 0.3em; }
section { margin-top: 32px; }
section > * + *, .transcript > * + * { margin-top: 12px; }
section h2 { font-size: 1.1875rem; }
blockquote { padding-left: 16px; border-left: 3px solid var(--divider); }
footer { margin-top: 24px; }
.player { margin-top: 16px; }
.player p { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; margin-bottom: 4px; }
audio { display: block; width: 100%; height: 56px; }
audio::-webkit-media-controls-enclosure { max-height: none; border: 1px solid var(--action); border-radius: 6px;
  background: var(--surface); }
audio::-webkit-media-controls-play-button { margin: 0 8px 0 2px; border-radius: 50%; transform: scale(1.375);
  background-color: light-dark(#f0a071, #a2471c); }
.transcript ol { padding-left: 0; list-style-position: inside; }
.transcript h2 { font-size: 1.0625rem; }
.actions { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(8rem, 100%), 1fr)); gap: 12px; margin-top: 24px; }
.button { display: flex; align-items: center; justify-content: center; min-height: 48px; padding: 8px 12px;
  border-radius: 6px; background: var(--action); color: var(--surface); font-weight: 600; line-height: 1.3;
  text-align: center; text-decoration: none; }
.player + details { margin-top: 12px; }
details { border-bottom: 1px solid var(--divider); }
details[open] { padding-bottom: 16px; }
.links { padding: 0; list-style: none; border-top: 1px solid var(--divider); }
.links a { display: block; padding: 12px 0; border-bottom: 1px solid var(--divider); font-weight: 600; }`;

/** Returns the palette of LOOK.md as custom properties on `selector`. Print always uses the light one. */
export function createPaletteCss(selector: string): string {
  return `
${selector} { --background: #f7f1e5; --surface: #fffcf5; --text: #1f2a32; --text-muted: #55606a;
  --action: #a2471c; --visited: #1d6b5d; --divider: #ddd2bc; }
@media screen and (prefers-color-scheme: dark) {
  ${selector} { --background: #171e23; --surface: #212b32; --text: #f3ecdd; --text-muted: #b4bcc0;
    --action: #f0a071; --visited: #7ccbb8; --divider: #36434c; }
}`;
}

/** Palette, type and element defaults of a server-rendered page. */
export const BASE_CSS = `${createPaletteCss(':root')}
:root { color-scheme: light dark; --title-font: Besley, Georgia, serif; }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); overflow-wrap: break-word;
  font: 1.0625rem/1.55 'Public Sans', -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; }
h1, h2, h3 { font-family: var(--title-font); font-weight: 700; line-height: 1.2; }
h1 { font-size: 1.875rem; }
h2 { font-size: 1.5rem; }
h3 { font-size: 1.1875rem; }
a { color: var(--action); text-underline-offset: 0.2em; }
:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
summary { padding: 12px 0; color: var(--action); font-weight: 600; cursor: pointer; }
.fact { color: var(--text-muted); font-size: 0.875rem; }
.section-title::before { content: ''; display: block; width: 32px; margin-bottom: 12px;
  border-top: 3px solid var(--action); }`;

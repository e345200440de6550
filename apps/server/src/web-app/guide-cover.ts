import type { Manifest } from '@trails/content';
import { createPaletteCss, html } from '@trails/html';
import { renderText } from '../pages/localized-text';
import { getThumbnailUrl } from '../pages/thumbnail';

// System fonts only: a web font would compete with the app's script for bandwidth.
const COVER_CSS = `${createPaletteCss('.guide-cover')}
.guide-cover { position: fixed; inset: 0; display: flex; overflow: auto; padding: 20px;
  background: var(--background); color: var(--text); }
.guide-cover div { width: 100%; max-width: 480px; margin: auto; overflow-wrap: break-word; }
.guide-cover img { width: 100%; aspect-ratio: 3 / 2; object-fit: cover; border-radius: 4px; background: var(--divider); }
.guide-cover h1 { margin: 24px 0 16px; font: 700 1.875rem/1.2 Superclarendon, Georgia, serif; }
.guide-cover h1::after { content: ''; display: block; width: 32px; margin-top: 16px; border-top: 3px solid var(--action); }
.guide-cover p { margin: 0; color: var(--text-muted); font: 1.0625rem/1.5 -apple-system, Roboto, Arial, sans-serif; }
.guide-cover span { display: block; }
.guide-cover p span + span { margin-top: 8px; }`;

/** Renders what shows until the app's script has loaded. */
export function renderGuideCover({ guide, trails }: Manifest): string {
  const owner = [guide, ...trails].find(({ coverImage }) => coverImage !== null);
  const cover = html`<main class="guide-cover">
    <div>
      ${owner?.coverImage && html`<img src="${getThumbnailUrl(owner, owner.coverImage)}" alt="" fetchpriority="high" />`}
      <h1>${renderText(guide.name)}</h1>
      <p>${renderText(guide.tagline)}</p>
    </div>
  </main>`;
  return `<style>${COVER_CSS}</style>${cover.markup}`;
}

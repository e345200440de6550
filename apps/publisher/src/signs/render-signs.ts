import { LANGUAGES, type Localized } from '@trails/content';
import { Html, html, renderDocument } from '@trails/html';
import QRCode from 'qrcode';
import type { Sign } from './list-signs';
import { createSignCss, type PaperSize } from './sign-styles';

const INSTRUCTIONS = {
  cy: { heading: 'Sganiwch i wrando', detail: 'Defnyddiwch gamera eich ffôn. Does dim angen ap.' },
  en: { heading: 'Scan to listen', detail: 'Use your phone’s camera. You don’t need an app.' },
};

const MAX_TITLE_SIZE_REM = 1.55;
/** The longest title that fits its two lines at MAX_TITLE_SIZE_REM. */
const FULL_SIZE_TITLE_LENGTH = 24;

/** Returns one size for both languages, small enough for the longer title to cover the same area. */
function calculateTitleSizeRem(title: Localized): number {
  const length = Math.max(
    FULL_SIZE_TITLE_LENGTH,
    ...LANGUAGES.map((language) => title[language]?.length ?? 0),
  );
  return MAX_TITLE_SIZE_REM * Math.sqrt(FULL_SIZE_TITLE_LENGTH / length);
}

/** Renders Welsh, then English. A name that is the same in both appears once. */
function renderTranslations(text: Localized): Html[] {
  const languages = text.cy === text.en ? LANGUAGES.slice(0, 1) : LANGUAGES;
  return languages
    .filter((language) => text[language])
    .map((language) => html`<span lang="${language}">${text[language]}</span>`);
}

async function renderSign({ guideName, trailTitle, title, number, url }: Sign): Promise<Html> {
  // Level Q still scans with a quarter of the code scratched or dirty.
  const codeSvg = await QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'Q' });
  const instructions = LANGUAGES.map((language) => {
    const { heading, detail } = INSTRUCTIONS[language];
    return html`<p lang="${language}"><strong>${heading}</strong> ${detail}</p>`;
  });
  return html`<section class="sign">
    <header>
      <p class="number">${number}</p>
      <p class="trail">${renderTranslations(trailTitle)}</p>
    </header>
    <h1 style="font-size: ${calculateTitleSizeRem(title).toFixed(2)}rem">${renderTranslations(title)}</h1>
    <div class="invitation">
      <a class="code" href="${url}" aria-label="${url}">${new Html(codeSvg)}</a>
      <div class="instructions">${instructions}</div>
    </div>
    <p class="address">${url.replace('https://', '')}</p>
    <footer>${renderTranslations(guideName)}</footer>
  </section>`;
}

/** Returns a self-contained HTML document that prints one sign on each page. */
export async function renderSigns(signs: Sign[], paperSize: PaperSize): Promise<string> {
  return renderDocument({
    language: 'cy',
    title: 'Arwyddion / Signs',
    stylesheet: createSignCss(paperSize),
    body: html`<main>${await Promise.all(signs.map(renderSign))}</main>`,
  });
}

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export type PaperSize = 'A4' | 'A5';

const PAPER_SIZES_MM = { A4: { width: 210, height: 297 }, A5: { width: 148, height: 210 } };

const FONTS = [
  { family: 'Besley', weight: 700, file: '@expo-google-fonts/besley/700Bold/Besley_700Bold.ttf' },
  {
    family: 'Public Sans',
    weight: 400,
    file: '@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf',
  },
];

/** Embeds the fonts, so that a print shop needs only the one file. */
function createFontCss(): string {
  const require = createRequire(import.meta.url);
  const rules = FONTS.map(({ family, weight, file }) => {
    const url = `data:font/ttf;base64,${readFileSync(require.resolve(file), 'base64')}`;
    return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(${url}); }`;
  });
  return rules.join('\n');
}

/** 1rem is a twentieth of the paper's width, so that one layout serves both sizes. */
export function createSignCss(paperSize: PaperSize): string {
  const { width, height } = PAPER_SIZES_MM[paperSize];
  return `${createFontCss()}
@page { size: ${paperSize} portrait; margin: 0; }
:root { --background: #f7f1e5; --text: #1f2a32; --action: #a2471c; --divider: #ddd2bc;
  font-size: ${width / 20}mm; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
* { box-sizing: border-box; margin: 0; }
body { color: var(--text); font: 0.58rem/1.3 'Public Sans', sans-serif; overflow-wrap: anywhere; }
.sign { display: flex; flex-direction: column; width: ${width}mm; height: ${height}mm; padding: 1.6rem 1.6rem 1.4rem;
  background: var(--background); overflow: hidden; break-inside: avoid; }
.sign + .sign { break-before: page; }
header { display: flex; align-items: center; gap: 0.7rem; }
.number { flex: none; width: 2.3rem; border-radius: 50%; background: var(--action); color: #fff;
  font: 700 1rem/2.3rem Besley, serif; text-align: center; white-space: nowrap; }
.trail { font: 700 0.68rem/1.35 Besley, serif; }
h1 { flex: 1; display: flex; flex-direction: column; justify-content: center;
  font-family: Besley, serif; line-height: 1.15; text-wrap: balance; }
span { display: block; }
h1 span + span::before { content: ''; display: block; width: 1.8rem; margin: 0.5rem 0; border-top: 0.14rem solid var(--action); }
.invitation { display: flex; align-items: center; gap: 0.9rem; }
.code { flex: none; width: 8.4rem; height: 8.4rem; }
.code svg { display: block; border-radius: 0.2rem; }
.instructions p + p { margin-top: 0.7rem; padding-top: 0.7rem; border-top: 0.04rem solid var(--divider); }
strong { display: block; margin-bottom: 0.2rem; color: var(--action); font: 700 0.7rem/1.2 Besley, serif; }
.address { margin: 0.6rem 0; }
footer { display: flex; justify-content: space-between; gap: 1rem; padding-top: 0.5rem;
  border-top: 0.04rem solid var(--divider); font: 700 0.52rem/1.3 Besley, serif; }
footer span + span { text-align: right; }
@media screen { body { background: #55606a; } .sign { margin: 1rem auto; } }`;
}

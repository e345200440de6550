import type { Language } from '@trails/content';
import { convertMarkdownToText } from '@trails/content/markdown';

/** 1100 to 1999, unless it is part of a price, a longer number or a measurement. */
const YEAR_PATTERN =
  /(?<![\w£$€]|\d[.,])(1[1-9])(\d\d)(s?)\b(?![.,]\d|\s(?:metres|feet|yards|miles|tons|tonnes)\b)/g;

/** espeak-ng reads 1828 as "one thousand eight hundred and twenty-eight", and "18 28" as a year. */
function splitEnglishYears(text: string): string {
  return text.replaceAll(YEAR_PATTERN, (_year, century: string, digits: string, pluralSuffix: string) => {
    const spokenDigits = digits === '00' ? 'hundred' : digits.replace(/^0/, 'oh ');
    return `${century} ${spokenDigits}${pluralSuffix}`;
  });
}

/** The English voice spells out a word such as "dŵr" letter by letter. */
function respellWelshVowels(text: string): string {
  return text.replaceAll(/ŵ/gi, 'oo').replaceAll(/ŷ/gi, 'ee');
}

/** Converts a Markdown transcript to the plain text that the synthesizer reads. */
export function createSpeechText(transcript: string, language: Language): string {
  // espeak-ng pauses at a blank line, but not at the single line break after a list item.
  const text = convertMarkdownToText(transcript).replaceAll(/\n+/g, '\n\n');
  return language === 'en' ? respellWelshVowels(splitEnglishYears(text)) : text;
}

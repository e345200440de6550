import { getOtherLanguage, type Language, type Localized, type Waypoint } from '@trails/content';
import { convertMarkdownToText } from '@trails/content/markdown';
import { findMatch } from './search';
import { normalizeText, type SearchTerm } from './search-terms';

const SNIPPET_WORDS_BEFORE = 3;
const SNIPPET_WORD_COUNT = 10;

interface SplitTranscript {
  words: string[];
  normalizedWords: string[];
}

/** A result usually stays in the list for several keystrokes, so its transcript is parsed once. */
const transcriptCache = new WeakMap<Waypoint, Localized<SplitTranscript>>();

function splitTranscript(point: Waypoint, language: Language): SplitTranscript {
  const cached = transcriptCache.get(point);
  if (cached?.[language]) return cached[language];
  const words = convertMarkdownToText(point.transcript[language] ?? '').split(/\s+/);
  const transcript = { words, normalizedWords: words.map(normalizeText) };
  transcriptCache.set(point, { ...cached, [language]: transcript });
  return transcript;
}

/** Returns the transcript's words around the first term that the title lacks, or null if there is none. */
export function findSnippet(
  point: Waypoint,
  terms: SearchTerm[],
  appLanguage: Language,
): { value: string; language: Language } | null {
  const title = normalizeText(point.title[appLanguage] ?? '');
  const otherTerms = terms.filter((term) => findMatch(title, appLanguage, term) === null);
  if (otherTerms.length === 0) return null;

  for (const language of [appLanguage, getOtherLanguage(appLanguage)]) {
    const { words, normalizedWords } = splitTranscript(point, language);
    const matchIndex = normalizedWords.findIndex((word) =>
      otherTerms.some((term) => findMatch(word, language, term)),
    );
    if (matchIndex === -1) continue;
    const startIndex = Math.max(0, matchIndex - SNIPPET_WORDS_BEFORE);
    const endIndex = startIndex + SNIPPET_WORD_COUNT;
    const excerpt = (startIndex > 0 ? '…' : '') + words.slice(startIndex, endIndex).join(' ');
    return { value: endIndex < words.length ? excerpt.replace(/[.,:;]?$/, '…') : excerpt, language };
  }
  return null;
}

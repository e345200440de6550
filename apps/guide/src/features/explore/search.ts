import { getOtherLanguage, LANGUAGES, type Language, type Waypoint } from '@trails/content';
import { convertMarkdownToText } from '@trails/content/markdown';
import type { Place } from './places';
import { normalizeText, type SearchTerm } from './search-terms';

/** A match scores the sum of the bonuses that apply to it. */
const BASE_SCORE = 1;
const OWN_LANGUAGE_BONUS = 1;
const TITLE_BONUS = 4;
const EXACT_FORM_BONUS = 2;

const SNIPPET_WORDS_BEFORE = 3;
const SNIPPET_WORD_COUNT = 10;
const LINK_DESTINATION = /\]\([^\s()]*\)/g;

interface IndexedText {
  language: Language;
  isTitle: boolean;
  normalizedText: string;
}

export interface IndexedPlace extends Place {
  texts: IndexedText[];
}

export function indexPlace({ trail, point }: Place): IndexedPlace {
  const texts = LANGUAGES.flatMap((language) => {
    const transcript = point.transcript[language]?.replace(LINK_DESTINATION, '') ?? '';
    return [
      { language, isTitle: true, normalizedText: normalizeText(point.title[language] ?? '') },
      { language, isTitle: false, normalizedText: normalizeText(transcript) },
    ];
  });
  return { trail, point, texts };
}

function findMatch(normalizedText: string, language: Language, term: SearchTerm): 'exact' | 'mutated' | null {
  if (normalizedText.includes(term.exactForm)) return 'exact';
  return language === 'cy' && term.mutatedForms.some((form) => normalizedText.includes(form))
    ? 'mutated'
    : null;
}

/** Returns 0 if `text` does not contain `term`. */
function scoreText(text: IndexedText, term: SearchTerm, appLanguage: Language): number {
  const match = findMatch(text.normalizedText, text.language, term);
  if (match === null) return 0;
  return (
    BASE_SCORE +
    (text.isTitle ? TITLE_BONUS : 0) +
    (match === 'exact' ? EXACT_FORM_BONUS : 0) +
    (text.language === appLanguage ? OWN_LANGUAGE_BONUS : 0)
  );
}

/** Returns 0 unless `place` contains all `terms`. */
function scorePlace(place: IndexedPlace, terms: SearchTerm[], appLanguage: Language): number {
  let totalScore = 0;
  for (const term of terms) {
    const score = Math.max(...place.texts.map((text) => scoreText(text, term, appLanguage)));
    if (score === 0) return 0;
    totalScore += score;
  }
  return totalScore;
}

/** Returns the places whose titles and transcripts, in either language, contain all `terms`, best first. */
export function searchPlaces(index: IndexedPlace[], terms: SearchTerm[], appLanguage: Language): Place[] {
  return index
    .map((place) => ({ place, score: scorePlace(place, terms, appLanguage) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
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
    const words = convertMarkdownToText(point.transcript[language] ?? '').split(/\s+/);
    const matchIndex = words.findIndex((word) =>
      otherTerms.some((term) => findMatch(normalizeText(word), language, term)),
    );
    if (matchIndex === -1) continue;
    const startIndex = Math.max(0, matchIndex - SNIPPET_WORDS_BEFORE);
    const endIndex = startIndex + SNIPPET_WORD_COUNT;
    const excerpt = (startIndex > 0 ? '…' : '') + words.slice(startIndex, endIndex).join(' ');
    return { value: endIndex < words.length ? excerpt.replace(/[.,:;]?$/, '…') : excerpt, language };
  }
  return null;
}

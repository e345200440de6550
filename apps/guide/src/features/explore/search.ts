import { LANGUAGES, type Language } from '@trails/content';
import type { Place } from './places';
import { normalizeText, type SearchTerm } from './search-terms';

/** A match scores the sum of the bonuses that apply to it. */
const BASE_SCORE = 1;
const OWN_LANGUAGE_BONUS = 1;
const TITLE_BONUS = 4;
const EXACT_FORM_BONUS = 2;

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

export function findMatch(
  normalizedText: string,
  language: Language,
  term: SearchTerm,
): 'exact' | 'mutated' | null {
  if (term.exactPattern.test(normalizedText)) return 'exact';
  return language === 'cy' && term.mutatedPattern?.test(normalizedText) ? 'mutated' : null;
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

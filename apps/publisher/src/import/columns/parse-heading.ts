import { LANGUAGES, type Language } from '@trails/content';
import { normalizeWords } from '../values/text';
import { HEADING_NAMES, IGNORED_WORDS_PATTERN, LANGUAGE_WORDS, type ColumnType } from './heading-names';

export interface Heading {
  type: ColumnType;
  /** The language that the heading names, as in `Title (Welsh)`. */
  namedLanguage?: Language;
  /** The language that the heading is written in. */
  writtenLanguage?: Language;
  /** Among headings of one type, the lowest rank is preferred. */
  rank: number;
}

const HEADINGS_BY_NAME = new Map<string, Heading>();
for (const type of Object.keys(HEADING_NAMES) as ColumnType[]) {
  for (const writtenLanguage of LANGUAGES) {
    for (const [rank, name] of HEADING_NAMES[type][writtenLanguage].entries()) {
      HEADINGS_BY_NAME.set(name, { type, writtenLanguage, rank });
    }
  }
}

const MAX_HEADING_LENGTH = 100;
/** Matches the suffix of `Photo(s)` and `Llun(iau)`. */
const OPTIONAL_PLURAL_PATTERN = /\((s|i?au)\)/gi;

function normalizeHeading(text: string): { name: string; namedLanguages: Language[] } {
  const singularText = text.replace(OPTIONAL_PLURAL_PATTERN, '');
  const words = normalizeWords(singularText.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)/gu, ' ')).split(
    ' ',
  );
  const findLanguage = (word: string) =>
    LANGUAGES.find((language) => LANGUAGE_WORDS[language].includes(word));
  const otherWords = words.filter((word) => !findLanguage(word));
  return {
    name: normalizeWords(otherWords.join(' ').replace(IGNORED_WORDS_PATTERN, '')),
    namedLanguages: LANGUAGES.filter((language) => words.some((word) => findLanguage(word) === language)),
  };
}

/** Identifies the column that `text` names, or returns undefined. */
export function parseHeading(text: string): Heading | undefined {
  if (text.length > MAX_HEADING_LENGTH) return undefined;
  const { name, namedLanguages } = normalizeHeading(text);
  const namedLanguage = namedLanguages.length === 1 ? namedLanguages[0] : undefined;
  if (name === '' && namedLanguage) return { type: 'title', namedLanguage, rank: HEADINGS_BY_NAME.size };

  const heading = HEADINGS_BY_NAME.get(name);
  if (heading) return { ...heading, namedLanguage };

  // A bilingual heading, such as "Lledred / Latitude", names one column twice.
  const partNames = text.split(/[/|(\n]/).map((part) => normalizeHeading(part).name);
  const [first, second] = partNames.filter(Boolean).map((partName) => HEADINGS_BY_NAME.get(partName));
  return first && first.type === second?.type
    ? { type: first.type, namedLanguage, rank: first.rank }
    : undefined;
}

/** The mutations of a Welsh word's first letter: "pont" is also written "bont", "mhont" and "phont". */
const MUTATIONS: [radical: RegExp, mutated: string[]][] = [
  [/^p(?!h)/, ['b', 'mh', 'ph']],
  [/^t(?!h)/, ['d', 'nh', 'th']],
  [/^c(?!h)/, ['g', 'ngh', 'ch']],
  [/^b/, ['f', 'm']],
  [/^d(?!d)/, ['dd', 'n']],
  [/^g(?=.{4})/, ['', 'ng']],
  [/^ll/, ['l']],
  [/^m/, ['f']],
  [/^rh/, ['r']],
];

/** The mutations of a shorter term would match too many unrelated words. */
const MIN_MUTATED_LENGTH = 3;

/** One word of a query. Each form starts with a space, so that it matches only the start of a word. */
export interface SearchTerm {
  exactForm: string;
  mutatedForms: string[];
}

/** Returns the words of `text`, each after a space, in lower case and without accents or apostrophes. */
export function normalizeText(text: string): string {
  return ` ${text}`
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
}

function listMutatedForms(word: string): string[] {
  if (word.length < MIN_MUTATED_LENGTH) return [];
  return MUTATIONS.filter(([radical]) => radical.test(word)).flatMap(([radical, mutations]) =>
    mutations.map((mutation) => ` ${word.replace(radical, mutation)}`),
  );
}

export function parseQuery(query: string): SearchTerm[] {
  const words = normalizeText(query)
    .split(' ')
    .filter((word) => word !== '');
  return [...new Set(words)].map((word) => ({ exactForm: ` ${word}`, mutatedForms: listMutatedForms(word) }));
}

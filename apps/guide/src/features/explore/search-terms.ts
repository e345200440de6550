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

/** One word of a query. Its patterns match the start of a word in normalized text. */
export interface SearchTerm {
  exactPattern: RegExp;
  mutatedPattern: RegExp | null;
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
    mutations.map((mutation) => word.replace(radical, mutation)),
  );
}

/** `word` is normalized: it has only letters and digits, so it needs no escaping. */
function createTerm(word: string): SearchTerm {
  const mutatedForms = listMutatedForms(word);
  return {
    exactPattern: new RegExp(` ${word}`),
    mutatedPattern: mutatedForms.length > 0 ? new RegExp(` (?:${mutatedForms.join('|')})`) : null,
  };
}

export function parseQuery(query: string): SearchTerm[] {
  const words = normalizeText(query)
    .split(' ')
    .filter((word) => word !== '');
  return [...new Set(words)].map(createTerm);
}

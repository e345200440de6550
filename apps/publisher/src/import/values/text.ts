import { UserError } from '../../cli/user-error';

/** A longer id makes a sign's QR code denser and its address harder to type. */
const MAX_SLUG_LENGTH = 40;
const URL_PATTERN = /(https?:\/\/|www\.)\S+/gi;
/** UTF-8 that was decoded as Windows-1252 and saved again: ŵ becomes Åµ, â becomes Ã¢. */
const MOJIBAKE_PATTERN = /Å[´µ¶·]|Ã[¡-¿]|â€|\uFFFD/;
/** Windows-1252 has no ŵ or ŷ, so Excel's plain CSV format writes "T?r", "?yn" and "T? Mawr". */
const LOST_LETTER_PATTERN = /\?\p{Ll}|(?<![\p{L}\p{N}'’&.])([TtDd]|[TtNn]h)\?/u;

/** Returns the lower-case words of `text` without accents or punctuation, separated by single spaces. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns a name that is valid as an id and as a file name, or `fallback` if `text` has no ASCII word. */
export function createSlug(text: string, fallback: string): string {
  const fullSlug = normalizeWords(text).replace(/[^a-z0-9]+/g, '-');
  const slug =
    fullSlug.length > MAX_SLUG_LENGTH ? fullSlug.slice(0, MAX_SLUG_LENGTH).replace(/-[^-]*$/, '') : fullSlug;
  return slug.replace(/^-|-$/g, '') || fallback;
}

/** Throws a UserError if an earlier save in the wrong encoding damaged `text`. */
export function assertUndamagedText(text: string): void {
  const isDamaged = (part: string) => MOJIBAKE_PATTERN.test(part) || LOST_LETTER_PATTERN.test(part);
  if (!isDamaged(text)) return;
  const damagedWord = text.replace(URL_PATTERN, '').split(/\s+/).find(isDamaged);
  if (damagedWord === undefined) return;
  throw new UserError(
    `"${damagedWord}" has lost a letter such as ŵ or ŷ, as happens in Excel's plain CSV format. ` +
      'Type the word again (a real question mark needs a space after it) and save as .xlsx or "CSV UTF-8".',
  );
}

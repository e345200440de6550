import { z } from 'zod/v3';
import { LANGUAGES, type Localized } from './language';

// Metro does not tree-shake Zod 4, which would add 100 KB (gzip) to the web app. Code that the app bundles
// therefore uses the package's `zod/v3` entry, which adds 14 KB.

export const ID_PATTERN = /^[A-Za-z0-9_-]+$/;
export const MAX_ID_LENGTH = 100;

export const idSchema = z.string().regex(ID_PATTERN, 'must match [A-Za-z0-9_-]+').max(MAX_ID_LENGTH);

/** Parses both null and a missing key as `defaultValue`. */
export function applyDefault<Schema extends z.ZodTypeAny, Default extends z.output<Schema> | null>(
  schema: Schema,
  defaultValue: Default,
) {
  type Output = z.output<Schema> | Extract<Default, null>;
  return schema.nullish().transform((value): Output => value ?? defaultValue);
}

/** Parses `{cy, en}`. A null or blank translation is omitted, so that the language fallback applies to it. */
export function createLocalizedSchema<Value>(valueSchema: z.ZodType<Value>) {
  const translationSchema = z.preprocess(
    (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
    valueSchema.nullish(),
  );
  return z
    .object({ cy: translationSchema, en: translationSchema })
    .nullish()
    .transform((translations) => {
      const localized: Localized<Value> = {};
      for (const language of LANGUAGES) {
        const value = translations?.[language];
        if (value !== null && value !== undefined) localized[language] = value;
      }
      return localized;
    });
}

/** Accepts one of the numbers in `values`. `z.enum` takes only strings. */
export function createNumberEnumSchema<Value extends number>(values: readonly Value[]) {
  return z.custom<Value>((value) => values.includes(value));
}

/** Formats validation issues as `path: message` pairs on one line. */
export function formatIssues(error: { issues: { path: PropertyKey[]; message: string }[] }): string {
  return error.issues.map((issue) => `${issue.path.join('.') || '(root)'}: ${issue.message}`).join('; ');
}

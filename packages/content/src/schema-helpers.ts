import * as z from 'zod/mini';
import { LANGUAGES, type Localized } from './language';

export const MAX_ID_LENGTH = 100;

export const idSchema = z
  .string()
  .check(z.regex(/^[A-Za-z0-9_-]+$/, 'must match [A-Za-z0-9_-]+'), z.maxLength(MAX_ID_LENGTH));

/** Parses both null and a missing key as `defaultValue`. */
export function applyDefault<Schema extends z.ZodMiniType, Default extends z.output<Schema> | null>(
  schema: Schema,
  defaultValue: Default,
) {
  type Output = z.output<Schema> | Extract<Default, null>;
  return z.pipe(
    z.nullish(schema),
    z.transform((value) => (value ?? defaultValue) as Output),
  );
}

/** Parses `{cy, en}`. A null or blank translation is omitted, so that the language fallback applies to it. */
export function createLocalizedSchema<Value>(valueSchema: z.ZodMiniType<Value>) {
  const translationSchema = z.pipe(
    z.transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value)),
    z.nullable(valueSchema),
  );
  return z.pipe(
    z.nullish(z.object({ cy: z.optional(translationSchema), en: z.optional(translationSchema) })),
    z.transform((translations) => {
      const localized: Localized<Value> = {};
      for (const language of LANGUAGES) {
        const value = translations?.[language];
        if (value !== null && value !== undefined) localized[language] = value;
      }
      return localized;
    }),
  );
}

/** Formats validation issues as `path: message` pairs on one line. */
export function formatIssues(error: z.core.$ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.') || '(root)'}: ${issue.message}`).join('; ');
}

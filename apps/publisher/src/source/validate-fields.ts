import type * as z from 'zod';
import type { Diagnosis } from './problem';
import { SourceLocation, type FieldPath, type SourceDocument } from './source-location';

const MAX_QUOTED_LENGTH = 60;
/** A file with more invalid fields than this is abandoned after reporting that many. */
const MAX_INVALID_FIELD_COUNT = 500;

interface InvalidField {
  path: FieldPath;
  diagnosis: Diagnosis;
}

function getValue(input: unknown, path: FieldPath): unknown {
  return path.reduce((value, key) => (value instanceof Object ? Reflect.get(value, key) : undefined), input);
}

function describeValue(value: unknown, path: FieldPath): string {
  if (value === undefined || value === null) return `"${String(path.at(-1))}" is missing.`;
  if (typeof value === 'string') return `"${value.slice(0, MAX_QUOTED_LENGTH)}" is not valid here.`;
  return Array.isArray(value)
    ? `A list of ${value.length} is not valid here.`
    : 'These values are not valid here.';
}

function listInvalidFields(input: unknown, issue: z.core.$ZodIssue): InvalidField[] {
  if (issue.code !== 'unrecognized_keys') {
    const message = describeValue(getValue(input, issue.path), issue.path);
    return [
      { path: issue.path, diagnosis: { code: 'invalid-value', message, fix: `Write ${issue.message}.` } },
    ];
  }
  return issue.keys.map((key) => ({
    path: [...issue.path, key],
    diagnosis: {
      code: 'unknown-field',
      message: `"${key.slice(0, MAX_QUOTED_LENGTH)}" is not a known setting.`,
      fix: 'Check its spelling and indentation. Between { and }, text that holds a comma needs quotation marks.',
    },
  }));
}

/** Removes the field at `path`, or its parent if the field is required and absent. Returns the removed path. */
function removeField(input: unknown, path: FieldPath): FieldPath {
  const key = path.at(-1);
  const parentPath = path.slice(0, -1);
  const parent = getValue(input, parentPath);
  if (key === undefined || !(parent instanceof Object)) return path;
  if (!Object.hasOwn(parent, key)) return removeField(input, parentPath);
  if (Array.isArray(parent)) Reflect.set(parent, key, null);
  else Reflect.deleteProperty(parent, key);
  return path;
}

/**
 * Parses `input` with `schema`. Each invalid field is reported and removed from `input`, so that the rest of
 * the file can still be checked. Returns null if the root value is invalid.
 */
export function validateFields<Schema extends z.ZodType>(
  input: unknown,
  schema: Schema,
  document: SourceDocument,
): { data: z.output<Schema>; removedPaths: FieldPath[] } | null {
  const removedPaths: FieldPath[] = [];
  const location = new SourceLocation({ ...document, removedPaths });

  let result = schema.safeParse(input);
  while (!result.success) {
    const invalidFields = result.error.issues.flatMap((issue) => listInvalidFields(input, issue));
    for (const { path, diagnosis } of invalidFields.slice(0, MAX_INVALID_FIELD_COUNT)) {
      location.getChild(...path).reportError(diagnosis);
    }
    if (invalidFields.length > MAX_INVALID_FIELD_COUNT) return null;
    for (const { path } of invalidFields) removedPaths.push(removeField(input, path));
    if (removedPaths.some((path) => path.length === 0)) return null;
    result = schema.safeParse(input);
  }
  return { data: result.data, removedPaths };
}

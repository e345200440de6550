import {
  isCollection,
  isMap,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
  visit,
  type Document,
  type Scalar,
} from 'yaml';
import type * as z from 'zod';
import type { ContentReader } from './content-reader';
import type { Problem } from './problem';
import { SourceLocation, type FieldPath } from './source-location';
import { validateFields } from './validate-fields';

export interface YamlFile<Data> {
  data: Data;
  location: SourceLocation;
}

/** Returns the offset of the field at `path`, or of its nearest ancestor if the field is absent. */
function findOffset(document: Document, path: FieldPath): number | undefined {
  if (path.length === 0) return undefined;
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const key = path.at(-1);
  const node = isMap(parent)
    ? parent.items.find((pair) => isScalar(pair.key) && pair.key.value === key)?.key
    : isCollection(parent) && parent.get(key, true);
  return isNode(node) ? node.range?.[0] : findOffset(document, parentPath);
}

function findDuplicateKeys(document: Document): Scalar[] {
  const duplicateKeys: Scalar[] = [];
  visit(document, {
    Map(_key, map) {
      const seenNames = new Set<unknown>();
      for (const key of map.items.map((pair) => pair.key).filter(isScalar)) {
        if (seenNames.has(key.value)) duplicateKeys.push(key);
        seenNames.add(key.value);
      }
    },
  });
  return duplicateKeys;
}

function reportSyntaxError(file: string, line: number | null, reason: string, problems: Problem[]): void {
  new SourceLocation({ file, problems, findLine: () => line }).reportError({
    code: 'invalid-yaml',
    message: `This is not valid YAML: ${reason}.`,
    fix: 'Indent with spaces, write each key once, and put quotation marks around text that holds a colon or a comma.',
  });
}

/** Reads and validates a YAML file. Invalid fields are reported and omitted. Returns null if nothing is usable. */
export function readYamlFile<Schema extends z.ZodType>(
  reader: ContentReader,
  file: string,
  schema: Schema,
  problems: Problem[],
): YamlFile<z.output<Schema>> | null {
  const text = reader.readText(file, 'data', new SourceLocation({ file, problems }));
  if (text === null) return null;

  const lineCounter = new LineCounter();
  const getLine = (offset: number | undefined) =>
    offset === undefined ? null : lineCounter.linePos(offset).line;
  // The failsafe schema keeps scalars as written, so that `id: 007` is not read as 7.
  const document = parseDocument(text, {
    lineCounter,
    schema: 'failsafe',
    customTags: ['null'],
    merge: true,
    // The library's own check takes quadratic time.
    uniqueKeys: false,
    prettyErrors: false,
    logLevel: 'error',
  });
  // Errors after the first are usually its consequences.
  const [syntaxError] = document.errors;
  if (syntaxError) {
    reportSyntaxError(file, getLine(syntaxError.pos[0]), syntaxError.message, problems);
    return null;
  }
  const [duplicateKey] = findDuplicateKeys(document);
  if (duplicateKey) {
    reportSyntaxError(
      file,
      getLine(duplicateKey.range?.[0]),
      `"${String(duplicateKey.value)}" is repeated`,
      problems,
    );
    return null;
  }

  let input: unknown;
  try {
    input = document.toJS() ?? {};
  } catch (error) {
    // The yaml library throws a ReferenceError for an unresolved alias and for excessive alias expansion.
    if (!(error instanceof ReferenceError)) throw error;
    reportSyntaxError(file, null, error.message, problems);
    return null;
  }

  const findLine = (path: FieldPath) => getLine(findOffset(document, path));
  const result = validateFields(input, schema, { file, problems, findLine });
  if (result === null) return null;
  return {
    data: result.data,
    location: new SourceLocation({ file, problems, findLine, removedPaths: result.removedPaths }),
  };
}

import type { Language } from '@trails/content';
import { UserError } from '../../cli/user-error';
import type { ColumnType } from './heading-names';
import { parseHeading, type Heading } from './parse-heading';

export type LocalizedColumnType = 'title' | 'text' | 'directions' | 'audio' | 'alt' | 'credit';
export type ColumnKey = ColumnType | `${LocalizedColumnType}.${Language}`;

/** The cell indexes of each column. Only a photo's columns have more than one, as in `Photo 1`, `Photo 2`. */
export type ColumnMap = Map<ColumnKey, number[]>;

const REPEATABLE_TYPES: ColumnType[] = ['photo', 'alt', 'credit'];

interface Column extends Heading {
  index: number;
}

function getColumnKey(
  { type, namedLanguage, writtenLanguage }: Heading,
  defaultLanguage?: Language,
): ColumnKey {
  switch (type) {
    case 'title':
    case 'text':
    case 'directions':
    case 'audio':
    case 'alt':
      return `${type}.${namedLanguage ?? defaultLanguage ?? writtenLanguage ?? 'en'}`;
    case 'credit':
      return namedLanguage ? `credit.${namedLanguage}` : type;
    default:
      return type;
  }
}

function comparePreference(first: Column, second: Column): number {
  return Number(!first.namedLanguage) - Number(!second.namedLanguage) || first.rank - second.rank;
}

/**
 * Finds the columns among `headings`. A heading that names no language has `defaultLanguage` if given, else
 * the language that it is written in. Throws a UserError if two identical headings compete for a column.
 */
export function mapColumns(headings: string[], defaultLanguage?: Language): ColumnMap {
  const columnsByKey = new Map<ColumnKey, Column[]>();
  headings.forEach((text, index) => {
    const heading = parseHeading(text);
    if (!heading) return;
    const key = getColumnKey(heading, defaultLanguage);
    columnsByKey.set(key, [...(columnsByKey.get(key) ?? []), { ...heading, index }]);
  });

  const columnMap: ColumnMap = new Map();
  for (const [key, columns] of columnsByKey) {
    const [preferred, second] = columns.toSorted(comparePreference);
    if (!preferred || REPEATABLE_TYPES.includes(preferred.type)) {
      columnMap.set(
        key,
        columns.map((column) => column.index),
      );
    } else if (second && headings[second.index] === headings[preferred.index]) {
      throw new UserError(
        `two columns have the heading "${headings[preferred.index]}". Rename one, or add (Welsh) and (English).`,
      );
    } else {
      columnMap.set(key, [preferred.index]);
    }
  }
  return columnMap;
}

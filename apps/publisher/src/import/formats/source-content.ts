import type { Position } from '@trails/content';

/** One unbroken line of an input file. */
export interface SourceLine {
  filePath: string;
  name: string | undefined;
  /** `recording` has timestamps, `plan` is a GPX route, and `outline` is the boundary of a polygon. */
  kind: 'recording' | 'drawing' | 'plan' | 'outline';
  positions: Position[];
}

/** A spreadsheet row or a map file's marker, before its cells are interpreted. */
export interface SourceRecord {
  /** Identifies the record in messages, such as `places.csv, row 4`. */
  location: string;
  headings: string[];
  /** Indexed like `headings`. */
  cells: string[];
  position?: Position;
}

/** The content of one map file or worksheet. */
export interface SourceContent {
  filePath: string;
  kind: 'map' | 'sheet';
  lines: SourceLine[];
  records: SourceRecord[];
  /** Messages for the publisher about whatever was left out. */
  notes: string[];
}

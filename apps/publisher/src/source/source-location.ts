import { core } from 'zod';
import type { Diagnosis, Problem } from './problem';

export type FieldPath = readonly PropertyKey[];

/** The state that all locations in one file share. */
export interface SourceDocument {
  /** Relative to the content directory. */
  file: string;
  problems: Problem[];
  /** Fields that failed validation and were removed. Their absence is not reported a second time. */
  removedPaths?: FieldPath[];
  findLine?: (path: FieldPath) => number | null;
}

function hasPrefix(path: FieldPath, prefix: FieldPath): boolean {
  return prefix.every((key, index) => key === path[index]);
}

/** A field of a source file, where problems can be reported. */
export class SourceLocation {
  constructor(
    private readonly document: SourceDocument,
    private readonly path: FieldPath = [],
    private readonly pointId: string | null = null,
  ) {}

  get file(): string {
    return this.document.file;
  }

  get line(): number | null {
    return this.document.findLine?.(this.path) ?? null;
  }

  getChild(...keys: PropertyKey[]): SourceLocation {
    return new SourceLocation(this.document, [...this.path, ...keys], this.pointId);
  }

  withPointId(pointId: string | null): SourceLocation {
    return new SourceLocation(this.document, this.path, pointId);
  }

  reportError(diagnosis: Diagnosis): void {
    this.reportProblem('error', diagnosis);
  }

  reportWarning(diagnosis: Diagnosis): void {
    this.reportProblem('warning', diagnosis);
  }

  reportProblem(severity: Problem['severity'], diagnosis: Diagnosis): void {
    if (this.document.removedPaths?.some((removedPath) => hasPrefix(this.path, removedPath))) return;
    const { file, line, pointId } = this;
    this.document.problems.push({
      severity,
      file,
      line,
      field: core.toDotPath(this.path),
      pointId,
      ...diagnosis,
    });
  }
}

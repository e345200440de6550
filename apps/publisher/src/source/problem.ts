/** What is wrong and how to correct it, in the publisher's words. `code` is stable, for scripts. */
export interface Diagnosis {
  code: string;
  message: string;
  fix: string;
}

export interface Problem extends Diagnosis {
  /** An error prevents publishing. */
  severity: 'error' | 'warning';
  /** Relative to the content directory. */
  file: string;
  line: number | null;
  /** The path of the YAML value, such as `points[2].title`. Empty for the whole file. */
  field: string;
  pointId: string | null;
}

export function countErrors(problems: Problem[]): number {
  return problems.filter((problem) => problem.severity === 'error').length;
}

export function sortProblems(problems: Problem[]): Problem[] {
  return problems.toSorted(
    (first, second) =>
      first.file.localeCompare(second.file) ||
      (first.line ?? 0) - (second.line ?? 0) ||
      first.message.localeCompare(second.message),
  );
}

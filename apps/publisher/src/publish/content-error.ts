import { formatProblemCounts, formatProblems } from '../check/format-problems';
import { UserError } from '../cli/user-error';
import type { Problem } from '../source/problem';

/** Thrown by `publishGuide` when the content has errors. The message lists every problem. */
export class ContentError extends UserError {
  constructor(readonly problems: Problem[]) {
    super(
      `The content has ${formatProblemCounts(problems)}.\n\n${formatProblems(problems)}\n\nNothing was published.`,
    );
  }
}

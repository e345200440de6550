import { formatCount } from '../cli/format';
import { countErrors, type Problem } from '../source/problem';

function formatProblem({ severity, file, line, pointId, message, fix }: Problem): string {
  const heading = `${severity}: ${file}${line === null ? '' : `:${line}`}${pointId === null ? '' : `, point "${pointId}"`}`;
  // File names and values are the user's text, and a control character in one would drive the terminal.
  return [heading, `  ${message}`, `  Fix: ${fix}`]
    .map((text) => text.replaceAll(/\p{Cc}/gu, ' '))
    .join('\n');
}

export function formatProblems(problems: Problem[]): string {
  return problems.map(formatProblem).join('\n\n');
}

export function formatProblemCounts(problems: Problem[]): string {
  const errorCount = countErrors(problems);
  return `${formatCount(errorCount, 'error')} and ${formatCount(problems.length - errorCount, 'warning')}`;
}

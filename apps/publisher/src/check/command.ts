import type { Command } from 'commander';
import { formatCount } from '../cli/format';
import { runWithProgress } from '../cli/progress';
import { countErrors } from '../source/problem';
import { formatProblemCounts, formatProblems } from './format-problems';

interface CheckCommandOptions {
  map?: string;
  strict?: boolean;
  acceptTranscripts?: boolean;
  json?: boolean;
}

async function runCheck(
  contentDirectory: string,
  { map, strict, acceptTranscripts, json }: CheckCommandOptions,
): Promise<void> {
  const { checkGuide } = await import('./check-guide');
  const { problems, guide } = await runWithProgress((onProgress) =>
    checkGuide({ contentDirectory, mapFile: map, acceptTranscripts, onProgress }),
  );
  if (countErrors(problems) > 0 || (strict && problems.length > 0)) process.exitCode = 1;

  const pointCount = guide.trails.flatMap((trail) => trail.points).length;
  const scope = `${formatCount(guide.trails.length, 'trail')} with ${formatCount(pointCount, 'point')}`;
  if (json) console.log(JSON.stringify({ problems }));
  else if (problems.length === 0) console.log(`No problems in ${scope}.`);
  else console.log(`${formatProblems(problems)}\n\n${formatProblemCounts(problems)} in ${scope}.`);
}

export function registerCheckCommand(program: Command): void {
  program
    .command('check')
    .description('list every problem in a content folder, with its fix')
    .argument('<dir>', 'the content folder')
    .option('--map <file>', 'use this .osm or GeoJSON file instead of the one that guide.yaml names')
    .option('--strict', 'fail on warnings as well as errors')
    .option('--accept-transcripts', 'confirm that the recordings still match their edited transcripts')
    .option('--json', 'print the problems as JSON')
    .action(runCheck);
}

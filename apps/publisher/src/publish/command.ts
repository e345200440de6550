import type { Command } from 'commander';
import { formatProblems } from '../check/format-problems';
import { formatCount } from '../cli/format';
import { runWithProgress } from '../cli/progress';
import { ContentError } from './content-error';
import type { PublishResult } from './publish-guide';

interface PublishCommandOptions {
  to: string;
  map?: string;
  json?: boolean;
}

function printResult(result: PublishResult, siteDirectory: string): void {
  if (result.problems.length > 0) console.error(`${formatProblems(result.problems)}\n`);
  if (result.hasBlankMaps) {
    console.error(
      'The maps show no streets. Name an .osm or GeoJSON file under "map" in guide.yaml, or use --map.',
    );
  }
  const scope = `${formatCount(result.trailCount, 'trail')} with ${formatCount(result.pointCount, 'point')}`;
  console.log(
    result.isChanged
      ? `Published version ${result.version} to ${siteDirectory}: ${scope}.`
      : `Nothing has changed. Version ${result.version} is still live.`,
  );
}

async function runPublish(contentDirectory: string, { to, map, json }: PublishCommandOptions): Promise<void> {
  const { publishGuide } = await import('./publish-guide');
  try {
    const result = await runWithProgress((onProgress) =>
      publishGuide({ contentDirectory, siteDirectory: to, mapFile: map, onProgress }),
    );
    if (json) console.log(JSON.stringify(result));
    else printResult(result, to);
  } catch (error) {
    if (json && error instanceof ContentError) console.log(JSON.stringify({ problems: error.problems }));
    throw error;
  }
}

export function registerPublishCommand(program: Command): void {
  program
    .command('publish')
    .description('check a content folder, then make it the live version of a site')
    .argument('<dir>', 'the content folder')
    .requiredOption('--to <site>', 'the site folder that the server serves')
    .option(
      '--map <file>',
      'draw maps from this .osm or GeoJSON file instead of the one that guide.yaml names',
    )
    .option('--json', 'print the result as JSON')
    .action(runPublish);
}

import { InvalidArgumentError, type Command } from 'commander';
import { formatByteCount, formatCount } from '../cli/format';
import { runWithProgress } from '../cli/progress';
import type { VersionSummary } from './history';
import { parseVersionName } from './layout';

const DEFAULT_RETENTION_DAYS = 30;

function parseVersionArgument(text: string): number {
  const version = parseVersionName(text.startsWith('v') ? text : `v${text}`);
  if (version === null) throw new InvalidArgumentError('Give a number that "trails versions" lists.');
  return version;
}

function parseDayCount(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a whole number of days.');
  return Number(text);
}

function formatVersion({ version, publishedAt, trailCount, restoredFrom, isLive }: VersionSummary): string {
  const date = new Date(publishedAt).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' });
  const columns = [version, date, formatCount(trailCount, 'trail')];
  if (restoredFrom !== null) columns.push(`restores ${restoredFrom}`);
  if (isLive) columns.push('(live)');
  return columns.join('  ');
}

export function registerVersionsCommand(program: Command): void {
  program
    .command('versions')
    .description("list a site's versions, oldest first")
    .argument('<site>', 'the site folder')
    .option('--json', 'print the list as JSON')
    .action(async (siteDirectory: string, { json }: { json?: boolean }) => {
      const { listVersions } = await import('./history');
      const versions = await listVersions(siteDirectory);
      console.log(json ? JSON.stringify({ versions }) : versions.map(formatVersion).join('\n'));
    });
}

export function registerRollbackCommand(program: Command): void {
  program
    .command('rollback')
    .description('make earlier content live again, as a new version')
    .argument('<site>', 'the site folder')
    .argument(
      '[version]',
      'the version to restore (default: the one before the live content)',
      parseVersionArgument,
    )
    .option('--json', 'print the result as JSON')
    .action(async (siteDirectory: string, version: number | undefined, { json }: { json?: boolean }) => {
      const { rollBackSite } = await import('./rollback');
      const result = await runWithProgress((onProgress) =>
        rollBackSite({ siteDirectory, version, onProgress }),
      );
      const summary = result.isChanged
        ? `The content of version ${result.restoredVersion} is live again, as version ${result.version}. Your content folder is as it was.`
        : `Nothing has changed. The live version, ${result.version}, already has that content.`;
      console.log(json ? JSON.stringify(result) : summary);
    });
}

export function registerPruneCommand(program: Command): void {
  program
    .command('prune')
    .description(`remove versions that were superseded over ${DEFAULT_RETENTION_DAYS} days ago`)
    .argument('<site>', 'the site folder')
    .option(
      '--days <count>',
      'keep a superseded version for this many days',
      parseDayCount,
      DEFAULT_RETENTION_DAYS,
    )
    .option('--dry-run', 'say what would be removed, and remove nothing')
    .option('--json', 'print the result as JSON')
    .action(
      async (
        siteDirectory: string,
        { days, dryRun, json }: { days: number; dryRun?: boolean; json?: boolean },
      ) => {
        const { pruneSite } = await import('./prune');
        const result = await runWithProgress((onProgress) =>
          pruneSite({ siteDirectory, retentionDays: days, isDryRun: dryRun, onProgress }),
        );
        const removal = `${formatCount(result.removedVersions.length, 'version')} (${formatByteCount(result.freedBytes)})`;
        if (json) console.log(JSON.stringify(result));
        else if (result.removedVersions.length === 0)
          console.log(`No version was superseded over ${formatCount(days, 'day')} ago.`);
        else
          console.log(
            `${dryRun ? 'Would remove' : 'Removed'} ${removal}: ${result.removedVersions.join(', ')}.`,
          );
      },
    );
}

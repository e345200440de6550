import type { Command } from 'commander';
import { formatProblems } from '../check/format-problems';
import { formatCount } from '../cli/format';
import { runWithProgress } from '../cli/progress';

async function runNarrate(contentDirectory: string): Promise<void> {
  const { narrateGuide } = await import('./narrate-guide');
  const result = await runWithProgress((onProgress) => narrateGuide({ contentDirectory, onProgress }));
  console.log(
    `Drafts: ${result.createdCount} new, ${result.renewedCount} renewed, ${result.unchangedCount} unchanged.`,
  );
  if (result.recordingCount > 0) console.log(`Kept ${formatCount(result.recordingCount, 'recording')}.`);
  if (result.errors.length > 0) {
    console.error(
      `\n${formatProblems(result.errors)}\n\nSome points may have no draft until these errors are fixed.`,
    );
    process.exitCode = 1;
  }
}

export function registerNarrateCommand(program: Command): void {
  program
    .command('narrate')
    .description('give points with no recording a synthetic draft (needs espeak-ng)')
    .argument('<dir>', 'the content folder')
    .action(runNarrate);
}

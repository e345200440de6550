import { Option, type Command } from 'commander';
import type { ReplayOptions } from './run-replay';

export function registerReplayCommand(program: Command): void {
  program
    .command('replay')
    .description("try recorded walks against a trail, with the app's own rules")
    .argument('<manifest>', 'a manifest.json, or the site folder that holds one')
    .argument('<slug>', 'the trail')
    .argument('<track...>', 'GPX, or a JSON array of {lat, lng, t, acc} with t in epoch milliseconds')
    .addOption(
      new Option('--sensitivity <setting>', "the app's trigger sensitivity")
        .choices(['standard', 'wide'])
        .default('standard'),
    )
    .option('--json', 'print one line of JSON for each track')
    .action(async (manifestPath: string, slug: string, trackPaths: string[], options: ReplayOptions) => {
      const { runReplay } = await import('./run-replay');
      await runReplay(manifestPath, slug, trackPaths, options);
    });
}

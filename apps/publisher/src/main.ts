import { Command } from 'commander';
import { registerCheckCommand } from './check/command';
import { formatError } from './cli/format-error';
import { registerImportCommand } from './import/command';
import { registerInitCommand } from './init/command';
import { registerNarrateCommand } from './narrate/command';
import { registerPublishCommand } from './publish/command';
import { registerReplayCommand } from './replay/command';
import { registerReportCommand } from './report/command';
import { registerSignsCommand } from './signs/command';
import { registerPruneCommand, registerRollbackCommand, registerVersionsCommand } from './site/command';

const HELP_FOOTER = `
From your own files to a live guide:
  npm run trails -- init my-guide
  npm run trails -- import route.gpx places.xlsx --into my-guide --trail riverside
  npm run trails -- check my-guide
  npm run trails -- publish my-guide --to site

With --json, use "npm run --silent trails", so that npm prints nothing of its own.
The exit code is 0 on success and 1 on failure. The manual is docs/publishing.md.`;

// npm runs a script in the package root. INIT_CWD is the directory where the user ran npm.
const { INIT_CWD: userDirectory, npm_lifecycle_event: scriptName } = process.env;
if (scriptName === 'trails' && userDirectory) process.chdir(userDirectory);

const program = new Command('trails')
  .description('Makes, checks and publishes the content of a Welsh and English trail guide.')
  .showHelpAfterError('Add --help to see how to use this command.')
  .addHelpText('after', HELP_FOOTER);

registerInitCommand(program);
registerImportCommand(program);
registerNarrateCommand(program);
registerCheckCommand(program);
registerPublishCommand(program);
registerVersionsCommand(program);
registerRollbackCommand(program);
registerPruneCommand(program);
registerSignsCommand(program);
registerReplayCommand(program);
registerReportCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}

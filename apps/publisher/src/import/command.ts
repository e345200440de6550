import type { Language } from '@trails/content';
import { InvalidArgumentError, Option, type Command } from 'commander';

export interface ImportCommandOptions {
  into?: string;
  trail?: string;
  titleCy?: string;
  titleEn?: string;
  atHome?: boolean;
  language?: Language;
  sheet?: string[];
  line?: string[];
  maxGap?: number;
  removeMissing?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

const HELP_FOOTER = `
A sheet has one row for each place, under headings in English or Welsh:
  Name (Welsh), Name (English), Latitude, Longitude (or Grid reference),
  Text (Welsh), Text (English), Audio (Welsh), Audio (English), Photo

Importing again applies the cells that have changed, and each point keeps its id.`;

function appendValue(value: string, values: string[] = []): string[] {
  return [...values, value];
}

function parseMetres(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Write a whole number of metres, such as 250.');
  return Number(text);
}

export function registerImportCommand(program: Command): void {
  program
    .command('import')
    .description('make or update a trail from a route and a sheet of places')
    .argument('<files...>', 'GPX, KML, KMZ, GeoJSON, CSV or XLSX files')
    .option('--into <dir>', 'the content folder')
    .option('--trail <slug>', "the trail's short name, such as riverside")
    .option('--title-cy <title>', "the trail's title in Welsh")
    .option('--title-en <title>', "the trail's title in English")
    .option('--at-home', 'make a trail to hear at home, whose places need no position')
    .addOption(
      new Option('--language <code>', 'the language of names and text that do not say').choices(['cy', 'en']),
    )
    .option('--sheet <name>', 'the sheet of a workbook to read (can be repeated)', appendValue)
    .option('--line <name-or-number>', 'the line to use as the route (can be repeated)', appendValue)
    .option('--max-gap <metres>', 'close gaps in the route up to this long (default: 100)', parseMetres)
    .option('--remove-missing', "remove the trail's points that the files do not list")
    .option('--dry-run', 'show the result and write nothing; needs no content folder')
    .option('--json', 'print the route and points as JSON')
    .addHelpText('after', HELP_FOOTER)
    .action(async (filePaths: string[], options: ImportCommandOptions) => {
      const { runImport } = await import('./run-import');
      await runImport(filePaths, options);
    });
}

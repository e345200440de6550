import { Option, type Command } from 'commander';
import type { ReportOptions } from './run-report';

export function registerReportCommand(program: Command): void {
  program
    .command('report')
    .description('report how the trails are used, from the database at DATABASE_URL')
    .option('--from <date>', 'the first day, as YYYY-MM-DD (default: the first recorded day)')
    .option('--to <date>', 'the last day, as YYYY-MM-DD (default: today)')
    .addOption(
      new Option('--language <language>', 'the language of the report').choices(['cy', 'en']).default('en'),
    )
    .addOption(
      new Option('--site <folder>', 'the site folder, for names and trail order (default: site)').env(
        'SITE_DIR',
      ),
    )
    .addOption(new Option('--csv', 'print the daily counts, for a spreadsheet').conflicts('json'))
    .option('--json', 'print the figures as JSON')
    .option('--out <file>', 'the file to write (default for the page: usage-report-LANGUAGE.html)')
    .action(async (options: ReportOptions) => {
      const { runReport } = await import('./run-report');
      process.stdout.write(await runReport(process.env.DATABASE_URL, options));
    });
}

import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@trails/content';
import { getUtcDay } from '@trails/usage';
import { formatCsv } from './format-csv';
import { renderReportPage } from './page/report-page';
import { readCounts, type RequestedPeriod } from './read-counts';
import { readCovers, readManifest } from './read-site';
import { summarizeUsage } from './summarize-usage';

const DEFAULT_SITE_DIRECTORY = 'site';

export interface ReportOptions extends RequestedPeriod {
  language: Language;
  site?: string;
  csv?: boolean;
  json?: boolean;
  out?: string;
}

async function createReport(databaseUrl: string | undefined, options: ReportOptions): Promise<string> {
  const { from, to, language, site: siteDirectory = DEFAULT_SITE_DIRECTORY } = options;
  const counts = await readCounts(databaseUrl, { from, to });

  const manifest = existsSync(path.join(siteDirectory, 'manifest.json'))
    ? await readManifest(siteDirectory)
    : undefined;
  if (!manifest) {
    console.warn(
      `${siteDirectory} has no manifest.json, so the report shows ids. For names, give --site the site folder.`,
    );
  }
  if (options.csv) return formatCsv(counts, manifest, language);

  const report = summarizeUsage(counts, { from, to, manifest, today: getUtcDay(Date.now()) });
  if (options.json) return `${JSON.stringify(report, null, 2)}\n`;
  return renderReportPage(report, await readCovers(siteDirectory, manifest), language);
}

/** Creates the report, and returns the text for standard output: the report, or the path it was written to. */
export async function runReport(databaseUrl: string | undefined, options: ReportOptions): Promise<string> {
  const report = await createReport(databaseUrl, options);
  if (options.out === undefined && (options.csv || options.json)) return report;

  const outputPath = path.resolve(options.out ?? `usage-report-${options.language}.html`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, report);
  return `Wrote ${outputPath}\n`;
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseManifest, type Language } from '@trails/content';
import { getUtcDay } from '@trails/usage';
import { readManifest } from '../site/manifests';
import { formatCsv } from './format-csv';
import { mergeUnlistedIds } from './merge-unlisted-ids';
import { renderReportPage } from './page/report-page';
import { readCounts, type RequestedPeriod } from './read-counts';
import { readCovers } from './read-covers';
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

  const manifestJson = await readManifest(siteDirectory);
  const manifest = manifestJson ? parseManifest(manifestJson).manifest : undefined;
  if (!manifest) {
    console.warn(
      `${siteDirectory} has no valid manifest.json, so the report shows ids. For names, give --site the site folder.`,
    );
  }
  if (options.csv) return formatCsv(counts, manifest, language);

  const summaryOptions = { from, to, manifest, today: getUtcDay(Date.now()) };
  if (options.json) return `${JSON.stringify(summarizeUsage(counts, summaryOptions), null, 2)}\n`;

  const report = summarizeUsage(manifest ? mergeUnlistedIds(counts, manifest) : counts, summaryOptions);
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

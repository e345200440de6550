import { existsSync } from 'node:fs';
import path from 'node:path';
import { idSchema } from '@trails/content';
import { calculatePathLengthM } from '@trails/walk';
import { formatCount, formatDistance } from '../cli/format';
import { runWithProgress } from '../cli/progress';
import { UserError } from '../cli/user-error';
import { getTrailFilePath, GUIDE_FILE_PATH } from '../source/layout';
import type { ImportCommandOptions } from './command';
import type { ImportResult } from './import-trail';
import { listChangedFields } from './merge/trail-point';
import { describeFields, getDisplayTitle } from './point-values';
import { previewImport, type ImportPreview, type ReadOptions } from './preview-import';
import { formatLines } from './problems';
import { createSlug } from './values/text';

function formatJson({ route, points }: ImportPreview): string {
  return JSON.stringify({
    route: route.map(({ lat, lng }) => [lat, lng]),
    points: points.map(({ values }) => ({
      title: { cy: values['title.cy'] ?? '', en: values['title.en'] ?? '' },
      lat: values.position?.lat ?? null,
      lng: values.position?.lng ?? null,
    })),
  });
}

function describeContent({ route, points }: ImportPreview): string {
  const routeDescription =
    route.length > 0 ? ` and a route of ${formatDistance(calculatePathLengthM(route))}` : '';
  return formatCount(points.length, 'point') + routeDescription;
}

function describePreview(preview: ImportPreview): string[] {
  const pointLines = preview.points.map(({ values }, index) => {
    const position = values.position ? ` (${values.position.lat}, ${values.position.lng})` : '';
    return `${index + 1}. ${values['title.cy'] ?? '(no Welsh name)'} / ${values['title.en'] ?? '(no English name)'}${position}`;
  });
  return [...pointLines, `Found ${describeContent(preview)}.`];
}

function describeResult(result: ImportResult, trailPath: string, isDryRun = false): string[] {
  if (result.changedPaths.length === 0) return [`Nothing has changed in ${trailPath}.`];
  const changeLines = result.points.flatMap((point) => {
    if (!point.storedValues) return [`Added ${point.id}: ${getDisplayTitle(point.values) ?? '(no name)'}`];
    const changedFields = listChangedFields(point);
    return changedFields.length > 0 ? [`Changed ${point.id}: ${describeFields(changedFields)}`] : [];
  });
  const storedIndexes = result.points.flatMap((point) => point.storedIndex ?? []);
  const isReordered = storedIndexes.some(
    (storedIndex, index) => storedIndex > (storedIndexes[index + 1] ?? Infinity),
  );
  return [
    ...changeLines,
    ...result.removedPoints.map((point) => `Removed ${point.id}`),
    ...(isReordered ? ['Changed the order of the points'] : []),
    `${isDryRun ? 'This was a dry run. It would write' : 'Wrote'} ${trailPath}, with ${describeContent(result)}.`,
  ];
}

function printResult(result: ImportPreview, description: string[], isJson = false): void {
  if (result.notes.length > 0) console.error(formatLines(result.notes.map((note) => `note: ${note}`)));
  console.log(isJson ? formatJson(result) : formatLines(description));
}

export async function runImport(filePaths: string[], options: ImportCommandOptions): Promise<void> {
  const { into: contentDirectory, trail: slug, dryRun: isDryRun } = options;
  const readOptions: ReadOptions = {
    filePaths,
    sheetNames: options.sheet,
    lineSelectors: options.line,
    maxGapM: options.maxGap,
    defaultLanguage: options.language,
    isAtHome: options.atHome,
  };
  if (isDryRun && !(slug && contentDirectory && existsSync(path.join(contentDirectory, GUIDE_FILE_PATH)))) {
    const preview = await runWithProgress((onProgress) => previewImport({ ...readOptions, onProgress }));
    return printResult(preview, describePreview(preview), options.json);
  }

  if (!contentDirectory || !slug) {
    throw new UserError(
      'Say where the trail goes with --into DIR --trail SLUG, or look first with --dry-run.',
    );
  }
  if (!idSchema.safeParse(slug).success) {
    throw new UserError(
      `--trail takes only letters without accents, digits and hyphens, such as ${createSlug(slug, 'riverside')}.`,
    );
  }
  // Loaded on demand, because a preview needs neither the YAML library nor the content schemas.
  const { importTrail } = await import('./import-trail');
  const result = await runWithProgress((onProgress) =>
    importTrail({
      ...readOptions,
      contentDirectory,
      slug,
      title: { cy: options.titleCy, en: options.titleEn },
      shouldRemoveMissing: options.removeMissing,
      isDryRun,
      onProgress,
    }),
  );
  const trailPath = path.join(contentDirectory, getTrailFilePath(slug));
  printResult(result, describeResult(result, trailPath, isDryRun), options.json);
}

import { selectText, type Language, type Manifest } from '@trails/content';
import type { DailyCounts } from '@trails/usage';
import { stringify } from 'csv-stringify/sync';
import { MESSAGES } from './messages';

/** Returns one row for each daily count, then one for each day's installs: the shape that a pivot table needs. */
export function formatCsv(
  { events, installs }: DailyCounts,
  manifest: Manifest | undefined,
  language: Language,
): string {
  const trails = manifest?.trails ?? [];
  const trailsById = new Map(trails.map((trail) => [trail.id, trail]));
  const pointsById = new Map(trails.flatMap((trail) => trail.points).map((point) => [point.id, point]));

  const eventRows = events.map((count) => {
    const point = pointsById.get(count.pointId ?? '');
    const trailId = count.trailId ?? point?.trailId ?? '';
    return {
      ...count,
      trailId,
      trail: selectText(trailsById.get(trailId)?.title, language),
      order: point?.order,
      point: selectText(point?.title, language),
    };
  });
  const installRows = installs.map(({ day, count }) => ({ day, installs: count }));

  // Without a BOM, Excel decodes the file in the system's code page and corrupts ŵ and ŷ.
  return stringify([...eventRows, ...installRows], {
    bom: true,
    header: true,
    columns: MESSAGES[language].csvColumns,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
  });
}

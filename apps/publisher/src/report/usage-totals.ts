import type { EventName, Language } from '@trails/content';
import type { DailyEventCount } from '@trails/usage';

export interface UsageTotals {
  /** The number of events with each name. */
  totals: Record<EventName, number>;
  /** The number of events in each language. */
  languages: Record<Language, number>;
}

export function sumCounts(counts: DailyEventCount[]): UsageTotals {
  const totals = {
    app_open: 0,
    trail_opened: 0,
    walk_started: 0,
    point_triggered: 0,
    postcard_saved: 0,
    download_failed: 0,
  };
  const languages = { cy: 0, en: 0 };
  for (const { event, language, count } of counts) {
    totals[event] += count;
    if (language) languages[language] += count;
  }
  return { totals, languages };
}

/** Returns the fraction of events that were in Welsh, or null if no event had a language. */
export function calculateWelshShare({ languages: { cy, en } }: UsageTotals): number | null {
  return cy + en === 0 ? null : cy / (cy + en);
}

/** Groups `counts` by key, and omits those whose key is null. */
export function groupCounts(
  counts: DailyEventCount[],
  getKey: (count: DailyEventCount) => string | null,
): Map<string, DailyEventCount[]> {
  const groups = new Map<string, DailyEventCount[]>();
  for (const count of counts) {
    const key = getKey(count);
    if (key === null) continue;
    const group = groups.get(key) ?? [];
    group.push(count);
    groups.set(key, group);
  }
  return groups;
}

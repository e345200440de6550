import type { Localized, Manifest } from '@trails/content';
import { addDays, countDays, type DailyCounts } from '@trails/usage';
import type { RequestedPeriod } from './read-counts';
import { summarizeTrails, type TrailUsage } from './summarize-trails';
import { groupCounts, sumCounts, type UsageTotals } from './usage-totals';

/** A longer period lists only the days from its first event to its last. */
const MAX_PADDED_DAYS = 366;

export interface DayUsage extends UsageTotals {
  day: string;
  installs: number;
}

/** The figures of a report, as `--json` prints them. */
export interface UsageReport extends UsageTotals {
  from: string;
  to: string;
  guideName: Localized;
  days: DayUsage[];
  trails: TrailUsage[];
}

function summarizeDays({ events, installs }: DailyCounts, from: string, to: string): DayUsage[] {
  const [firstDay, lastDay] =
    countDays(from, to) <= MAX_PADDED_DAYS ? [from, to] : [events[0]?.day, events.at(-1)?.day];
  if (!firstDay || !lastDay) return [];

  const countsByDay = groupCounts(events, ({ day }) => day);
  const installsByDay = new Map(installs.map(({ day, count }) => [day, count]));
  return Array.from({ length: countDays(firstDay, lastDay) }, (_, index) => {
    const day = addDays(firstDay, index);
    return { day, installs: installsByDay.get(day) ?? 0, ...sumCounts(countsByDay.get(day) ?? []) };
  });
}

interface SummaryOptions extends RequestedPeriod {
  today: string;
  manifest: Manifest | undefined;
}

/** `counts` must be those of the requested period, in order of day. */
export function summarizeUsage(
  counts: DailyCounts,
  { today, manifest, ...period }: SummaryOptions,
): UsageReport {
  const lastKnownDay = counts.events.at(-1)?.day ?? period.from ?? today;
  const to = period.to ?? (lastKnownDay > today ? lastKnownDay : today);
  const from = period.from ?? counts.events[0]?.day ?? to;
  return {
    from,
    to,
    guideName: manifest?.guide.name ?? {},
    ...sumCounts(counts.events),
    days: summarizeDays(counts, from, to),
    trails: summarizeTrails(counts.events, manifest?.trails ?? []),
  };
}

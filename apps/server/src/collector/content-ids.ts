import type { UsageEvent } from '@trails/content';
import { getUtcDay, OVERFLOW_ID } from '@trails/usage';
import type { Site } from '../site/live-site';

export const MAX_UNLISTED_IDS_PER_DAY = 200;

function isListed({ event, properties }: UsageEvent, site: Site | undefined): boolean {
  const { trailId } = properties;
  if (event === 'point_triggered') {
    const trail = site?.pointsById.get(properties.pointId)?.trail;
    return trail !== undefined && (trailId === undefined || trailId === trail.id);
  }
  return trailId === undefined || (site?.manifest.trails.some(({ id }) => id === trailId) ?? false);
}

function replaceIds(event: UsageEvent): UsageEvent {
  return event.event === 'point_triggered'
    ? { ...event, properties: { ...event.properties, trailId: OVERFLOW_ID, pointId: OVERFLOW_ID } }
    : { ...event, properties: { ...event.properties, trailId: OVERFLOW_ID } };
}

/**
 * Returns a function that bounds the rows that invented trail and point ids can create. An id that is not
 * in the live manifest can come from an older download, so a daily quota of them is kept. Above the
 * quota, an event is counted under `OVERFLOW_ID`.
 */
export function createContentIdLimiter(): (events: UsageEvent[], site: Site | undefined) => UsageEvent[] {
  let quota = { day: '', keys: new Set<string>() };

  function admitIds({ event, properties }: UsageEvent): boolean {
    const key = `${properties.trailId ?? ''}/${event === 'point_triggered' ? properties.pointId : ''}`;
    if (quota.keys.size < MAX_UNLISTED_IDS_PER_DAY) quota.keys.add(key);
    return quota.keys.has(key);
  }

  return (events, site) => {
    const today = getUtcDay(Date.now());
    if (quota.day !== today) quota = { day: today, keys: new Set() };
    return events.map((event) => (isListed(event, site) || admitIds(event) ? event : replaceIds(event)));
  };
}

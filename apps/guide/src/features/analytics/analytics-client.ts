import { MAX_EVENT_AGE_DAYS, MAX_EVENTS_PER_BATCH, type UsageEvent } from '@trails/content';
import { z } from 'zod/v3';
import type { Ports } from '../../ports';
import type { Analytics } from '../../ports/analytics';
import type { SettingsStore } from '../settings/settings-store';
import type { Documents } from '../storage/documents';

export const MAX_QUEUED_EVENTS = 1000;
export const BATCH_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

/** The queue reads only these fields. The collector validates the rest. */
const queuedEventFields = z.object({ id: z.string(), timestamp: z.string() });
const queuedEventSchema = z.custom<UsageEvent>((value) => queuedEventFields.safeParse(value).success);

interface AnalyticsDependencies {
  ports: Pick<Ports, 'device' | 'lifecycle' | 'network' | 'usageCollector'>;
  documents: Documents;
  settings: SettingsStore;
}

/** A point and an exact time would locate a person, so events carry only the UTC day. */
function getStartOfTodayMs(): number {
  return Math.floor(Date.now() / DAY_MS) * DAY_MS;
}

function removeExpiredEvents(events: UsageEvent[]): UsageEvent[] {
  const oldestAllowedMs = Date.now() - MAX_EVENT_AGE_DAYS * DAY_MS;
  return events.filter((event) => Date.parse(event.timestamp) >= oldestAllowedMs);
}

/** Queues usage events across restarts, and sends them in batches while the user allows it. */
export function createAnalyticsClient({ ports, documents, settings }: AnalyticsDependencies) {
  const { device, lifecycle, network, usageCollector } = ports;
  const queue = documents.createDocument<{ events: UsageEvent[] }>({
    key: 'usage-events',
    formatVersion: 1,
    schema: z.object({ events: z.array(queuedEventSchema) }),
    defaultValue: { events: [] },
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let failureCount = 0;

  function canSend(): boolean {
    const { analyticsOn, onboardingStep } = settings.state.getState();
    return (
      analyticsOn &&
      onboardingStep === 'done' &&
      network.isOnline() &&
      queue.state.getState().events.length > 0
    );
  }

  function scheduleSend(): void {
    if (timer !== undefined || !canSend()) return;
    timer = setTimeout(
      () => void sendQueuedEvents(),
      Math.min(BATCH_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
  }

  /** Sends the oldest batch. Returns true if it was settled. */
  async function sendOldestBatch(): Promise<boolean> {
    const events = removeExpiredEvents(queue.state.getState().events).slice(0, MAX_EVENTS_PER_BATCH);
    const batch = { distinct_id: settings.state.getState().installId, events };
    if (events.length > 0 && (await usageCollector.sendBatch(batch)) === 'retry') return false;
    const settledIds = new Set(events.map(({ id }) => id));
    await queue.update((stored) => ({
      events: removeExpiredEvents(stored.events).filter(({ id }) => !settledIds.has(id)),
    }));
    return true;
  }

  async function sendQueuedEvents(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (isSending) return;
    isSending = true;
    let isSettled = true;
    while (isSettled && canSend()) isSettled = await sendOldestBatch();
    failureCount = isSettled ? 0 : failureCount + 1;
    isSending = false;
    scheduleSend();
  }

  const capture: Analytics['capture'] = (name, properties) => {
    const { analyticsOn, language } = settings.state.getState();
    if (!analyticsOn) return;
    const event = {
      id: device.createUuid(),
      event: name,
      timestamp: new Date(getStartOfTodayMs()).toISOString(),
      properties: { ...properties, language },
    } as UsageEvent;
    void queue.update(({ events }) => ({
      events: [...removeExpiredEvents(events), event].slice(-MAX_QUEUED_EVENTS),
    }));
    scheduleSend();
  };

  return {
    capture,

    async load(): Promise<void> {
      await queue.load();
      network.subscribe(() => void sendQueuedEvents());
      lifecycle.subscribe(() => void sendQueuedEvents());
      scheduleSend();
    },

    /** Switching off empties the queue and renews `installId`, so that later events cannot be linked to earlier ones. */
    async setEnabled(analyticsOn: boolean): Promise<void> {
      if (analyticsOn) return settings.updateSettings({ analyticsOn });
      await Promise.all([
        queue.update(() => ({ events: [] })),
        settings.updateSettings({ analyticsOn, installId: device.createUuid() }),
      ]);
    },
  };
}

export type AnalyticsClient = ReturnType<typeof createAnalyticsClient>;

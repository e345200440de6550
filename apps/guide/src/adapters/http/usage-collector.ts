import type { UsageCollector } from '../../ports/analytics';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpUsageCollector(serverUrl: string): UsageCollector {
  return {
    async sendBatch(batch) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await fetch(`${serverUrl}/events`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(batch),
          signal: controller.signal,
        });
        if (response.status === 429 || response.status >= 500) return 'retry';
        // A Wi-Fi login page also answers 200, but not with JSON.
        if (response.ok) await response.json();
        return 'settled';
      } catch {
        return 'retry';
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

/** Installing fetches the whole app, so it waits until the first screen has had time to load its pictures. */
const REGISTRATION_DELAY_MS = 2000;

async function registerServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js');

  // A browser checks for a new release only on navigation, and an installed app stays open for days.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && navigator.onLine) registration.update().catch(console.warn);
  });

  // Workbox's router runs these URLs through its routes, which caches the pictures that loaded before it.
  const { active } = await navigator.serviceWorker.ready;
  const resources = performance.getEntriesByType('resource') as PerformanceResourceTiming[];
  const urlsToCache = resources
    .filter(({ initiatorType }) => initiatorType === 'img')
    .map(({ name }) => name);
  active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}

/** Makes the web app start without a network. A plain-HTTP LAN address has no service workers. */
export function scheduleServiceWorkerRegistration(): void {
  if (!('serviceWorker' in navigator)) return;
  setTimeout(() => void registerServiceWorker().catch(console.warn), REGISTRATION_DELAY_MS);
}

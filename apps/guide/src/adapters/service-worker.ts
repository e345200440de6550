export function scheduleServiceWorkerRegistration(): void {
  // A phone build contains its own code, so it needs no service worker.
}

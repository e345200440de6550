import type { LocationPermission, LocationProvider } from '../../ports/location';

const POLL_INTERVAL_MS = 1600;
/** The timeout starts when the user answers the prompt, and its expiry means that permission was granted. */
const PERMISSION_REQUEST_OPTIONS = { maximumAge: Infinity, timeout: 500 };
const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  prompt: 'undetermined',
  granted: 'foreground',
  denied: 'blocked',
};

export function createWebLocation(): LocationProvider {
  /** The Permissions API still reports `prompt` after an answer that applies to this visit only. */
  let lastAnswer: PermissionState = 'prompt';

  const isDenial = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

  return {
    background: null,
    openSettings: null,

    async readAccess() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return {
        permission: PERMISSIONS[state === 'prompt' ? lastAnswer : state],
        isPrecise: true,
        areServicesEnabled: true,
      };
    },

    async requestPermission() {
      lastAnswer = await new Promise<PermissionState>((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(isDenial(error) ? 'denied' : 'granted'),
          PERMISSION_REQUEST_OPTIONS,
        ),
      );
    },

    watchPosition(onFix, onError) {
      let watchId: number;
      let pollTimer: ReturnType<typeof setTimeout> | undefined;

      function stopWatch(): void {
        clearTimeout(pollTimer);
        navigator.geolocation.clearWatch(watchId);
      }

      /** A watch is silent while the position is unchanged, but a new watch always reports it. */
      function pollPosition(): void {
        stopWatch();
        startWatch();
      }

      function handlePosition({ coords }: GeolocationPosition): void {
        clearTimeout(pollTimer);
        pollTimer = setTimeout(pollPosition, POLL_INTERVAL_MS);
        // With `maximumAge: 0` the position is current, although an unchanged one repeats its old timestamp.
        onFix({ lat: coords.latitude, lng: coords.longitude, t: Date.now(), acc: coords.accuracy });
      }

      /** A watch survives every error except a denial. */
      function handleError(error: GeolocationPositionError): void {
        if (!isDenial(error)) return;
        lastAnswer = 'denied';
        onError();
      }

      function startWatch(): void {
        watchId = navigator.geolocation.watchPosition(handlePosition, handleError, {
          enableHighAccuracy: true,
          maximumAge: 0,
        });
      }

      startWatch();
      return stopWatch;
    },
  };
}

import type { Fix } from '@trails/walk';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type {
  BackgroundLocation,
  LocationAccess,
  LocationPermission,
  LocationProvider,
} from '../../ports/location';

const TASK_NAME = 'walk-location';

/** With any minimum distance, a walker who stops at a point would get no second fix. */
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: 1000 };

function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, t: timestamp, acc: coords.accuracy ?? NaN };
}

async function readPermission(foreground: Location.LocationPermissionResponse): Promise<LocationPermission> {
  if (foreground.granted)
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return foreground.canAskAgain ? 'denied' : 'blocked';
}

async function readAccess(): Promise<LocationAccess> {
  const foreground = await Location.getForegroundPermissionsAsync();
  return {
    permission: await readPermission(foreground),
    isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

const background: BackgroundLocation = {
  defineTask(handleFixes) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
      handleFixes(error ? [] : data.locations.map(convertToFix)),
    );
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};

export function createNativeLocation(): LocationProvider {
  return {
    background,
    readAccess,

    async requestPermission(scope) {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted && scope === 'background') await Location.requestBackgroundPermissionsAsync();
    },

    openSettings: (target) =>
      target === 'services' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    watchPosition(onFix, onError) {
      let isStopped = false;
      const handleError = () => {
        if (!isStopped) onError();
      };
      const handleLocation = (location: Location.LocationObject) => {
        if (!isStopped) onFix(convertToFix(location));
      };
      const options = { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false };
      const subscription = Location.watchPositionAsync(options, handleLocation, handleError).catch(
        handleError,
      );
      return () => {
        isStopped = true;
        void subscription.then((started) => started?.remove());
      };
    },
  };
}

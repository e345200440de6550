/**
 * expo-location with its traps: a distance filter applies unless it is set to 0, a watch is silent in the
 * background and forwards only the last of a batch, an error ends an iOS watch, and the task also delivers
 * in the foreground.
 */
import { Platform } from 'react-native';
import { nativeTasks } from './expo-task-manager';

export const Accuracy = { Highest: 5 };
export const ActivityType = { Fitness: 3 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };

function createInitialState() {
  return {
    foregroundStatus: 'granted',
    canAskAgain: true,
    hasBackgroundPermission: true,
    /** What the user grants when asked: `none`, `foreground` or `background`. */
    userAnswer: 'background',
    prompts: [],
    isPrecise: true,
    areServicesEnabled: true,
    isAppVisible: true,
    isTaskReceivingUpdates: false,
    watches: new Set(),
  };
}

export const nativeLocation = {
  ...createInitialState(),

  reset() {
    Object.assign(nativeLocation, createInitialState());
    nativeTasks.registrations.clear();
  },

  /** Delivers locations of a stationary user, which any distance filter suppresses. */
  async emitLocations(locations) {
    for (const { options, onLocation } of nativeLocation.isAppVisible ? nativeLocation.watches : []) {
      if (options.distanceInterval === 0) onLocation(locations.at(-1));
    }
    const [taskOptions] = nativeTasks.registrations.values();
    if (nativeLocation.isTaskReceivingUpdates && taskOptions?.distanceInterval === 0)
      await nativeTasks.emitEvent({ locations });
  },

  failWatches() {
    const watches = [...nativeLocation.watches];
    nativeLocation.watches.clear();
    for (const { onError } of watches) onError?.('kCLErrorDomain error 1');
  },
};

export const hasServicesEnabledAsync = async () => nativeLocation.areServicesEnabled;
export const getBackgroundPermissionsAsync = async () => ({
  granted: nativeLocation.hasBackgroundPermission,
});
export const hasStartedLocationUpdatesAsync = async (name) => nativeTasks.registrations.has(name);

export async function getForegroundPermissionsAsync() {
  const { foregroundStatus: status, canAskAgain, isPrecise } = nativeLocation;
  const details = Platform.select({
    ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
    android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
  });
  return { status, granted: status === 'granted', canAskAgain, ...details };
}

export async function requestForegroundPermissionsAsync() {
  nativeLocation.prompts.push('foreground');
  nativeLocation.foregroundStatus = nativeLocation.userAnswer === 'none' ? 'denied' : 'granted';
  return getForegroundPermissionsAsync();
}

export async function requestBackgroundPermissionsAsync() {
  nativeLocation.prompts.push('background');
  nativeLocation.hasBackgroundPermission = nativeLocation.userAnswer === 'background';
  return getBackgroundPermissionsAsync();
}

export async function watchPositionAsync(options, onLocation, onError) {
  if (nativeLocation.foregroundStatus !== 'granted') throw new Error('Location permission is missing');
  if (Platform.OS === 'android' && options.mayShowUserSettingsDialog !== false)
    throw new Error('The user refused the settings dialog');
  const watch = { options, onLocation, onError };
  nativeLocation.watches.add(watch);
  return { remove: () => nativeLocation.watches.delete(watch) };
}

export async function startLocationUpdatesAsync(name, options) {
  const { areServicesEnabled, isAppVisible } = nativeLocation;
  if (Platform.OS === 'ios' && !areServicesEnabled) throw new Error('Location services are disabled');
  if (Platform.OS === 'android' && options.foregroundService && !isAppVisible)
    throw new Error('A foreground service cannot start in the background');
  nativeTasks.registrations.set(name, options);
  nativeLocation.isTaskReceivingUpdates = areServicesEnabled;
}

export async function stopLocationUpdatesAsync(name) {
  if (!nativeTasks.registrations.delete(name)) throw new Error(`Task "${name}" is not registered`);
}

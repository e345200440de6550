import type { LocationAccess, LocationScope } from '../../ports/location';

export type LocationProblem = 'servicesOff' | 'notGranted' | 'blocked' | 'approximate';

export function hasPermission({ permission }: LocationAccess, scope: LocationScope): boolean {
  return permission === scope || permission === 'background';
}

export function canWatchPosition(access: LocationAccess): boolean {
  return access.areServicesEnabled && hasPermission(access, 'foreground');
}

/** Returns the first thing that the user must change before points can trigger. */
export function findLocationProblem(access: LocationAccess): LocationProblem | null {
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.permission === 'blocked') return 'blocked';
  if (!hasPermission(access, 'foreground')) return 'notGranted';
  return access.isPrecise ? null : 'approximate';
}

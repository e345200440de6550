import { hasPosition, type Position, type Waypoint } from '@trails/content';
import {
  calculatePathLengthM,
  getPositionAlongRoute,
  getRoutePositions,
  projectOntoRoute,
  WALKING_SPEED_KMH,
} from '@trails/walk';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../apps/guide/src/features/services';
import type { SimulatedLocation } from '../stand-ins/location';
import type { SimulatedNetwork } from '../stand-ins/network';

const FIX_INTERVAL_MS = 1000;
/** Long enough for the trigger rule, which needs 3 s inside a radius. */
const FIXES_PER_STOP = 5;

export interface SimulatorState {
  isMoving: boolean;
  /** A multiple of walking speed. */
  speedFactor: number;
  accuracyM: number;
  waitsForNarration: boolean;
  isLocationRefused: boolean;
  areServicesOff: boolean;
  isOffline: boolean;
  /** Null until a walk starts or a point is chosen. */
  position: Position | null;
  alongM: number;
}

/** Moves a simulated walker along the current walk's route, and sends one fix a second. */
export function createSimulator(services: Services, location: SimulatedLocation, network: SimulatedNetwork) {
  const state = createStore<SimulatorState>(() => ({
    isMoving: true,
    speedFactor: 5,
    accuracyM: 10,
    waitsForNarration: true,
    isLocationRefused: false,
    areServicesOff: false,
    isOffline: false,
    position: null,
    alongM: 0,
  }));
  let remainingStopFixes = 0;

  function getTrail() {
    return (
      services.walk.state.getState().trail ??
      services.downloads.getTrails().find(({ kind }) => kind === 'walk')
    );
  }

  function getRoute(): Position[] {
    const trail = getTrail();
    if (!trail) return [];
    return trail.route.length > 0 ? getRoutePositions(trail) : trail.points.filter(hasPosition);
  }

  function jumpToPoint(point: Waypoint): void {
    if (!hasPosition(point)) return;
    const alongM = point.id === getTrail()?.points[0]?.id ? 0 : projectOntoRoute(point, getRoute()).alongM;
    remainingStopFixes = FIXES_PER_STOP;
    state.setState({ position: { lat: point.lat, lng: point.lng }, alongM });
  }

  /** Takes one stride, and stops briefly beside each point so that a high speed cannot jump over it. */
  function advanceWalker(): void {
    const { alongM, speedFactor } = state.getState();
    const route = getRoute();
    const strideEndM = Math.min(
      alongM + (WALKING_SPEED_KMH / 3.6) * speedFactor,
      calculatePathLengthM(route),
    );
    const stopsM = (getTrail()?.points ?? [])
      .filter(hasPosition)
      .map((point) => projectOntoRoute(point, route).alongM)
      .filter((stopM) => stopM > alongM && stopM <= strideEndM);
    if (stopsM.length > 0) remainingStopFixes = FIXES_PER_STOP;
    const nextAlongM = Math.min(strideEndM, ...stopsM);
    state.setState({ alongM: nextAlongM, position: getPositionAlongRoute(route, nextAlongM) });
  }

  function sendNextFix(): void {
    const [routeStart] = getRoute();
    if (!routeStart) return;
    const { isMoving, waitsForNarration, accuracyM } = state.getState();
    const isWaiting = waitsForNarration && services.narration.playback.getState().status === 'playing';
    if (remainingStopFixes > 0) remainingStopFixes -= 1;
    else if (isMoving && !isWaiting && services.walk.state.getState().isTracking) advanceWalker();
    const { lat, lng } = state.getState().position ?? routeStart;
    void location.emitFix({ lat, lng, acc: accuracyM, t: Date.now() });
  }

  /** Puts the walker at the journey's latest visited point, or at its first point. */
  function moveToJourney(): void {
    const { journey, trail } = services.walk.state.getState();
    const point = trail?.points.find(({ id }) => id === journey?.visitedPointIds.at(-1)) ?? trail?.points[0];
    if (journey && point) jumpToPoint(point);
  }

  state.subscribe((current, previous) => {
    if (current.isOffline !== previous.isOffline) network.setOnline(!current.isOffline);
    if (current.areServicesOff !== previous.areServicesOff)
      location.setServicesEnabled(!current.areServicesOff);
    if (current.isLocationRefused !== previous.isLocationRefused) {
      location.setPermission(current.isLocationRefused ? 'blocked' : 'foreground');
    }
    // On a phone these settings change while the app is hidden, and it reads them again on its return.
    if (current.position === previous.position) void services.location.refreshAccess();
  });

  return {
    state,
    services,
    location,
    getTrail,
    jumpToPoint,
    startWalker(): void {
      services.walk.state.subscribe(({ journey }, previous) => {
        if (journey?.id !== previous.journey?.id) moveToJourney();
      });
      setInterval(sendNextFix, FIX_INTERVAL_MS);
    },
  };
}

export type Simulator = ReturnType<typeof createSimulator>;

import type { LocatedWaypoint, Trail } from '@trails/content';
import { findNextPoint } from '@trails/walk';
import { useStore } from 'zustand';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';
import { getWalkRules } from './walk-rules';

export function useNextPoint(trail: Trail, visitedPointIds: string[]): LocatedWaypoint | undefined {
  const rules = getWalkRules(trail, useSetting('sensitivity'));
  return useStore(useServices().location.state, ({ fix }) => findNextPoint(rules, visitedPointIds, fix));
}

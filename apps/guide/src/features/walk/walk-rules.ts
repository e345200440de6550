import type { Trail } from '@trails/content';
import { createWalkRules, type Sensitivity, type WalkRules } from '@trails/walk';

const rulesByTrail = new WeakMap<Trail, Partial<Record<Sensitivity, WalkRules>>>();

/** A memoized `createWalkRules`. */
export function getWalkRules(trail: Trail, sensitivity: Sensitivity): WalkRules {
  const cachedRules = rulesByTrail.get(trail) ?? {};
  rulesByTrail.set(trail, cachedRules);
  cachedRules[sensitivity] ??= createWalkRules(trail, sensitivity);
  return cachedRules[sensitivity];
}

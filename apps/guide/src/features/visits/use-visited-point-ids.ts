import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services';

export function useVisitedPointIds(): ReadonlySet<string> {
  const visits = useStore(useServices().visits.state, (state) => state.visits);
  return useMemo(() => new Set(visits.map((visit) => visit.pointId)), [visits]);
}

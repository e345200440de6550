import { useEffect, useState } from 'react';
import type { Place } from './places';
import { indexPlace, type IndexedPlace } from './search';

const PLACES_PER_TASK = 25;

/** Indexes `places` in short tasks that do not block input. Returns null until the first index is complete. */
export function useSearchIndex(places: Place[]): IndexedPlace[] | null {
  const [index, setIndex] = useState<IndexedPlace[] | null>(null);

  useEffect(() => {
    const entries: IndexedPlace[] = [];
    let timeoutId = setTimeout(indexNextBatch);

    function indexNextBatch(): void {
      entries.push(...places.slice(entries.length, entries.length + PLACES_PER_TASK).map(indexPlace));
      if (entries.length < places.length) timeoutId = setTimeout(indexNextBatch);
      else setIndex(entries);
    }
    return () => clearTimeout(timeoutId);
  }, [places]);

  return index;
}

import type { SourceGuide } from '../source/model';
import type { SourceLocation } from '../source/source-location';

/** Ids become file names, so two that differ only in case collide on macOS and Windows. */
export function checkUniqueIds(items: { id: string; location: SourceLocation }[], fix: string): void {
  const locationsById = new Map<string, SourceLocation>();
  for (const { id, location } of items) {
    const firstLocation = locationsById.get(id.toLowerCase());
    if (firstLocation === undefined) {
      locationsById.set(id.toLowerCase(), location);
      continue;
    }
    const { file, line } = firstLocation;
    const message = `The id "${id}" is repeated: it is already used in ${line === null ? file : `${file}:${line}`}.`;
    location.getChild('id').reportError({ code: 'duplicate-id', message, fix });
  }
}

export function checkSameAsReferences({ trails }: SourceGuide): void {
  const walkPoints = trails.filter((trail) => trail.kind === 'walk').flatMap((trail) => trail.points);
  const walkPointIds = new Set(walkPoints.map((point) => point.id));
  for (const trail of trails) {
    for (const { sameAs, location } of trail.points) {
      if (sameAs === null) continue;
      if (trail.kind === 'walk') {
        location.getChild('sameAs').reportError({
          code: 'invalid-same-as',
          message: 'Only a point of an at-home trail can retell another point.',
          fix: 'Set "kind: audioOnly" for this trail, or remove "sameAs".',
        });
      } else if (!walkPointIds.has(sameAs)) {
        location.getChild('sameAs').reportError({
          code: 'invalid-same-as',
          message: `No walk has a point with the id "${sameAs}".`,
          fix: 'Correct the id, or remove this point.',
        });
      }
    }
  }
}

export function checkIds(guide: SourceGuide): void {
  const trailIds = guide.trails.map(({ slug, location }) => ({ id: slug, location }));
  checkUniqueIds(trailIds, "Rename this trail's folder.");
  checkUniqueIds(guide.frames, 'Give this frame another id.');
  checkUniqueIds(
    guide.trails.flatMap((trail) => trail.points),
    'Give the newer point another id. Printed signs depend on the older one.',
  );
}

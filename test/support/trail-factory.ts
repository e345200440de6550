import { trailSchema } from '@trails/content';
import { applyOffset } from '@trails/walk';

/** Returns the position `eastM` and `northM` from the first point of the first generated walk. */
export function getTestPosition(eastM: number, northM = 0) {
  return applyOffset({ lat: 51.63, lng: -3.93 }, { eastM, northM });
}

/** Builds a parsed trail whose points `{id}-1`, `{id}-2`… lie `spacingM` apart on a line running east. */
export function buildTrail({
  id = 'riverside',
  kind = 'walk',
  pointCount = 3,
  spacingM = 200,
  ...overrides
} = {}) {
  const positions = Array.from({ length: pointCount }, (_value, index) => getTestPosition(index * spacingM));
  const points = positions.map((position, index) => {
    const order = index + 1;
    return {
      ...(kind === 'walk' && position),
      id: `${id}-${order}`,
      order,
      title: { cy: `Pont ${order}`, en: `Bridge ${order}` },
      images: [`${order}.jpg`],
      audio: { cy: `${order}.cy.mp3`, en: `${order}.en.mp3` },
      transcript: { cy: `Hanes pont ${order}.`, en: `The story of bridge ${order}.` },
      durationSec: { cy: 45, en: 40 },
    };
  });
  return trailSchema.parse({
    id,
    slug: id,
    kind,
    contentVersion: 1,
    title: kind === 'walk' ? { cy: 'Glan yr Afon', en: 'Riverside' } : { cy: 'Gartref', en: 'At home' },
    lengthKm: kind === 'walk' ? ((pointCount - 1) * spacingM) / 1000 : 0,
    route: kind === 'walk' ? positions.map(({ lat, lng }) => [lat, lng]) : [],
    points,
    ...overrides,
  });
}

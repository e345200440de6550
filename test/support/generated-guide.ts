import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeMp3 } from '@trails/publisher';
import { stringify } from 'yaml';
import { getTestPosition } from './trail-factory';

export const POINT_SPACING_M = 200;
const WALK_SPACING_M = 400;
const SAMPLE_RATE = 22_050;

const NAMED_WALKS = [
  { slug: 'riverside', title: { cy: 'Glan yr Afon', en: 'Riverside' }, noun: { cy: 'Pont', en: 'Bridge' } },
  { slug: 'canal', title: { cy: 'Y Gamlas', en: 'Canal' }, noun: { cy: 'Loc', en: 'Lock' } },
];

/** Returns the position of point `order` (from 1) of the walk at `walkIndex`. */
export function getPointPosition(order: number, walkIndex = 0) {
  return getTestPosition((order - 1) * POINT_SPACING_M, walkIndex * WALK_SPACING_M);
}

export function encodeTone(durationSec: number) {
  const samples = Float32Array.from(
    { length: durationSec * SAMPLE_RATE },
    (_value, index) => Math.sin(index / 8) / 4,
  );
  return encodeMp3(samples, SAMPLE_RATE);
}

async function writeContentFile(filePath: string, data: string | Buffer) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

async function writePicture(directory: string, name: string, seed: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 800">
    <rect width="1200" height="800" fill="hsl(${(seed * 47) % 360}, 40%, 60%)"/>
    <circle cx="${200 + (seed % 800)}" cy="${200 + (seed % 397)}" r="160" fill="#fcf0d2"/></svg>`;
  await writeContentFile(path.join(directory, `images/${name}.svg`), svg);
  return { file: `images/${name}.svg`, alt: { cy: 'Haul isel', en: 'A low sun' } };
}

/** Writes a point's files. An ID3v1 tag makes each clip's bytes unique. */
async function writePoint(directory: string, { id, title, seed, tone }) {
  const transcripts = { cy: `Hanes ${title.cy}, ger y dŵr.`, en: `The story of ${title.en}, by the water.` };
  const audio = { cy: `audio/${id}.cy.mp3`, en: `audio/${id}.en.mp3` };
  for (const language of ['cy', 'en']) {
    const tag = Buffer.from(`TAG${id} ${language}`.padEnd(128, '\0'));
    await writeContentFile(path.join(directory, audio[language]), Buffer.concat([tone, tag]));
    await writeContentFile(path.join(directory, `text/${id}.${language}.md`), transcripts[language]);
  }
  return { id, title, audio, images: [await writePicture(directory, id, seed)] };
}

async function writeTrail(contentDirectory: string, { slug, title, noun, walkIndex, pointCount, tone }) {
  const directory = path.join(contentDirectory, 'trails', slug);
  const isWalk = walkIndex !== null;
  const firstSeed = isWalk ? (walkIndex + 1) * 101 : 0;
  const points = [];
  for (let order = 1; order <= pointCount; order += 1) {
    const pointTitle = { cy: `${noun.cy} ${order}`, en: `${noun.en} ${order}` };
    const point = await writePoint(directory, {
      id: `${slug}-${order}`,
      title: pointTitle,
      seed: firstSeed + order,
      tone,
    });
    const directions = { cy: 'Ewch tua’r dwyrain.', en: 'Keep going east.' };
    points.push(isWalk ? { ...point, ...getPointPosition(order, walkIndex), directions } : point);
  }
  if (isWalk) {
    const trackPoints = points.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('');
    await writeContentFile(
      path.join(directory, 'route.gpx'),
      `<gpx><trk><trkseg>${trackPoints}</trkseg></trk></gpx>`,
    );
  }
  const walkFields = {
    kind: 'walk',
    theme: 'industrial',
    route: 'route.gpx',
    accessNotes: { cy: 'Dim grisiau.', en: 'No steps.' },
  };
  const trail = {
    ...(isWalk ? walkFields : { kind: 'audioOnly' }),
    title,
    summary: { cy: 'Llwybr ar gyfer profion.', en: 'A trail for tests.' },
    cover: await writePicture(directory, 'cover', firstSeed),
    points,
  };
  await writeContentFile(
    path.join(directory, 'trail.yaml'),
    stringify(trail, { aliasDuplicateObjects: false }),
  );
}

/**
 * Writes a content directory: straight walks running east (`riverside` with "Bridge 1"…, `canal` with
 * "Lock 1"…, then `walk-3`…), and `at-home` with "Story 1"…. Point ids are `{slug}-{order}`.
 */
export async function generateGuide(
  contentDirectory: string,
  { walkCount = 2, pointsPerWalk = 5, clipSec = 30, homePointCount = 47, homeClipSec = 0.3 } = {},
) {
  const tone = await encodeTone(clipSec);
  const trails = Array.from({ length: walkCount }, (_value, walkIndex) => ({
    slug: `walk-${walkIndex + 1}`,
    title: { cy: `Taith ${walkIndex + 1}`, en: `Walk ${walkIndex + 1}` },
    noun: { cy: `Tŵr ${walkIndex + 1},`, en: `Tower ${walkIndex + 1},` },
    ...NAMED_WALKS[walkIndex],
    walkIndex,
    pointCount: pointsPerWalk,
    tone,
  }));
  if (homePointCount > 0) {
    const names = {
      slug: 'at-home',
      title: { cy: 'Gartref', en: 'At home' },
      noun: { cy: 'Stori', en: 'Story' },
    };
    trails.push({
      ...names,
      walkIndex: null,
      pointCount: homePointCount,
      tone: await encodeTone(homeClipSec),
    });
  }
  for (const trail of trails) await writeTrail(contentDirectory, trail);

  const guide = {
    name: { cy: 'Canllaw Prawf', en: 'Test Guide' },
    about: { cy: 'Canllaw ar gyfer profion.', en: 'A guide for tests.' },
    accessibilityStatement: { cy: 'Mae trawsgrifiad i bob clip.', en: 'Every clip has a transcript.' },
    cover: await writePicture(contentDirectory, 'cover', 99),
    trails: trails.map(({ slug }) => slug),
    imageCredit: 'Generated',
  };
  await writeContentFile(path.join(contentDirectory, 'guide.yaml'), stringify(guide));
}

import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeMp3 } from '@trails/publisher';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { parse, stringify } from 'yaml';

const SAMPLE_RATE = 8000;

export const TRAIL_FILE = 'trails/river/trail.yaml';

export function readMediaFixture(name) {
  return readFileSync(new URL(`media/${name}`, import.meta.url));
}

function createTone(durationSec) {
  return Float32Array.from({ length: durationSec * SAMPLE_RATE }, (_value, index) => Math.sin(index / 3) / 2);
}

export function createMp3(durationSec) {
  return encodeMp3(createTone(durationSec), SAMPLE_RATE, 8);
}

/** Returns a 16-bit mono WAV file. */
export function createWav(durationSec) {
  const data = Buffer.from(Int16Array.from(createTone(durationSec), (sample) => sample * 32767).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32); // bytes per frame
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

export function createImage(background, width = 90, height = 60) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createGpx(positions) {
  const points = positions.map(([lat, lng]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('');
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${points}</trkseg></trk></gpx>`;
}

/** Creates a directory that is removed when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'trails-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Writes a content directory that has no problems: the walk "river", 1 km due north, with the points "bridge"
 * and "mill" at its ends. It supplies its own map images, because rendering a map is slow.
 */
export async function createContentFixture() {
  const rootDirectory = createTemporaryDirectory();
  const contentDirectory = path.join(rootDirectory, 'content');
  const getPath = (file) => path.join(contentDirectory, file);

  function writeFile(file, data) {
    mkdirSync(path.dirname(getPath(file)), { recursive: true });
    writeFileSync(getPath(file), data);
  }
  function writeYaml(file, data) {
    writeFile(file, stringify(data, { aliasDuplicateObjects: false }));
  }
  function editYaml(file, edit) {
    const data = parse(readFileSync(getPath(file), 'utf8'));
    edit(data);
    writeYaml(file, data);
  }

  const bounds = { n: 51.7, s: 51.6, e: -3.9, w: -4 };
  const picture = {
    file: 'images/bridge.jpg',
    alt: { cy: 'Pont garreg', en: 'A stone bridge' },
    credit: 'Archive',
  };
  const audio = { cy: 'audio/cy.mp3', en: 'audio/en.mp3' };
  writeYaml('guide.yaml', {
    name: { cy: 'Llwybrau', en: 'Trails' },
    overviewMap: { image: 'map.png', bounds },
  });
  writeYaml(TRAIL_FILE, {
    title: { cy: 'Yr afon', en: 'The river' },
    summary: { cy: 'Taith fer', en: 'A short walk' },
    route: 'route.gpx',
    map: { image: '../../map.png', bounds },
    points: [
      {
        id: 'bridge',
        title: { cy: 'Y bont', en: 'The bridge' },
        lat: 51.63,
        lng: -3.93,
        images: [picture],
        audio,
      },
      { id: 'mill', title: { cy: 'Y felin', en: 'The mill' }, lat: 51.639, lng: -3.93, audio },
    ],
  });
  writeFile('map.png', await createImage('beige').png().toBuffer());
  writeFile(
    'trails/river/route.gpx',
    createGpx([
      [51.63, -3.93],
      [51.639, -3.93],
    ]),
  );
  writeFile('trails/river/images/bridge.jpg', await createImage('teal').jpeg().toBuffer());
  writeFile('trails/river/audio/cy.mp3', await createMp3(2));
  writeFile('trails/river/audio/en.mp3', await createMp3(1));
  for (const pointId of ['bridge', 'mill']) {
    writeFile(`trails/river/text/${pointId}.cy.md`, 'Dŵr a thŷ.\n');
    writeFile(`trails/river/text/${pointId}.en.md`, `This is the ${pointId}.\n`);
  }

  return {
    rootDirectory,
    contentDirectory,
    siteDirectory: path.join(rootDirectory, 'site'),
    getPath,
    writeFile,
    writeYaml,
    readFile: (file) => readFileSync(getPath(file)),
    removeFile: (file) => rmSync(getPath(file), { recursive: true }),
    editGuide: (edit) => editYaml('guide.yaml', edit),
    editTrail: (edit) => editYaml(TRAIL_FILE, edit),
  };
}

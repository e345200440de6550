import { existsSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync, utimesSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createContentFixture,
  createImage,
  createWav,
  readMediaFixture,
} from '../../../../test/support/content-fixture';
import {
  expectCompleteSite,
  getAssetFilePath,
  readLiveManifest,
} from '../../../../test/support/published-site';
import { inspectAudio } from '../media/inspect-audio';
import { publishGuide } from './publish-guide';

async function publishFixture(fixture) {
  await publishGuide(fixture);
  return readLiveManifest(fixture.siteDirectory);
}

function setClock(timeMs) {
  vi.useFakeTimers({ toFake: ['Date'], now: timeMs });
  onTestFinished(() => void vi.useRealTimers());
}

describe('the manifest', () => {
  test('describes a walk', async () => {
    const { trails } = await publishFixture(await createContentFixture());
    expect(trails).toMatchObject([
      {
        id: 'river',
        lengthKm: 1.001,
        coverImage: 'images/bridge.jpg',
        offlineMapImage: 'map.png',
        offlineMapBounds: { n: 51.7, s: 51.6, e: -3.9, w: -4 },
        imageInfo: {
          'images/bridge.jpg': {
            thumbnail: 'thumbnails/bridge.jpg',
            credit: { cy: 'Archive', en: 'Archive' },
          },
        },
        points: [
          {
            id: 'bridge',
            order: 1,
            radiusM: 30,
            durationSec: { cy: 2, en: 1 },
            transcript: { cy: 'Dŵr a thŷ.' },
          },
          { id: 'mill', order: 2, audio: { cy: 'audio/mill.cy.mp3', en: 'audio/mill.en.mp3' } },
        ],
      },
    ]);
  });

  test('lists the size and hash of every file', async () => {
    const fixture = await createContentFixture();
    await publishGuide(fixture);
    expectCompleteSite(fixture.siteDirectory);
  });

  test('expands a sameAs point, with identical files under its own slug', async () => {
    const fixture = await createContentFixture();
    fixture.writeYaml('trails/home/trail.yaml', {
      kind: 'audioOnly',
      title: { cy: 'Gartref', en: 'At home' },
      points: [{ sameAs: 'bridge' }],
    });
    const [home, river] = (await publishFixture(fixture)).trails;
    const [{ title, transcript, images, audio }] = river.points;
    expect(home.points).toMatchObject([
      { id: 'home-bridge', sameAs: 'bridge', lat: null, title, transcript, images },
    ]);
    expect(home.assets[home.points[0].audio.cy]).toEqual(river.assets[audio.cy]);
  });

  test('keeps apart two pictures whose names differ only in accents', async () => {
    const fixture = await createContentFixture();
    fixture.writeFile('trails/river/Tŷ #1.png', await createImage('red').png().toBuffer());
    fixture.writeFile('trails/river/ty 1.png', await createImage('blue').png().toBuffer());
    fixture.editTrail((trail) => (trail.gallery = [{ file: 'Tŷ #1.png' }, { file: 'ty 1.png' }]));
    expect((await publishFixture(fixture)).trails[0].gallery).toEqual([
      'images/ty-1.jpg',
      'images/ty-1-2.jpg',
    ]);
  });
});

describe('assets', () => {
  async function publishWelshRecording(bytes) {
    const fixture = await createContentFixture();
    fixture.writeFile('trails/river/audio/cy.mp3', bytes);
    const [trail] = (await publishFixture(fixture)).trails;
    return getAssetFilePath(fixture.siteDirectory, trail, trail.points[0].audio.cy);
  }

  test('AAC passes through, with the extension of its real format', async () => {
    const filePath = await publishWelshRecording(readMediaFixture('aac.m4a'));
    expect(path.extname(filePath)).toBe('.m4a');
    expect(readFileSync(filePath)).toEqual(readMediaFixture('aac.m4a'));
  });

  test.each(['location.m4a', 'location.mp3'])('%s loses its location', async (name) => {
    const recording = readMediaFixture(name);
    expect(recording.includes('+51.6789')).toBe(true);
    expect(readFileSync(await publishWelshRecording(recording)).includes('+51.6789')).toBe(false);
  });

  test('WAV becomes MP3', async () => {
    expect(await inspectAudio(await publishWelshRecording(createWav(3)))).toEqual({
      format: 'mp3',
      durationSec: expect.closeTo(3, 0),
    });
  });

  test('a frame becomes a transparent PNG of postcard size', async () => {
    const fixture = await createContentFixture();
    fixture.writeFile('frame.png', await createImage('#0000', 80, 100).png().toBuffer());
    fixture.editGuide(
      (guide) => (guide.frames = [{ id: 'clear', name: { cy: 'Clir', en: 'Clear' }, file: 'frame.png' }]),
    );
    const { guide } = await publishFixture(fixture);
    const frame = sharp(getAssetFilePath(fixture.siteDirectory, guide, guide.frames[0].overlayImage));
    expect(await frame.metadata()).toMatchObject({
      format: 'png',
      width: 1080,
      height: 1350,
      hasAlpha: true,
    });
  });

  test('a map drawn from an .osm mapFile credits OpenStreetMap', async () => {
    const fixture = await createContentFixture();
    fixture.editTrail((trail) => delete trail.map);
    fixture.writeFile(
      '../town.osm',
      `<osm version="0.6"><node id="1" lat="51.62" lon="-3.94"/><node id="2" lat="51.65" lon="-3.92"/>
        <way id="3"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/></way></osm>`,
    );
    const { trails } = await publishFixture({ ...fixture, mapFile: fixture.getPath('../town.osm') });
    expect(trails[0].offlineMapCredit.en).toContain('OpenStreetMap');
  });
});

describe('publishing again', () => {
  test('with no change keeps the version and encodes nothing', async () => {
    const fixture = await createContentFixture();
    const { version } = await publishGuide(fixture);
    const stages = new Set();
    const result = await publishGuide({ ...fixture, onProgress: ({ stage }) => stages.add(stage) });
    expect(result).toMatchObject({ version, isChanged: false });
    expect([...stages]).toEqual(['Checking files']);
  });

  test('without the cache produces identical files', async () => {
    const fixture = await createContentFixture();
    await publishGuide(fixture);
    rmSync(path.join(fixture.siteDirectory, '.publisher'), { recursive: true });
    expect((await publishGuide(fixture)).isChanged).toBe(false);
  });

  test('after one edit shares every other file with the previous version', async () => {
    const fixture = await createContentFixture();
    const [before] = (await publishFixture(fixture)).trails;
    fixture.writeFile('trails/river/images/bridge.jpg', await createImage('red').jpeg().toBuffer());
    const [after] = (await publishFixture(fixture)).trails;
    const getInode = (trail, assetPath) =>
      statSync(getAssetFilePath(fixture.siteDirectory, trail, assetPath)).ino;
    const newFiles = Object.keys(after.assets).filter(
      (assetPath) => getInode(before, assetPath) !== getInode(after, assetPath),
    );
    expect(newFiles).toEqual(['images/bridge.jpg', 'thumbnails/bridge.jpg']);
  });

  test('detects an edit that keeps the size and modification time', async () => {
    const fixture = await createContentFixture();
    const routeFile = 'trails/river/route.gpx';
    utimesSync(fixture.getPath(routeFile), 0, 0);
    // Hashes of recently changed files are never cached.
    setClock(Date.now() + 600_000);
    await publishGuide(fixture);
    fixture.writeFile(routeFile, fixture.readFile(routeFile).toString().replace('51.639', '51.648'));
    utimesSync(fixture.getPath(routeFile), 0, 0);
    expect((await publishFixture(fixture)).trails[0].lengthKm).toBeCloseTo(2, 1);
  });

  test('repairs a live version that has lost a file', async () => {
    const fixture = await createContentFixture();
    const [trail] = (await publishFixture(fixture)).trails;
    rmSync(getAssetFilePath(fixture.siteDirectory, trail, 'map.png'));
    await publishGuide(fixture);
    expectCompleteSite(fixture.siteDirectory);
  });

  test('to a site that was lost gives a higher version', async () => {
    const fixture = await createContentFixture();
    const { version } = await publishGuide(fixture);
    rmSync(fixture.siteDirectory, { recursive: true });
    expect((await publishGuide(fixture)).version).toBeGreaterThan(version);
  });

  test('with the clock set back gives a higher version', async () => {
    const fixture = await createContentFixture();
    const { version } = await publishGuide(fixture);
    fixture.editTrail((trail) => (trail.title.en = 'Edited'));
    setClock(version - 3_600_000);
    expect((await publishGuide(fixture)).version).toBe(version + 1);
  });
});

describe('the site directory', () => {
  test('is not created for content with errors', async () => {
    const fixture = await createContentFixture();
    fixture.removeFile('trails/river/route.gpx');
    await expect(publishGuide(fixture)).rejects.toThrow('trails/river/route.gpx is missing');
    expect(existsSync(fixture.siteDirectory)).toBe(false);
  });

  test('is unaffected when a source file is overwritten', async () => {
    const fixture = await createContentFixture();
    await publishGuide(fixture);
    fixture.writeFile('trails/river/audio/cy.mp3', 'overwritten');
    expectCompleteSite(fixture.siteDirectory);
  });

  test.each(['notes.txt', 'manifest.json', 'v1/report.txt'])(
    "is refused if it holds someone's %s",
    async (file) => {
      const fixture = await createContentFixture();
      fixture.writeFile(`../site/${file}`, '{}');
      await expect(publishGuide(fixture)).rejects.toThrow('holds other files');
      expect(readdirSync(fixture.siteDirectory)).toHaveLength(1);
    },
  );

  test.each(['.', '..', 'trails/site', '../link/site'])(
    'is refused at %s relative to the content',
    async (relativePath) => {
      const fixture = await createContentFixture();
      symlinkSync(fixture.getPath('trails'), fixture.getPath('../link'));
      await expect(
        publishGuide({ ...fixture, siteDirectory: fixture.getPath(relativePath) }),
      ).rejects.toThrow('would mix');
    },
  );
});

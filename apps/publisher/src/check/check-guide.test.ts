import { utimesSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  createContentFixture,
  createGpx,
  createImage,
  createMp3,
  TRAIL_FILE,
} from '../../../../test/support/content-fixture';
import { checkGuide } from './check-guide';

async function listProblemCodes(options) {
  return (await checkGuide(options)).problems.map(({ severity, code }) => `${severity} ${code}`);
}

test('valid content has no problems', async () => {
  expect(await listProblemCodes(await createContentFixture())).toEqual([]);
});

test.each([
  ['a missing picture', (point) => (point.images[0].file = 'images/gone.jpg'), 'error missing-file'],
  ['a null byte in a file name', (point) => (point.images[0].file = 'a\0.jpg'), 'error missing-file'],
  ['a missing recording', (point) => (point.audio.cy = 'audio/gone.mp3'), 'error missing-file'],
  [
    'swapped coordinates',
    (point) => Object.assign(point, { lat: -3.93, lng: 51.63 }),
    'error swapped-coordinates',
  ],
  ['a position 35 m from the route', (point) => (point.lng = -3.9305), 'error unreachable-point'],
  ['no position', (point) => delete point.lat, 'error missing-position'],
  ['no id', (point) => delete point.id, 'error missing-id'],
  ['no Welsh title', (point) => delete point.title.cy, 'error missing-translation'],
  ['a blank English title', (point) => (point.title.en = ' '), 'error missing-translation'],
  ['audio in one language', (point) => delete point.audio.cy, 'error missing-translation'],
  ['sameAs in a walk', (point) => (point.sameAs = 'mill'), 'error invalid-same-as'],
  ['no audio', (point) => delete point.audio, 'warning missing-audio'],
  ['no alt text', (point) => delete point.images[0].alt, 'warning missing-alt-text'],
  ['no credit', (point) => delete point.images[0].credit, 'warning missing-credit'],
  ['a neighbour 45 m away', (point) => (point.lat = 51.6386), 'warning overlapping-radii'],
])('a point with %s gives one problem', async (_description, editPoint, expected) => {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => editPoint(trail.points[0]));
  expect(await listProblemCodes(fixture)).toEqual([expected]);
});

test('an invalid value does not hide the problems after it', async () => {
  const fixture = await createContentFixture();
  fixture.editTrail(({ points: [bridge, mill] }) => {
    bridge.lat = 'north';
    bridge.images[0].file = 'images/gone.jpg';
    delete mill.title.en;
  });
  expect(await listProblemCodes(fixture)).toEqual([
    'error invalid-value',
    'error missing-file',
    'error missing-translation',
  ]);
});

test('a problem names its file, line, point and fix', async () => {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => Object.assign(trail.points[1], { lat: -3.93, lng: 51.639 }));
  const lines = fixture.readFile(TRAIL_FILE).toString().split('\n');
  expect((await checkGuide(fixture)).problems[0]).toMatchObject({
    file: TRAIL_FILE,
    line: lines.indexOf('    lat: -3.93') + 1,
    field: 'points[1].lat',
    pointId: 'mill',
    fix: 'Write "lat: 51.639" and "lng: -3.93".',
  });
});

test('a repeated id is an error', async () => {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => (trail.points[1].id = 'bridge'));
  expect(await listProblemCodes(fixture)).toEqual(['error duplicate-id']);
});

test('swapped coordinates are found outside Wales', async () => {
  const fixture = await createContentFixture();
  fixture.editGuide((guide) => delete guide.overviewMap);
  fixture.writeFile(
    'trails/river/route.gpx',
    createGpx([
      [60.17, 24.94],
      [60.18, 24.94],
    ]),
  );
  fixture.editTrail((trail) => {
    delete trail.map;
    Object.assign(trail.points[0], { lat: 60.17, lng: 24.94 });
    Object.assign(trail.points[1], { lat: 24.94, lng: 60.18 });
  });
  expect(await listProblemCodes(fixture)).toEqual(['error swapped-coordinates']);
});

test('narration longer than the walk to the next point is a warning', async () => {
  const fixture = await createContentFixture();
  fixture.writeFile('trails/river/audio/cy.mp3', await createMp3(25));
  fixture.editTrail(({ points: [bridge, mill] }) => {
    bridge.radiusM = 10;
    Object.assign(mill, { lat: 51.6302, radiusM: 10 });
  });
  expect((await checkGuide(fixture)).problems).toMatchObject([
    { severity: 'warning', message: 'The narration (25 s in Welsh) is longer than the 20 s walk to "mill".' },
  ]);
});

test("a walk that leaves the publisher's own map is an error", async () => {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => (trail.map.bounds.n = 51.635));
  expect(await listProblemCodes(fixture)).toEqual(['error outside-map']);
});

test('an opaque postcard frame is an error', async () => {
  const fixture = await createContentFixture();
  fixture.writeFile('frame.png', await createImage('red', 80, 100).png().toBuffer());
  fixture.editGuide(
    (guide) => (guide.frames = [{ id: 'red', name: { cy: 'Coch', en: 'Red' }, file: 'frame.png' }]),
  );
  expect(await listProblemCodes(fixture)).toEqual(['error invalid-frame']);
});

describe('with allowMissingTranslations', () => {
  async function createFixtureWithoutWelshText() {
    const fixture = await createContentFixture();
    fixture.editGuide((guide) => (guide.allowMissingTranslations = true));
    fixture.editTrail((trail) => delete trail.points[0].title.cy);
    fixture.removeFile('trails/river/text/bridge.cy.md');
    return fixture;
  }

  test('a point can have one language', async () => {
    const fixture = await createFixtureWithoutWelshText();
    fixture.editTrail((trail) => delete trail.points[0].audio.cy);
    expect(await listProblemCodes(fixture)).toEqual([]);
  });

  test('a recording still needs its transcript', async () => {
    expect(await listProblemCodes(await createFixtureWithoutWelshText())).toEqual([
      'error missing-transcript',
    ]);
  });
});

describe('a transcript of a checked recording', () => {
  const TRANSCRIPT_FILE = 'trails/river/text/bridge.en.md';

  async function editTranscriptAfterCheck(text) {
    const fixture = await createContentFixture();
    await checkGuide(fixture);
    fixture.writeFile(TRANSCRIPT_FILE, text);
    return fixture;
  }

  test('gives a warning when its words change, whatever its file time', async () => {
    const fixture = await editTranscriptAfterCheck('This was the bridge.');
    utimesSync(fixture.getPath(TRANSCRIPT_FILE), 0, 0);
    expect(await listProblemCodes(fixture)).toEqual(['warning changed-transcript']);
  });

  test('gives no warning when only its formatting changes', async () => {
    expect(await listProblemCodes(await editTranscriptAfterCheck('This is\r\nthe **bridge**.'))).toEqual([]);
  });

  test('stops warning when the recording is replaced', async () => {
    const fixture = await editTranscriptAfterCheck('This was the bridge.');
    fixture.writeFile('trails/river/audio/en.mp3', await createMp3(3));
    expect(await listProblemCodes(fixture)).toEqual([]);
  });

  test('stops warning once it is accepted', async () => {
    const fixture = await editTranscriptAfterCheck('This was the bridge.');
    await checkGuide({ ...fixture, acceptTranscripts: true });
    expect(await listProblemCodes(fixture)).toEqual([]);
  });
});

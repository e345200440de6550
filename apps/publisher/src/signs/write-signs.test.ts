import { readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { createImportFixture } from '../../../../test/support/import-files';
import { writeSigns } from './write-signs';

const WALK_YAML = `
title: { cy: Glan yr Afon, en: Riverside }
points:
  - { id: quay, title: { cy: Y Cei, en: The Quay } }
  - { id: mill, title: { cy: Y Felin, en: '<script>Mill & Co' } }`;

let fixture;
let options;
beforeEach(() => {
  fixture = createImportFixture();
  fixture.writeTrailFiles({
    'trail.yaml': WALK_YAML,
    '../at-home/trail.yaml': 'kind: audioOnly\npoints: [{ sameAs: quay }]',
  });
  options = {
    contentDirectory: fixture.contentDirectory,
    publicUrl: 'https://trails.example.org/',
    outputPath: path.join(fixture.inputDirectory, 'signs.html'),
    paperSize: 'A5',
  };
});

async function renderSignsHtml() {
  await writeSigns(options);
  return readFileSync(options.outputPath, 'utf8');
}

test('makes one sign for each place and none for a retelling', async () => {
  const signs = await writeSigns(options);
  expect(signs.map(({ url }) => url)).toEqual([
    'https://trails.example.org/p/quay',
    'https://trails.example.org/p/mill',
  ]);
});

test('makes the signs of one trail', async () => {
  fixture.writeTrailFiles({ '../docks/trail.yaml': 'points: [{ id: lock, title: { cy: Loc, en: Lock } }]' });
  expect(await writeSigns({ ...options, slug: 'docks' })).toMatchObject([
    { number: 1, title: { en: 'Lock' } },
  ]);
});

test('puts Welsh first', async () => {
  expect(await renderSignsHtml()).toContain('<span lang="cy">Y Cei</span><span lang="en">The Quay</span>');
});

test('keeps markup in a title as text', async () => {
  expect(await renderSignsHtml()).toContain('&lt;script&gt;Mill &amp; Co');
});

test.each([
  [{ publicUrl: 'trails.example.org' }, 'not a web address'],
  [{ publicUrl: 'ftp://trails.example.org' }, 'not a web address'],
  [{ publicUrl: 'https://trails.example.org/welcome' }, 'Write only https://trails.example.org.'],
  [{ outputPath: 'signs.pdf' }, 'must end in .html'],
  [{ slug: 'canal' }, 'There is no walk "canal", only river'],
])('refuses the option %j', async (overrides, expectedMessage) => {
  await expect(writeSigns({ ...options, ...overrides })).rejects.toThrow(expectedMessage);
});

test('refuses a title with no Welsh', async () => {
  fixture.writeTrailFiles({ 'trail.yaml': WALK_YAML.replace('cy: Y Cei,', '') });
  await expect(writeSigns(options)).rejects.toThrow('in Welsh and in English');
});

test('refuses a repeated id', async () => {
  fixture.writeTrailFiles({ 'trail.yaml': WALK_YAML.replace('id: mill', 'id: quay') });
  await expect(writeSigns(options)).rejects.toThrow('"quay" is repeated');
});

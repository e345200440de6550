import path from 'node:path';
import { expect, test } from 'vitest';
import { createContentFixture, createTemporaryDirectory } from '../../../../test/support/content-fixture';
import { publishGuide } from '../publish/publish-guide';
import { createGuide } from './create-guide';

test('a new guide publishes with no problems', async () => {
  const contentDirectory = path.join(createTemporaryDirectory(), 'guides/new');
  await createGuide(contentDirectory);
  const result = await publishGuide({ contentDirectory, siteDirectory: createTemporaryDirectory() });
  expect(result).toMatchObject({ isChanged: true, pointCount: 2, problems: [] });
});

test('a directory that holds files is refused', async () => {
  const { contentDirectory } = await createContentFixture();
  await expect(createGuide(contentDirectory)).rejects.toThrow('not an empty folder');
});

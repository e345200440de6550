import { expect, test, vi } from 'vitest';
import { createGroupCommit } from './group-commit';

const LIMITS = { maxGroupSize: 2, maxConcurrency: 1 };

test('items that arrive together share a commit, up to the group size', async () => {
  const commitGroup = vi.fn().mockResolvedValue();
  await Promise.all([1, 2, 3].map(createGroupCommit(commitGroup, LIMITS)));
  expect(commitGroup.mock.calls.flat()).toEqual([[1, 2], [3]]);
});

test('a failed commit also rejects the queued items', async () => {
  const commitGroup = vi.fn().mockRejectedValueOnce(new Error('Timeout'));
  const results = await Promise.allSettled([1, 2].map(createGroupCommit(commitGroup, LIMITS)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('commits again after a failure', async () => {
  const commitItem = createGroupCommit(vi.fn().mockRejectedValueOnce(new Error('Timeout')), LIMITS);
  await expect(commitItem(1)).rejects.toThrow('Timeout');
  await expect(commitItem(2)).resolves.toBeUndefined();
});

import { expect, jest, test } from '@jest/globals';
import { createNativeWakeLock } from './wake-lock';

/** Like Android, sets the window's flag for the first tag only. The tags outlive the activity. */
const mockWindow = { tags: new Set(), keepsScreenOn: false };
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockWindow.tags.size === 0) mockWindow.keepsScreenOn = true;
    mockWindow.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (mockWindow.tags.delete(tag) && mockWindow.tags.size === 0) mockWindow.keepsScreenOn = false;
  },
}));

test('acquire keeps the screen on after the activity is recreated', async () => {
  const wakeLock = createNativeWakeLock();
  await wakeLock.acquire();
  mockWindow.keepsScreenOn = false;
  await wakeLock.acquire();
  expect(mockWindow.keepsScreenOn).toBe(true);
});

test('one release undoes repeated calls to acquire', async () => {
  const wakeLock = createNativeWakeLock();
  await wakeLock.acquire();
  await wakeLock.acquire();
  await wakeLock.release();
  expect(mockWindow.keepsScreenOn).toBe(false);
});

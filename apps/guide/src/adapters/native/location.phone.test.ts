import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { nativeLocation } from '../../../../../test/support/doubles/expo-location';
import { nativeNotifications } from '../../../../../test/support/doubles/expo-notifications';
import { nativeTasks } from '../../../../../test/support/doubles/expo-task-manager';
import {
  createLocations,
  launchPhone,
  launchPhoneWalk,
} from '../../../../../test/support/phone-walk-harness';
import { createNativeLocation } from './location';

jest.mock('expo-location', () => jest.requireActual('../../../../../test/support/doubles/expo-location'));
jest.mock('expo-notifications', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-notifications'),
);
jest.mock('expo-task-manager', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-task-manager'),
);

beforeEach(() => {
  jest.useFakeTimers();
  nativeLocation.reset();
  nativeNotifications.reset();
});
afterEach(() => void jest.clearAllTimers());

describe('permissions', () => {
  test.each([
    [{ foregroundStatus: 'undetermined' }, { permission: 'undetermined' }],
    [{ foregroundStatus: 'denied' }, { permission: 'denied' }],
    [{ foregroundStatus: 'denied', canAskAgain: false }, { permission: 'blocked' }],
    [{ hasBackgroundPermission: false }, { permission: 'foreground', isPrecise: true }],
    [{ isPrecise: false }, { permission: 'background', isPrecise: false }],
  ])('%j is read as %j', async (nativeState, expected) => {
    Object.assign(nativeLocation, nativeState);
    expect(await createNativeLocation().readAccess()).toMatchObject(expected);
  });

  test.each([
    ['none', ['foreground']],
    ['foreground', ['foreground', 'background']],
  ])('a background request that is answered with %s shows the prompts %j', async (userAnswer, expected) => {
    nativeLocation.userAnswer = userAnswer;
    await createNativeLocation().requestPermission('background');
    expect(nativeLocation.prompts).toEqual(expected);
  });
});

describe('while visible', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchPhoneWalk();
  });

  test('the watch and the task together trigger a point once', async () => {
    await phone.standAt(0, 8);
    expect(phone.getJourneyPointIds()).toEqual(['riverside-1']);
  });

  test('a cached fix from before the walk does not count', async () => {
    await phone.walk.pauseWalk();
    await phone.walk.resumeWalk();
    await nativeLocation.emitLocations(createLocations(0, [10]));
    await phone.standAt(0, 1);
    expect(phone.getJourneyPointIds()).toEqual([]);
  });

  test('a watch that an error has ended is replaced', async () => {
    nativeLocation.failWatches();
    await jest.advanceTimersByTimeAsync(6000);
    expect(nativeLocation.watches.size).toBe(1);
  });

  test('a watch that is stopped while it starts does not leak', async () => {
    await phone.walk.pauseWalk();
    await Promise.all([phone.walk.resumeWalk(), phone.walk.endWalk(), jest.advanceTimersByTimeAsync(0)]);
    expect([nativeLocation.watches.size, nativeTasks.registrations.size]).toEqual([0, 0]);
  });

  test('a run continues when the screen locks', async () => {
    await phone.standAt(0, 2);
    await phone.setVisible(false);
    await phone.standAt(0, 2);
    expect(phone.getJourneyPointIds()).toEqual(['riverside-1']);
  });
});

test('background updates start when location services return', async () => {
  nativeLocation.areServicesEnabled = false;
  const phone = await launchPhoneWalk();
  nativeLocation.areServicesEnabled = true;
  await jest.advanceTimersByTimeAsync(6000);
  await phone.setVisible(false);
  await phone.standAt(0, 4);
  expect(phone.getJourneyPointIds()).toEqual(['riverside-1']);
});

describe('with the screen locked', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchPhoneWalk();
    await phone.setVisible(false);
    await jest.advanceTimersByTimeAsync(600_000);
  });

  test.each([
    ['a batch', [3, 2, 1, 0], 10, ['riverside-2']],
    ['an unordered batch', [0, 3, 1], 10, ['riverside-2']],
    ['a repeated fix', [3, 3, 3], 10, []],
    ['null accuracy', [3, 0], null, []],
    ['negative accuracy', [3, 0], -1, []],
  ])('%s (ages %j s, accuracy %s) triggers %j', async (_name, agesSec, accuracy, expected) => {
    await nativeLocation.emitLocations(createLocations(200, agesSec, accuracy));
    expect(phone.getJourneyPointIds()).toEqual(expected);
  });

  test('an arrival plays', async () => {
    await phone.standAt(200, 4);
    expect(phone.ports.audio.getPlayingUri()).toMatch(/2\.en\.mp3$/);
  });

  test('an arrival delivered over 60 s late is listed as not heard, and does not play', async () => {
    await nativeLocation.emitLocations(createLocations(200, [95, 90]));
    expect(phone.narration.history.state.getState().unheardPointIds).toEqual(['riverside-2']);
    expect(phone.narration.playback.getState().item).toBeNull();
  });

  test('a task error leaves the walk running', async () => {
    await nativeTasks.emitEvent(null, { code: 0, message: 'kCLErrorLocationUnknown' });
    await phone.standAt(200, 4);
    expect(phone.getJourneyPointIds()).toEqual(['riverside-2']);
  });

  test('a tap on the arrival notification opens the point', async () => {
    await phone.standAt(200, 4);
    phone.narration.closeSheet();
    nativeNotifications.tapLatest();
    expect(phone.narration.state.getState().sheetItem.point.title.en).toBe(
      nativeNotifications.shown[0].title,
    );
  });

  test('a tap that launches the app opens the point', async () => {
    await phone.standAt(200, 4);
    nativeNotifications.listener = null;
    nativeNotifications.tapLatest();
    const relaunched = phone.relaunch({ isVisible: true });
    await relaunched.ready;
    expect(relaunched.narration.state.getState().sheetItem.point.id).toBe('riverside-2');
  });

  describe('after a cold headless start', () => {
    test('the visit is stored before the task finishes', async () => {
      const headless = phone.relaunch({ isVisible: false });
      await nativeLocation.emitLocations(createLocations(200, [3, 0]));
      expect(headless.ports.storage.values.get('visits')).toContain('riverside-2');
    });

    test('an arrival notifies, and starts no audio', async () => {
      const headless = phone.relaunch({ isVisible: false });
      await headless.standAt(200, 4);
      expect(nativeNotifications.shown).toMatchObject([{ title: 'Bridge 2' }]);
      expect(headless.ports.audio).toMatchObject({ tracks: [], heldMetadata: null });
    });

    test('a run continues across two processes', async () => {
      const first = phone.relaunch({ isVisible: false });
      await nativeLocation.emitLocations(createLocations(100, [4]));
      await nativeLocation.emitLocations(createLocations(200, [3]));
      const second = first.relaunch({ isVisible: false });
      await nativeLocation.emitLocations(createLocations(200, [0]));
      expect(second.getJourneyPointIds()).toEqual(['riverside-2']);
    });

    test('opening the app restores the watch and audio, although the task has stopped delivering', async () => {
      const headless = phone.relaunch({ isVisible: false });
      await headless.ready;
      await headless.setVisible(true);
      nativeLocation.isTaskReceivingUpdates = false;
      await headless.standAt(200, 4);
      expect(headless.ports.audio.getPlayingUri()).toMatch(/2\.en\.mp3$/);
    });

    test('the task unregisters itself if no journey is stored', async () => {
      launchPhone({ isVisible: false });
      await nativeLocation.emitLocations(createLocations(200, [0]));
      expect(nativeTasks.registrations.size).toBe(0);
    });

    test('the task unregisters itself if the walk was killed long ago', async () => {
      jest.setSystemTime(Date.now() + 86_400_000);
      phone.relaunch({ isVisible: false });
      await nativeLocation.emitLocations(createLocations(200, [0]));
      expect(nativeTasks.registrations.size).toBe(0);
    });
  });
});

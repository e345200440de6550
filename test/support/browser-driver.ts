import type { Page } from '@playwright/test';

/** Steps that many browser tests share. Those that use `window.simulator` need the dev build. */
export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  return {
    getButton,

    /** Opens `path` as a new install, and answers the Language Picker (English) and the Permissions Primer. */
    async openFirstTime(path = '/', { allowsLocation = true } = {}) {
      await page.goto(path);
      await getButton('English').click();
      const answer = getButton(allowsLocation ? 'Allow while using' : 'Not now');
      await answer.click();
      await answer.waitFor({ state: 'detached' });
    },

    /** Starts a walk from Trail Detail, declining the offers of download and background tracking. */
    async startWalk() {
      await getButton('Start walk').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Start walk' }).click();
      await getButton('End walk').waitFor();
    },

    openTab: (name: string) => page.getByRole('tab', { name }).click(),

    updateSettings: (changes) =>
      page.evaluate((value) => window.simulator.services.settings.updateSettings(value), changes),

    /** Sends two fixes at `position`, 3 s apart by their timestamps: enough to trigger a point there. */
    async standAt({ lat, lng }, { accuracyM = 10 } = {}) {
      await page.waitForFunction(() => window.simulator.location.isWatching());
      await page.evaluate(
        async (fix) => {
          for (let index = 0; index < 2; index += 1) {
            window.lastFixMs = Math.max(Date.now(), window.lastFixMs ?? 0) + 3000;
            await window.simulator.location.emitFix({ ...fix, t: window.lastFixMs });
          }
        },
        { lat, lng, acc: accuracyM },
      );
    },

    /** Returns the state of the page's audio element. */
    readAudio: () =>
      page.locator('audio').evaluate(({ src, currentTime, paused, playbackRate }) => ({
        src,
        currentTime,
        paused,
        playbackRate,
      })),
  };
}

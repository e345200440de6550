import { createAppDriver } from '../support/browser-driver';
import { expect, test } from '../support/browser-fixtures';
import { getPointPosition } from '../support/generated-guide';

const pollAudio = (app, property) => expect.poll(async () => (await app.readAudio())[property]);

test.describe('with English audio playing in the sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.openFirstTime('/trail/riverside');
    await app.getButton(/^1\. Bridge 1/).click();
    await app.getButton('Play').click();
    await pollAudio(app, 'currentTime').toBeGreaterThan(0.2);
  });

  test('check 6: CY starts the Welsh audio from 0 and switches the transcript', async ({ page, app }) => {
    await app.getButton('Forward 15 seconds').click();
    await pollAudio(app, 'currentTime').toBeGreaterThan(15);
    await page.getByRole('radio', { name: 'CY' }).click();

    await pollAudio(app, 'src').toContain('riverside-1.cy.mp3');
    await pollAudio(app, 'currentTime').toBeGreaterThan(0.2);
    expect(await page.locator('audio').evaluate((audio) => audio.played.start(0))).toBe(0);
    await expect(page.getByText('Hanes Pont 1, ger y dŵr.')).toBeVisible();
  });

  test.describe('and a second tab that starts another clip', () => {
    let secondApp;

    test.beforeEach(async ({ context }) => {
      const secondPage = await context.newPage();
      secondApp = createAppDriver(secondPage);
      await secondPage.goto('/point/riverside-2');
      await secondApp.getButton('Play').click();
      await pollAudio(secondApp, 'currentTime').toBeGreaterThan(0.2);
    });

    test('the first tab pauses', async ({ app }) => {
      await pollAudio(app, 'paused').toBe(true);
      await expect(app.getButton('Pause')).toHaveCount(0);
    });

    test('a change of language restarts only the tab that was playing', async ({ app }) => {
      await expect(app.getButton('Pause')).toHaveCount(0);
      await app.updateSettings({ language: 'cy' });
      await expect
        .poll(secondApp.readAudio)
        .toMatchObject({ src: expect.stringContaining('riverside-2.cy'), paused: false });
      await expect
        .poll(app.readAudio)
        .toMatchObject({ src: expect.stringContaining('riverside-1.cy'), paused: true });
    });
  });

  test('a speed chip changes the playback rate', async ({ page, app }) => {
    await page.getByRole('radio', { name: '1.25×' }).click();
    await pollAudio(app, 'playbackRate').toBe(1.25);
  });

  test('the Transcript button hides the transcript', async ({ page, app }) => {
    await app.getButton('Transcript').click();
    await expect(page.getByText('The story of Bridge 1')).toBeHidden();
  });

  test('the mini-player pauses the clip after the sheet closes', async ({ page, app }) => {
    await app.getButton('Close').click();
    await page.getByRole('region', { name: 'Now playing' }).getByRole('button', { name: 'Pause' }).click();
    await pollAudio(app, 'paused').toBe(true);
  });

  test('the mini-player reopens the sheet from another screen', async ({ page, app }) => {
    await app.getButton('Close').click();
    await app.getButton('Back').click();
    await app.openTab('Settings');
    await app.getButton(/^Bridge 1,/).click();
    await expect(page.getByRole('dialog', { name: 'Bridge 1' })).toBeVisible();
  });
});

test('an arrival during playback is queued with a toast, and plays on skip', async ({ page, app }) => {
  await app.openFirstTime('/trail/riverside');
  await app.startWalk();
  await app.standAt(getPointPosition(1));
  await pollAudio(app, 'currentTime').toBeGreaterThan(0);
  await app.standAt(getPointPosition(2));
  await expect(page.getByText('Queued: Bridge 2')).toBeVisible();
  await pollAudio(app, 'src').toContain('riverside-1.en.mp3');

  await app.getButton('Close').click();
  await app.getButton('Skip to the next place').click();
  await pollAudio(app, 'src').toContain('riverside-2.en.mp3');
});

test('a clip that cannot load says so and shows its transcript', async ({ page, app }) => {
  await page.route('**/*.mp3', (route) => route.abort());
  await app.openFirstTime('/point/riverside-1');
  await app.getButton('Transcript').click();
  await app.getButton('Play').click();
  await expect(page.getByText('The audio could not be played.')).toBeVisible();
  await expect(page.getByText('The story of Bridge 1')).toBeVisible();
});

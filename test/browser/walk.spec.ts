import AxeBuilder from '@axe-core/playwright';
import { getVisibleText } from '../support/browser-downloads';
import { expect, test } from '../support/browser-fixtures';
import { getTestPosition } from '../support/trail-factory';

const POINT_3_EAST_M = 400;
const nearPoint3 = getTestPosition(POINT_3_EAST_M - 25);

const getSheet = (page, order) => page.getByRole('dialog', { name: `Bridge ${order}` });
const closeSheet = (page, order) => getSheet(page, order).getByRole('button', { name: 'Close' }).click();

async function openWalk({ app }) {
  await app.openFirstTime('/trail/riverside');
  await app.startWalk();
}

async function expectNoAxeViolations(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test.describe('with simulated location', () => {
  test.beforeEach(openWalk);

  test('check 3: two fixes 25 m from point 3 open its sheet, play it and record a gps visit', async ({
    app,
    page,
  }) => {
    await app.standAt(nearPoint3);
    await expect(getSheet(page, 3)).toBeVisible();
    await expect.poll(async () => (await app.readAudio()).currentTime).toBeGreaterThan(0.2);
    await expect
      .poll(() => page.evaluate(() => window.simulator.services.visits.state.getState().visits))
      .toMatchObject([{ pointId: 'riverside-3', method: 'gps' }]);
  });

  test('check 4: fixes 20 m from a point with an accuracy of 80 m trigger nothing', async ({ app, page }) => {
    await app.standAt(getTestPosition(POINT_3_EAST_M - 20), { accuracyM: 80 });
    await expect(page.getByText('GPS is too weak')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('Next · 0 of 5 visited')).toBeVisible();
  });

  test('check 5: entering a radius again opens no sheet', async ({ app, page }) => {
    await app.standAt(nearPoint3);
    await closeSheet(page, 3);
    await app.standAt(getTestPosition(500));
    await expect(page.getByText('100 m east')).toBeVisible();
    await app.standAt(nearPoint3);
    await expect(page.getByText('225 m east')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('after a reload, the walk resumes with its visits and repeats no point', async ({ app, page }) => {
    await app.standAt(nearPoint3);
    await closeSheet(page, 3);
    await page.goto('/');
    await app.getButton('Resume walk').click();
    await app.standAt(nearPoint3);
    await expect(page.getByText('225 m east')).toBeVisible();
    await expect(page.getByText('Next · 1 of 5 visited')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('resuming in a second tab moves the walk there', async ({ app, context }) => {
    const secondPage = await context.newPage();
    await secondPage.goto('/walk');
    await secondPage.getByRole('button', { name: 'Resume walk' }).click();
    await expect(secondPage.getByRole('button', { name: 'Pause walk' })).toBeVisible();
    await expect(app.getButton('Resume walk')).toBeVisible();
  });

  test('End walk leads through an accessible summary to the postcard editor', async ({ app, page }) => {
    await app.standAt(nearPoint3);
    await closeSheet(page, 3);
    await expectNoAxeViolations(page);
    await app.getButton('End walk').click();
    await page.getByRole('dialog').getByRole('button', { name: 'End walk' }).click();
    await expect(getVisibleText(page, '1 of 5')).toBeVisible();
    await expectNoAxeViolations(page);
    await app.getButton('Make a postcard').click();
    await expect(page).toHaveURL('/postcard/new?trailId=riverside');
  });
});

test.describe("on the production build, with the browser's geolocation", () => {
  const createGeolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 10 });
  test.use({
    build: 'production',
    permissions: ['geolocation'],
    geolocation: createGeolocation(getTestPosition(310)),
  });
  test.beforeEach(openWalk);

  test('check 3: a walker who stands still 25 m from point 3 triggers it', async ({ page, context }) => {
    await expect(page.getByText('90 m east')).toBeVisible();
    await context.setGeolocation(createGeolocation(nearPoint3));
    await expect(getSheet(page, 3).getByText('Visited', { exact: true })).toBeVisible();
  });

  test('a walk recovers from a permission that is withdrawn and granted again', async ({ page, context }) => {
    await expect(page.getByText('GPS is good')).toBeVisible();
    await context.clearPermissions();
    await context.grantPermissions([]);
    await expect(page.getByText('The guide cannot see your location')).toBeVisible();
    await context.grantPermissions(['geolocation']);
    await expect(page.getByText('GPS is good')).toBeVisible();
  });
});

import AxeBuilder from '@axe-core/playwright';
import { projectPosition } from '@trails/content';
import { downloadTrail, expectWalkMap } from '../support/browser-downloads';
import { expect, test } from '../support/browser-fixtures';
import {
  dragMouse,
  expectCentre,
  getModeOption,
  getPin,
  openModeSwitch,
  readCentre,
  readPinSpacing,
  selectMapMode,
} from '../support/browser-map';
import { getPointPosition } from '../support/generated-guide';
import { getTestPosition } from '../support/trail-factory';

const getDot = (page) => page.getByRole('img', { name: 'Your location' });

test.describe('the walk map', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ app, page }) => {
    await app.openFirstTime('/trail/riverside');
    await app.updateSettings({ reduceMotion: true });
    await app.startWalk();
    await expectWalkMap(page);
  });

  test('check 8: offline with no download, Satellite and Street are disabled with a reason', async ({
    app,
    page,
    context,
  }) => {
    await selectMapMode(page, 'Satellite');
    await app.getButton('Map type: Satellite').click();
    await expect(getModeOption(page, 'Street')).toBeEnabled();

    await context.setOffline(true);

    await expect(getModeOption(page, 'Satellite')).toBeDisabled();
    await expect(getModeOption(page, 'Street')).toBeDisabled();
    await expect(getModeOption(page, 'Offline')).toBeChecked();
    await expect(page.getByText('Needs an internet connection')).toHaveCount(2);
    await app.getButton('Close').click();
    await expect(
      page.getByRole('status').getByText('Download to view offline').filter({ visible: true }),
    ).toBeVisible();
  });

  test('the mode sheet has no axe violation', async ({ page, context }) => {
    await context.setOffline(true);
    await openModeSwitch(page);
    await expect(getModeOption(page, 'Street')).toBeDisabled();
    expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual([]);
  });

  test('a pin is within 2 px of its position on the image', async ({ page }) => {
    const { trails } = await (await page.request.get('/manifest.json')).json();
    const { x, y } = projectPosition(getPointPosition(2), trails[0].offlineMapBounds);
    const image = await page.getByTestId('map-image').locator('img').boundingBox();
    await expectCentre(getPin(page, 2), { x: image.x + x * image.width, y: image.y + y * image.height });
  });

  test('a drag from a pin pans the map and opens nothing', async ({ page }) => {
    const start = await readCentre(getPin(page, 3));
    const end = { x: start.x + 60, y: start.y + 80 };
    await dragMouse(page, start, end);
    await expectCentre(getPin(page, 3), end);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('a pin opens its sheet after a drag', async ({ page }) => {
    await dragMouse(page, { x: 100, y: 200 }, { x: 130, y: 240 });
    await getPin(page, 3).tap();
    await expect(page.getByRole('dialog', { name: 'Bridge 3' })).toBeVisible();
  });

  test('a pinch zooms around the fingers', async ({ page, context }) => {
    const spacing = await readPinSpacing(page);
    const centre = await readCentre(getPin(page, 4));
    const placeFingers = (radius) => [-1, 1].map((sign) => ({ x: centre.x, y: centre.y + sign * radius }));
    const session = await context.newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: placeFingers(50) });
    for (const radius of [70, 85, 100]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: placeFingers(radius),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await readPinSpacing(page)) / spacing).toBeCloseTo(2, 1);
    await expectCentre(getPin(page, 4), centre);
  });

  test('the wheel zooms around the pointer', async ({ page }) => {
    const spacing = await readPinSpacing(page);
    const centre = await readCentre(getPin(page, 4));
    await page.mouse.move(centre.x, centre.y);
    await page.mouse.wheel(0, -200);
    await expect.poll(() => readPinSpacing(page)).toBeGreaterThan(spacing * 1.2);
    await expectCentre(getPin(page, 4), centre);
  });

  test('the plus key doubles the scale', async ({ page }) => {
    const spacing = await readPinSpacing(page);
    await page.getByRole('group', { name: 'Map', exact: true }).press('+');
    await expect.poll(() => readPinSpacing(page)).toBeCloseTo(spacing * 2, 0);
  });

  test('an arrow key undoes the opposite pan button', async ({ app, page }) => {
    const start = await readCentre(getPin(page, 3));
    await app.getButton('Move the map').click();
    await app.getButton('Move east').click();
    await expect.poll(async () => (await readCentre(getPin(page, 3))).x).toBeLessThan(start.x - 100);
    await page.getByRole('group', { name: 'Map', exact: true }).press('ArrowLeft');
    await expectCentre(getPin(page, 3), start);
  });

  test('the map follows the walker', async ({ app, page }) => {
    await app.updateSettings({ reduceMotion: false });
    await app.standAt(getTestPosition(100));
    await expectCentre(getDot(page), await readCentre(page.getByTestId('map')));
  });

  test('a drag stops following, and the button resumes it', async ({ app, page }) => {
    await app.standAt(getTestPosition(100));
    await dragMouse(page, { x: 100, y: 200 }, { x: 160, y: 240 });
    await app.getButton('Follow my location').click();
    await expectCentre(getDot(page), await readCentre(page.getByTestId('map')));
  });

  test('a dot outside the map is not moved onto it', async ({ app, page }) => {
    await app.standAt(getTestPosition(0, 5000));
    await app.getButton('Follow my location').click();
    await expect(page.getByText(/^You are 4\.\d\skm outside this map/)).toBeVisible();
    await expect(getDot(page)).not.toBeInViewport();
  });
});

test.describe('Explore', () => {
  test('shows the overview map and finds "dŵr" from "dwr" with no connection', async ({
    app,
    page,
    context,
  }) => {
    await app.openFirstTime('/explore');
    await page.getByRole('searchbox').waitFor();
    await app.openTab('Trails');
    await page.getByRole('button', { name: /Riverside/ }).click();
    await downloadTrail(page);
    await context.setOffline(true);
    await app.getButton('Back').click();
    await app.openTab('Explore');
    await expectWalkMap(page);

    await page.getByRole('searchbox').fill('dwr loc 4');

    await expect(page.getByText('1 place found')).toBeVisible();
    await page.getByRole('button', { name: /Lock 4.*ger y dŵr/ }).click();
    await expect(page.getByRole('dialog', { name: 'Lock 4' })).toBeVisible();
  });

  test('a pin opens its sheet, which leads to its trail', async ({ app, page }) => {
    await app.openFirstTime('/explore');
    await getPin(page, 2).click();
    await app.getButton('Go to trail').click();
    await expect(page).toHaveURL('/trail/riverside');
  });
});

import { getTranslator } from '../support/app-modules';
import { expect, test } from '../support/browser-fixtures';
import { getPointPosition } from '../support/generated-guide';
import { findLayoutProblems } from '../support/layout-problems';
import { findAccessibilityViolations } from '../support/page-accessibility';

const SMALL_PHONE = { width: 320, height: 568 };
const CONDITIONS = [
  { language: 'cy', viewport: SMALL_PHONE, colorScheme: 'light', highContrast: false },
  { language: 'en', viewport: SMALL_PHONE, colorScheme: 'light', highContrast: false },
  { language: 'cy', viewport: { width: 844, height: 390 }, colorScheme: 'dark', highContrast: true },
];

/** Each flow visits screens in turn. `press` takes a message key or a pattern, and `check` inspects the screen. */
const FLOWS = {
  async 'trails and listening'({ page, press, check }) {
    await check('Trails');
    await press(/Glan yr Afon|Riverside/);
    await check('Trail Detail');
    await press(/^1\. /);
    await press('narration.play');
    await check('Waypoint Sheet');
    await press('common.close');
    await press('trails.readTranscript');
    await check('Transcript with the mini-player');
    await page.goto('/trail/at-home/listen');
    await page.getByRole('slider').waitFor();
    await check('Audio Trail Player');
    await press('listen.allPoints');
    await check('Point list');
    await page.goto('/trail/missing');
    await page.getByRole('heading', { level: 2 }).waitFor();
    await check('Not found');
  },

  async walking({ page, app, press, check }) {
    await press(/Glan yr Afon|Riverside/);
    await press('walk.start');
    await check('Start Walk sheet');
    await press('walk.start');
    await app.standAt(getPointPosition(1));
    await press('common.close');
    await check('Trail Walk');
    await press('walk.pause');
    await check('Paused walk');
    await press('walk.end');
    await check('End Walk dialog');
    await press('walk.end');
    await page.waitForURL('/walk/summary');
    await check('Walk summary');
  },

  async 'Explore and Settings'({ page, press, check }) {
    await press('tabs.explore', 'tab');
    await page.locator('input').waitFor();
    await check('Explore');
    await page.locator('input').fill('dwr');
    await check('Search results');
    await press('tabs.settings', 'tab');
    await check('Settings');
    await press('settings.erase');
    await check('Erase dialog');
    await press('common.cancel');
    await press('about.title');
    await check('About');
  },

  async postcards({ page, press, check }) {
    await press('tabs.postcards', 'tab');
    await check('No postcards');
    await press('postcards.make');
    await page.locator('video').waitFor();
    await check('Camera');
    await press('postcards.capture');
    await page.getByRole('textbox').fill('Diwrnod ar y gamlas');
    await check('Postcard Editor');
    await press('postcards.save');
    await page.waitForURL('/postcards');
    await check('Postcards');
    await press(/Diwrnod ar y gamlas/);
    await check('Postcard');
  },
};

for (const { language, viewport, colorScheme, highContrast } of CONDITIONS) {
  test.describe(`in ${language} at ${viewport.width} × ${viewport.height} with 200% text`, () => {
    test.use({ viewport, colorScheme, permissions: ['camera'] });

    async function openApp(page, app, onboardingStep) {
      await page.goto('/');
      await page.getByText('Canllaw Prawf').first().waitFor();
      await app.getButton('English').waitFor();
      await app.updateSettings({ language, highContrast, onboardingStep, textScale: 2, reduceMotion: true });
      const { formatMessage } = getTranslator(language);
      return {
        press: (key, role = 'button') =>
          page
            .getByRole(role, { name: typeof key === 'string' ? formatMessage(key) : key, exact: true })
            .last()
            .click(),
        async check(screenName) {
          await page.getByText(formatMessage('common.loading'), { exact: true }).waitFor({ state: 'hidden' });
          expect.soft(await findAccessibilityViolations(page), screenName).toEqual([]);
          expect.soft(await findLayoutProblems(page), screenName).toEqual([]);
          await page.screenshot({ path: test.info().outputPath(`${screenName}.png`) });
        },
      };
    }

    test('onboarding has no WCAG violation and no clipped or overlapping control', async ({ page, app }) => {
      const { check } = await openApp(page, app, 'language');
      await check('Language Picker');
      await page.getByRole('button', { pressed: true }).click();
      await check('Permissions Primer');
    });

    for (const [flowName, runFlow] of Object.entries(FLOWS)) {
      test(`${flowName}: no WCAG violation and no clipped or overlapping control`, async ({ page, app }) => {
        await runFlow({ page, app, ...(await openApp(page, app, 'done')) });
      });
    }
  });
}

test('check 11: 200% text doubles the text of Trail Detail without clipping its buttons', async ({
  page,
  app,
}) => {
  await app.openFirstTime('/trail/riverside');
  await expect(page.getByText('A trail for tests.')).toHaveCSS('font-size', '17px');
  await app.getButton('Back').click();
  await app.openTab('Settings');
  await page.getByRole('radio', { name: '200%' }).click();
  await app.openTab('Trails');
  await app.getButton(/Riverside/).click();

  await expect(page.getByText('A trail for tests.')).toHaveCSS('font-size', '34px');
  expect(await findLayoutProblems(page)).toEqual([]);
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test("the Language Picker shows the guide's name without scrolling", async ({ page, app }) => {
    await page.goto('/');
    await app.getButton('English').waitFor();
    await expect(page.getByRole('heading').last()).toBeInViewport({ ratio: 1 });
  });

  test("Trails shows the first trail's title without scrolling", async ({ page, app }) => {
    await app.openFirstTime();
    await expect(page.getByText('Riverside', { exact: true })).toBeInViewport({ ratio: 1 });
  });
});

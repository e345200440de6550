import { expect, type Locator, type Page } from '@playwright/test';

export const getPin = (page: Page, order: number) =>
  page.getByRole('button', { name: `Place ${order}: Bridge ${order},` });

export const getModeOption = (page: Page, mode: string) =>
  page.getByRole('radio', { name: new RegExp(`^${mode}`) });

export const openModeSwitch = (page: Page) => page.getByRole('button', { name: /^Map type/ }).click();

export async function selectMapMode(page: Page, mode: string) {
  await openModeSwitch(page);
  await getModeOption(page, mode).click();
}

/** Returns the centre of `locator`, once it has stopped moving. */
export async function readCentre(locator: Locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectCentre(locator: Locator, expected: { x: number; y: number }) {
  const readError = async () => {
    const { x, y } = await readCentre(locator);
    return Math.hypot(x - expected.x, y - expected.y);
  };
  await expect.poll(readError).toBeLessThan(2);
}

/** Returns the distance on the screen between pins 3 and 4. */
export async function readPinSpacing(page: Page) {
  return (await readCentre(getPin(page, 4))).x - (await readCentre(getPin(page, 3))).x;
}

export async function dragMouse(page: Page, start: { x: number; y: number }, end: { x: number; y: number }) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
}

import type { Locator } from '@playwright/test';

const PLAY_BUTTON_OFFSET_PX = 27;

/** Taps the play button of Chromium's own audio controls, which no selector can reach. */
export async function tapNativePlayButton(audio: Locator): Promise<void> {
  const height = await audio.evaluate((element) => element.clientHeight);
  await audio.click({ position: { x: PLAY_BUTTON_OFFSET_PX, y: height / 2 } });
}

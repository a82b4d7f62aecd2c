import type { Page } from '@playwright/test';
import { median } from 'es-toolkit';

declare global {
  interface Window {
    lastTapAtMs: number;
  }
}

// Playwright taps faster than a person, who would not tap during the previous screen's transition.
const PAUSE_BEFORE_TAP_MS = 1_000;

/** A tap on `page`, and the text that must then appear on each named screen. */
type TimedTap = { page: Page; tap: () => Promise<void>; results: Record<string, [page: Page, text: string]> };

type TapTimer = { timeTap: (timedTap: TimedTap) => Promise<void>; printDurations: () => void };

/** Resolves to the time of the first animation frame that shows `text`. */
const waitForText = async (page: Page, text: string): Promise<number> => {
  const handle = await page.waitForFunction(
    (expectedText) => document.body.innerText.includes(expectedText) && Date.now(),
    text,
  );
  return Number(await handle.jsonValue());
};

export const createTapTimer = (): TapTimer => {
  const durationsByName = new Map<string, number[]>();

  return {
    timeTap: async ({ page, tap, results }) => {
      await page.waitForTimeout(PAUSE_BEFORE_TAP_MS);
      await page.evaluate(() =>
        addEventListener('pointerup', () => (window.lastTapAtMs = Date.now()), { capture: true, once: true }),
      );
      const appearances = Object.entries(results).map(async ([name, [resultPage, text]]) => ({
        name,
        appearedAtMs: await waitForText(resultPage, text),
      }));
      await tap();
      const tappedAtMs = await page.evaluate(() => window.lastTapAtMs);
      for (const { name, appearedAtMs } of await Promise.all(appearances)) {
        durationsByName.set(name, [...(durationsByName.get(name) ?? []), appearedAtMs - tappedAtMs]);
      }
    },
    printDurations: () => {
      const rows = [...durationsByName].map(([name, durations]) => ({
        name,
        'median ms': median(durations),
        'maximum ms': Math.max(...durations),
      }));
      console.table(rows);
    },
  };
};

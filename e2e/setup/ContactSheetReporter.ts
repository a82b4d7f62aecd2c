import { chromium, type Page } from '@playwright/test';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import { chunk, escape, groupBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SCREENSHOT_ANNOTATION } from '../fixtures/captureScreen';
import { LAUNCH_OPTIONS } from './chromium';

const SCREENSHOTS_PER_SHEET = 8;

const SHEET_STYLE = `
  body { display: grid; grid-template-columns: repeat(4, 390px); gap: 20px; width: max-content; margin: 0;
    padding: 20px; background: #94a3b8; font: 600 16px sans-serif }
  figure { margin: 0 }
  img { max-width: 100%; margin-top: 6px; border-radius: 20px }`;

const renderFigure = async (screenshotPath: string): Promise<string> => {
  const source = `data:image/png;base64,${await readFile(screenshotPath, 'base64')}`;
  const caption = escape(path.basename(screenshotPath, '.png'));
  return `<figure><figcaption>${caption}</figcaption><img srcset="${source} 2x" alt=""></figure>`;
};

const writeSheet = async (page: Page, screenshotPaths: string[], sheetPath: string): Promise<void> => {
  const figures = await Promise.all(screenshotPaths.map(renderFigure));
  await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
  await page.locator('body').screenshot({ path: sheetPath });
};

/** Lays out the screenshots of this run on contact sheets, beside the directory of each spec file. */
export default class ContactSheetReporter implements Reporter {
  private readonly screenshotPaths: string[] = [];

  printsToStdio(): boolean {
    return false;
  }

  onTestEnd(_test: TestCase, { annotations }: TestResult): void {
    for (const { type, description } of annotations) {
      if (type === SCREENSHOT_ANNOTATION && description) this.screenshotPaths.push(description);
    }
  }

  async onEnd(): Promise<void> {
    if (this.screenshotPaths.length === 0) return;
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    const page = await browser.newPage();
    const pathsByDirectory = groupBy(this.screenshotPaths, (screenshotPath) => path.dirname(screenshotPath));
    for (const [directory, screenshotPaths] of Object.entries(pathsByDirectory)) {
      for (const [index, sheetPaths] of chunk(screenshotPaths, SCREENSHOTS_PER_SHEET).entries()) {
        const sheetPath = `${directory}-sheet-${index + 1}.png`;
        await writeSheet(page, sheetPaths, sheetPath);
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
    await browser.close();
  }
}

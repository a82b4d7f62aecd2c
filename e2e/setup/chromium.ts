import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell comes first, because it has no browser interface to start for each page.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const findChromium = (): string => {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    `Found none of ${names.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
};

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    // The map needs WebGL, which runs in software on a machine without a GPU.
    '--enable-unsafe-swiftshader',
    // Hinting rounds glyph widths to whole pixels, which a phone does not.
    '--font-render-hinting=none',
  ],
};

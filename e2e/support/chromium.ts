import type {LaunchOptions} from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // Unhinted glyphs have the same widths as on a phone.
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};

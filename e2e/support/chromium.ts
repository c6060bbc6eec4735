import type {LaunchOptions} from '@playwright/test';
import which from 'which';
import {setting, SetupError} from '../../dev/settings';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const chosen = setting('CHROMIUM_PATH');
  const names = chosen ? [chosen] : USUAL_NAMES;
  const path = names
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!path) {
    throw new SetupError(
      `Cannot find ${names[0]}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return path;
}

export function chromiumOptions(args: string[] = []): LaunchOptions {
  return {executablePath: findChromium(), args};
}

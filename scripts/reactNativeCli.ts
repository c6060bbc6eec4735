import {execFileSync} from 'node:child_process';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

/** Returns what the command printed. A failure prints its errors and throws. */
export function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
}

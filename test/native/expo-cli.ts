import { execFileSync } from 'node:child_process';

/** Runs the project's Expo CLI offline and returns what it printed. */
export const runExpo = (...args: string[]): string =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 64 * 1024 * 1024,
  });

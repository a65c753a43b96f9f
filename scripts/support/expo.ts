import { execFileSync } from 'node:child_process';

/** Stops Expo's version checks, telemetry and DevTools download, so that it runs without internet. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type ExportOptions = {
  platforms: string[];
  outputDirectory: string;
  environment?: Record<string, string>;
};

/** Runs a release export with source maps. */
export function exportApp({ platforms, outputDirectory, environment }: ExportOptions): void {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  // Without --clear, Metro's cache keeps the previous value of EXPO_PUBLIC_SERVER_URL.
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      '--output-dir',
      outputDirectory,
      '--source-maps',
      '--clear',
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    },
  );
}

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Stops Expo's version checks, telemetry and DevTools download, so that it runs without internet. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|scripts|server)\//;

type ExportOptions = {
  platforms: string[];
  outputDirectory: string;
  environment?: Record<string, string>;
};

/** Reads the source maps in `bundleDirectory` and throws if they list a file that must not ship. */
function assertReleaseSources(bundleDirectory: string): void {
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
  if (!sources.includes('/App.tsx'))
    throw new Error(`The source maps in ${bundleDirectory} do not list /App.tsx`);

  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`${bundleDirectory} contains ${unshippedSources.join(', ')}`);
  console.log(
    `${bundleDirectory}: ${sources.length} modules, none from dev/, test/, scripts/ or server/`,
  );
}

/** Runs a release export and checks what each platform's bundle contains. */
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
  for (const platform of platforms)
    assertReleaseSources(path.join(outputDirectory, '_expo/static/js', platform));
}

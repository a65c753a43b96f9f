import { exportApp } from './support/expo';

const [outputDirectory, ...platforms] = process.argv.slice(2);
if (!outputDirectory || platforms.length === 0)
  throw new Error('Usage: build.ts OUTPUT_DIRECTORY PLATFORM...');

exportApp({ platforms, outputDirectory });

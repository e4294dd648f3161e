import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

/** Source map paths start at the project root. */
const RELEASE_ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|__tests__|e2e|bench|scripts|server)\//;

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    // The Hermes compiler has no binary for Linux on Arm, and bytecode does not change the sources.
    '--no-bytecode',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: 'inherit',
  });
}

function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMapText) as { sources: string[] }).sources;
    });
}

function checkBundle(platform: string): void {
  const sources = listBundleSources(platform);
  // Without this, a change of the path format would make the check below pass for any bundle.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);

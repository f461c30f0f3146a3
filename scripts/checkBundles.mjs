// Exports the iOS and Android bundles, checks that they hold only production code, and prints sizes.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_PASSWORD } from '../dev/demo/logins.js';
import { runExpo, runScript } from './support/commands.mjs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|scripts|__tests__)\//;
const ENTRY_SOURCE = '/adapters/index.js';

// React Native ships the Hermes compiler for x86-64 only on Linux.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const formatSize = (byteCount) => `${(byteCount / 1024 ** 2).toFixed(2)} MiB`;
const toOutputPath = (relativePath) => path.join(OUTPUT_DIRECTORY, relativePath);
const readJson = async (relativePath) => JSON.parse(await readFile(toOutputPath(relativePath)));

function exportBundles() {
  const args = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  return runExpo(['export', ...args, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com' },
  });
}

async function checkBundle(platform, { bundle, assets }) {
  const { sources } = await readJson(`${bundle}.map`);
  // Guards the check itself: with another path format, the pattern would match nothing.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const content = await readFile(toOutputPath(bundle));
  if (content.includes(DEMO_PASSWORD)) {
    throw new Error(`The ${platform} bundle contains the demo password`);
  }

  const assetPaths = [...new Set(assets.map((asset) => toOutputPath(asset.path)))];
  const assetStats = await Promise.all(assetPaths.map((assetPath) => stat(assetPath)));
  const assetByteCount = assetStats.reduce((sum, { size }) => sum + size, 0);
  console.log(
    `${platform}: ${formatSize(content.length)} ${path.extname(bundle)}, ${sources.length} modules,`,
    `${formatSize(assetByteCount)} in ${assetPaths.length} assets, nothing from dev/`,
  );
}

await runScript(async () => {
  await exportBundles();
  const { fileMetadata } = await readJson('metadata.json');
  for (const platform of PLATFORMS) await checkBundle(platform, fileMetadata[platform]);
});

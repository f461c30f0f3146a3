import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateApiClient } from '../generateApiClient.mjs';
import { runCommand } from './commands.mjs';

const GENERATED_PATH_PATTERN = /\.gen\.go$|^services[\\/]generated[\\/]/;

export async function writeGeneratedFiles() {
  await runCommand('go', ['generate', './...'], { cwd: 'server' });
  for (const [filePath, content] of Object.entries(await generateApiClient())) {
    await writeFile(filePath, content);
  }
}

async function readGeneratedFiles() {
  const contentByPath = new Map();
  for (const directory of ['server', 'services']) {
    for (const name of await readdir(directory, { recursive: true })) {
      const filePath = path.join(directory, name);
      if (!GENERATED_PATH_PATTERN.test(filePath)) continue;
      contentByPath.set(filePath, await readFile(filePath, 'utf8'));
    }
  }
  return contentByPath;
}

/** Rejects when generating would change a file. It leaves the existing files as they were. */
export async function checkGeneratedFiles() {
  const before = await readGeneratedFiles();
  await writeGeneratedFiles();
  const after = await readGeneratedFiles();
  const stalePaths = [...after.keys()].filter((key) => after.get(key) !== before.get(key));
  if (stalePaths.length === 0) return;

  for (const [filePath, content] of before) await writeFile(filePath, content);
  throw new Error(`Stale: ${stalePaths.join(', ')}. Run \`npm run generate\`.`);
}

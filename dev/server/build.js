import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

// npm scripts and Jest both run in the repository's root.
const OUTPUT_DIRECTORY = path.resolve('build');

export const PRODUCTION_BINARY = path.join(OUTPUT_DIRECTORY, 'shiftmark');
export const TEST_BINARY = path.join(OUTPUT_DIRECTORY, 'testserver');

/** Builds both entries of the Go server. Go skips the work when nothing has changed. */
export async function buildServer() {
  const packages = ['./cmd/shiftmark', './cmd/testserver'];
  const args = ['-C', 'server', 'build', '-buildvcs=false', '-o', OUTPUT_DIRECTORY + path.sep];
  await promisify(execFile)('go', [...args, ...packages]);
}

import { readdirSync, readFileSync } from 'node:fs';

const SOURCE_DIRECTORIES = [
  'adapters',
  'app',
  'components',
  'constants',
  'contexts',
  'hooks',
  'screens',
  'services',
  'stores',
  'utils',
];

/** Returns `{ path, text }` for each JavaScript file in the app's source directories. */
export function readSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  )
    .filter((path) => path.endsWith('.js'))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

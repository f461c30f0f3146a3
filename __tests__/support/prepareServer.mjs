import { buildServer } from '../../dev/server/build.js';
import { checkPostgres } from '../../dev/server/database.js';

export default async function prepareServer() {
  await checkPostgres();
  await buildServer();
}

// Runs the stub server on its own: node dev/stubServer/start.mjs [port]
import { startStubServer } from './index.js';

const { apiUrl } = await startStubServer({ port: Number(process.argv[2] ?? 8090) });
console.log(`Stub server at ${apiUrl}. POST /stub/faults adds a fault; DELETE removes all.`);

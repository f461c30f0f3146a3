// Regenerates the server's and the app's code from server/api/openapi.yaml.
import { runScript } from './support/commands.mjs';
import { writeGeneratedFiles } from './support/generatedFiles.mjs';

await runScript(writeGeneratedFiles);

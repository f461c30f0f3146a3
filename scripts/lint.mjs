// Runs every check, also after one has failed, and then names those that failed.
import { runCommand, runScript } from './support/commands.mjs';
import { checkGeneratedFiles } from './support/generatedFiles.mjs';

const runGo = (args) => runCommand('go', args, { cwd: 'server' });

const CHECKS = {
  ESLint: () => runCommand('eslint', ['--max-warnings', '0', '.']),
  Prettier: () => runCommand('prettier', ['--check', '--log-level', 'warn', '.']),
  'go vet': () => runGo(['vet', './...']),
  'golangci-lint': () => runGo(['tool', '-modfile=tools.mod', 'golangci-lint', 'run']),
  'generated files': checkGeneratedFiles,
};

await runScript(async () => {
  const failedNames = [];
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    console.log(`Checking ${name}…`);
    await runCheck().catch((error) => {
      console.error(error.message);
      failedNames.push(name);
    });
  }
  if (failedNames.length > 0) throw new Error(`Failed: ${failedNames.join(', ')}`);
});

import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import openapiTypeScript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

const ROOT_URL = new URL('../', import.meta.url);
const CONTRACT_URL = new URL('server/api/openapi.yaml', ROOT_URL);
const HEADER = '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n';
const LIMIT_KEYS = ['minLength', 'maxLength', 'minimum', 'maximum', 'pattern', 'format', 'enum'];

function buildOperations(contract) {
  const operations = {};
  for (const [path, pathItem] of Object.entries(contract.paths)) {
    for (const [method, operation] of Object.entries(pathItem)) {
      operations[operation.operationId] = { method, path, access: operation['x-access'] };
    }
  }
  return operations;
}

/** Returns the names of the schemas that a request body can contain, at any depth. */
function findRequestSchemaNames(contract) {
  const listReferences = (node) =>
    [...JSON.stringify(node).matchAll(/#\/components\/schemas\/(\w+)/g)].map(([, name]) => name);
  const bodies = Object.values(contract.paths)
    .flatMap(Object.values)
    .map((operation) => operation.requestBody);
  const names = new Set(listReferences(bodies));
  // A Set's iterator also visits the names that are added during the loop.
  for (const name of names) {
    listReferences(contract.components.schemas[name]).forEach((child) => names.add(child));
  }
  return [...names].sort();
}

function buildFieldLimits(contract) {
  const { schemas } = contract.components;
  const resolveSchema = (schema) => (schema.$ref ? schemas[schema.$ref.split('/').pop()] : schema);
  const fieldLimits = {};
  for (const name of findRequestSchemaNames(contract)) {
    const { properties, required = [] } = schemas[name];
    if (!properties) continue;
    fieldLimits[name] = {};
    for (const [field, property] of Object.entries(properties)) {
      const schema = resolveSchema(property);
      fieldLimits[name][field] = {
        required: required.includes(field),
        ...Object.fromEntries(LIMIT_KEYS.map((key) => [key, schema[key]])),
      };
    }
  }
  return fieldLimits;
}

async function formatFile(path, source) {
  const filepath = fileURLToPath(new URL(path, ROOT_URL));
  return [path, await format(HEADER + source, { ...(await resolveConfig(filepath)), filepath })];
}

/** Returns the content of the app's generated files, by path relative to the repository root. */
export async function generateApiClient() {
  const contract = parse(await readFile(CONTRACT_URL, 'utf8'));
  const declareConstant = (name, value) => `export const ${name} = ${JSON.stringify(value)};`;
  const files = await Promise.all([
    formatFile('services/generated/api.d.ts', astToString(await openapiTypeScript(CONTRACT_URL))),
    formatFile(
      'services/generated/operations.js',
      declareConstant('OPERATIONS', buildOperations(contract)),
    ),
    formatFile(
      'services/generated/fieldLimits.js',
      declareConstant('FIELD_LIMITS', buildFieldLimits(contract)),
    ),
  ]);
  return Object.fromEntries(files);
}

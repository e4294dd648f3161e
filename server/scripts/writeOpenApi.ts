import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { format } from 'prettier';
import { DATA_SCHEMA_BY_TYPE } from '../src/sync/recordData.js';
import { OPERATIONS, SECURITY_SCHEME_NAME } from './openApiOperations.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

function generateDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  OPERATIONS.forEach((operation) => registry.registerPath(operation));
  const dataSchemas = Object.entries(DATA_SCHEMA_BY_TYPE).map(([type, schema]) =>
    schema.meta({ id: `${type.charAt(0).toUpperCase()}${type.slice(1)}Data` }),
  );
  return new OpenApiGeneratorV31([...registry.definitions, ...dataSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Trendplate API', version: '1.0.0' },
  });
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const json = await format(JSON.stringify(generateDocument()), { parser: 'json', printWidth: 100 });

if (!options.check) {
  await writeFile(OUTPUT_URL, json);
} else if (json !== (await readFile(OUTPUT_URL, 'utf8'))) {
  console.error('openapi.json is stale; run `npm run openapi` in server/');
  process.exitCode = 1;
}

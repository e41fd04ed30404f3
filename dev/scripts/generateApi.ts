import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import openapiTypescript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { buildServer, runServerCommand } from '../server/binary';
import { DATABASE_URL } from '../server/database';
import { runScript } from './commands';
import { ROOT_DIRECTORY } from './paths';

const OPENAPI_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const SCHEMA_PATH = path.join(ROOT_DIRECTORY, 'src/api/schema.ts');
const SCHEMA_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

async function generateTypes(openapiDocument: string): Promise<string> {
  const nodes = await openapiTypescript(openapiDocument, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });
  const options = { ...(await resolveConfig(SCHEMA_PATH)), filepath: SCHEMA_PATH };
  return format(SCHEMA_HEADER + astToString(nodes), options);
}

async function checkFileCurrent(filePath: string, expectedContent: string): Promise<void> {
  if ((await readFile(filePath, 'utf8')) !== expectedContent) {
    throw new Error(`${filePath} is out of date: run "npm run generate:api".`);
  }
}

runScript(async () => {
  const installation = { binaryPath: buildServer(), settings: { DATABASE_URL } };
  const openapiDocument = await runServerCommand(installation, ['print-openapi']);

  const handleFile = process.argv.includes('--check') ? checkFileCurrent : writeFile;
  await handleFile(OPENAPI_PATH, openapiDocument);
  await handleFile(SCHEMA_PATH, await generateTypes(openapiDocument));
});

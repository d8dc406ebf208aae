/**
 * Merges apps/server/openapi/*.yaml into openapi.yaml, then generates the Go server interface and the app's client.
 * With --check, exits with status 1 when that changed a file.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import deepmerge from 'deepmerge';
import { parse, stringify } from 'yaml';

const PARTS_DIRECTORY = 'apps/server/openapi';
const CONTRACT_PATH = 'apps/server/openapi.yaml';
const OUTPUT_PATHS = [CONTRACT_PATH, 'apps/server/internal/api/api.gen.go', 'apps/mobile/src/api/api.gen.ts'];

function mergeContract(): string {
  const fileNames = new Set(['core.yaml', ...readdirSync(PARTS_DIRECTORY).sort()]);
  const parts = [...fileNames].map(
    (fileName) => parse(readFileSync(join(PARTS_DIRECTORY, fileName), 'utf8')) as object,
  );
  return `# Merged from openapi/*.yaml by \`npm run generate\`. Edit those files.\n${stringify(deepmerge.all(parts))}`;
}

function readOutput(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

const previousOutputs = OUTPUT_PATHS.map(readOutput);

writeFileSync(CONTRACT_PATH, mergeContract());
execFileSync('go', ['generate', './internal/api'], { cwd: 'apps/server', stdio: 'inherit' });
execFileSync('npx', ['rtk-query-codegen-openapi', 'openapi-codegen.json'], { cwd: 'apps/mobile', stdio: 'inherit' });

const changedPaths = OUTPUT_PATHS.filter((path, index) => readOutput(path) !== previousOutputs[index]);
if (process.argv.includes('--check') && changedPaths.length > 0) {
  console.error(`Generated files were out of date and have been rewritten: ${changedPaths.join(', ')}`);
  process.exitCode = 1;
}

// Merges every YAML file of this directory into openapi.json. Objects merge by key and arrays concatenate, so a
// resource's file adds its own entries to the shared FeedRecords, Permission and ErrorCode schemas.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import deepmerge from 'deepmerge';
import { parse } from 'yaml';

const SOURCE_DIRECTORY = new URL('./', import.meta.url);
const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const documents = readdirSync(SOURCE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.yaml'))
  .sort()
  .map((fileName): object => parse(readFileSync(new URL(fileName, SOURCE_DIRECTORY), 'utf8')));
const bundle = `${JSON.stringify(deepmerge.all(documents), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_FILE, bundle);
} else if (readFileSync(OUTPUT_FILE, 'utf8') !== bundle) {
  console.error('openapi.json differs from openapi/*.yaml; run `npm run generate:api`.');
  process.exitCode = 1;
}

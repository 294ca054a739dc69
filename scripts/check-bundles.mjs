// Fails if an exported phone bundle holds a module from dev/, test/ or e2e/, or server code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|server\/(?!openapi\.json))\b/;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map does not list /index.ts.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

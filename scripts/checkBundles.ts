/** Fails if a release bundle contains development tooling. Run it after `npm run build`. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { findBundles } from '../dev/findBundles';

const ENTRY_POINT_PATH = '/src/main.tsx';
const TOOLING_PATH_PATTERN = /^\/(dev|test|scripts|bench)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const { platform, path } of findBundles()) {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${path}.map`, 'utf8')));
  // Proves that the paths have the form that the pattern expects.
  assert(sources.includes(ENTRY_POINT_PATH), `The ${platform} bundle has no ${ENTRY_POINT_PATH}.`);
  const toolingPaths = sources.filter((source) => TOOLING_PATH_PATTERN.test(source));
  assert(toolingPaths.length === 0, `The ${platform} bundle contains ${toolingPaths.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from development tooling`);
}

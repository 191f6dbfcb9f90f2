import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MockEngine } from './createMockEngine';
import { ENDPOINTS } from './options';

/** Serves each `<endpoint>.json` in `directory` byte for byte. Other reads answer 404. */
export function serveRecordings(engine: MockEngine, directory: string): void {
  const getPath = (endpoint: string): string => join(directory, `${endpoint}.json`);
  if (!ENDPOINTS.map(getPath).some(existsSync)) {
    throw new Error(`No <endpoint>.json file in directory "${directory}".`);
  }
  for (const endpoint of ENDPOINTS) {
    if (existsSync(getPath(endpoint))) {
      engine.setResponse(endpoint, readFileSync(getPath(endpoint)));
    } else if (endpoint !== 'control') {
      engine.setResponse(endpoint, { message: `No ${endpoint}.json.` }, { status: 404 });
    }
  }
}

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sirv from 'sirv';
import { startServer, type RunningServer } from '../startServer';

const PREVIEW_DIRECTORY = join(__dirname, '../preview/dist');

/** Serves the output of `npm run build:preview` on a free loopback port. */
export function startPreviewServer(directory = PREVIEW_DIRECTORY): Promise<RunningServer> {
  if (!existsSync(directory)) {
    throw new Error(`Directory "${directory}" does not exist. Run "npm run build:preview".`);
  }
  return startServer(sirv(directory, { single: true, etag: true }));
}

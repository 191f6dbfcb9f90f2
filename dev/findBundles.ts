import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';

const OUTPUT_DIRECTORY = join(__dirname, '../dist');
const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});

/** The Hermes bundle of each platform that `npm run build` wrote. */
export function findBundles(): { platform: string; path: string }[] {
  const metadata = metadataSchema.parse(
    JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')),
  );
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    path: join(OUTPUT_DIRECTORY, bundle),
  }));
}

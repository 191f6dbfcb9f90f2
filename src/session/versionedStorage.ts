import * as z from 'zod';
import { parseJson } from '@/engine/http/parseJson';

/** Increment only together with a migration from the previous version, and its test. */
const FORMAT_VERSION = 1;

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is not a valid record of the current format version. */
export function decodeRecord<Data>(text: string, schema: z.ZodType<Data>): Data | null {
  const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  const record = recordSchema.safeParse(parseJson(text)).data;
  return record?.data ?? null;
}

import * as z from 'zod';

export const connectionSchema = z.object({
  id: z.string(),
  /** Origin and optional path prefix, without a trailing slash. */
  baseUrl: z.string(),
  label: z.string(),
  createdAt: z.string(),
});

/** The secrets of a connection. They are stored in the keychain only. */
export const credentialsSchema = z.object({
  token: z.string(),
  extraHeaders: z.array(z.object({ name: z.string(), value: z.string() })),
});

export type Connection = z.output<typeof connectionSchema>;
export type Credentials = z.output<typeof credentialsSchema>;

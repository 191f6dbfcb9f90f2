import * as z from 'zod';
import type { Connection, Credentials } from './connection';
import { engineUrlSchema, type EngineUrl } from './engineUrl';
import { pastedTextSchema } from './pastedText';

const MAX_LABEL_LENGTH = 40;
const BEARER_PREFIX_PATTERN = /^(authorization:\s*)?bearer(\s+|$)/i;
/** The `token` rule of RFC 9110. */
const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]*$/;
/** The HTTP client or the platform sets these. */
const RESERVED_HEADER_NAMES = [
  'accept',
  'accept-encoding',
  'authorization',
  'cache-control',
  'connection',
  'content-length',
  'content-type',
  'host',
  'transfer-encoding',
];

type Header = Credentials['extraHeaders'][number];

/** The text in the form's fields. */
export interface ConnectionFormValues extends Credentials {
  url: string;
  label: string;
}

/** A valid form: a connection that is ready to be tested. */
export interface ConnectionDraft {
  url: EngineUrl;
  label: string;
  credentials: Credentials;
}

/** The connection that the form edits. */
export interface SavedConnection extends Pick<Connection, 'baseUrl' | 'label'> {
  credentials: Credentials | null;
}

/** `fetch` throws on a header value that is not printable ASCII. */
function createHeaderValueSchema(subject: string): z.ZodString {
  return pastedTextSchema
    .regex(/^[^\r\n\t]*$/, `${subject} has a line break or tab inside it. Paste it as one line.`)
    .regex(
      /^[\x20-\x7E]*$/,
      `${subject} has a character that cannot be sent, such as an accent, a curly quote or “…”.`,
    );
}

/** Header names are case-insensitive. */
export function findHeader(headers: Header[], name: string): Header | undefined {
  return headers.find((header) => header.name.toLowerCase() === name.trim().toLowerCase());
}

/** Accepts a whole `Name: value` line in the value field. */
function removeNamePrefix({ name, value }: Header): Header {
  const prefix = `${name.toLowerCase()}:`;
  const hasPrefix = value.toLowerCase().startsWith(prefix);
  return { name, value: hasPrefix ? value.slice(prefix.length).trim() : value };
}

function createHeadersSchema(missingValueMessage: string): z.ZodType<Header[], Header[]> {
  const nameSchema = pastedTextSchema
    .overwrite((name) => name.replace(/:$/, ''))
    .regex(HEADER_NAME_PATTERN, 'Enter only the name here: letters, digits and hyphens.')
    .refine(
      (name) => !RESERVED_HEADER_NAMES.includes(name.toLowerCase()),
      'The app sets this header itself.',
    );
  const headerSchema = z
    .object({ name: nameSchema, value: createHeaderValueSchema('The value') })
    .overwrite(removeNamePrefix)
    .refine(({ name, value }) => name || !value, { path: ['name'], error: 'Enter a name.' })
    .refine(({ name, value }) => value || !name, { path: ['value'], error: missingValueMessage });

  return z
    .array(headerSchema)
    .superRefine((headers, context) => {
      headers.forEach(({ name }, index) => {
        if (name && findHeader(headers.slice(0, index), name)) {
          const message = 'This header is already in the list.';
          context.addIssue({ code: 'custom', path: [index, 'name'], message });
        }
      });
    })
    .transform((headers) => headers.filter(({ name }) => name !== ''));
}

/** Returns the saved credentials only if `urlText` has the origin for which they were saved. */
export function getReusableCredentials(
  saved: SavedConnection | null,
  urlText: string,
): Credentials | null {
  if (!saved) return null;
  const origin = engineUrlSchema.safeParse(urlText).data?.origin;
  return origin === new URL(saved.baseUrl).origin ? saved.credentials : null;
}

/** An empty secret field stands for the saved secret, where that is reusable. */
function fillSavedSecrets(
  values: ConnectionFormValues,
  saved: SavedConnection | null,
): ConnectionFormValues {
  const credentials = getReusableCredentials(saved, values.url);
  if (!credentials) return values;
  return {
    ...values,
    token: values.token.trim() || credentials.token,
    extraHeaders: values.extraHeaders.map(({ name, value }) => ({
      name,
      value: value.trim() || (findHeader(credentials.extraHeaders, name)?.value ?? ''),
    })),
  };
}

export function createConnectionFormSchema(
  saved: SavedConnection | null,
): z.ZodType<ConnectionDraft, ConnectionFormValues> {
  const missingTokenMessage = saved?.credentials
    ? `Enter the token for this address. The saved one belongs to ${saved.baseUrl}.`
    : 'Enter your engine’s API token.';
  const fieldsSchema = z.object({
    url: engineUrlSchema,
    token: pastedTextSchema
      .overwrite((token) => token.replace(BEARER_PREFIX_PATTERN, ''))
      .min(1, missingTokenMessage)
      .pipe(createHeaderValueSchema('The token')),
    label: z.string().trim().max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`),
    extraHeaders: createHeadersSchema(
      saved ? 'Enter the value for this address, or remove the header.' : 'Enter a value.',
    ),
  });

  return z
    .transform((values: ConnectionFormValues) => fillSavedSecrets(values, saved))
    .pipe(fieldsSchema)
    .transform(({ url, label, ...credentials }) => ({
      url,
      label: label || url.hostname,
      credentials,
    }));
}

/** The saved secrets stay out of the form, so that no field can reveal them. */
export function getInitialFormValues(saved: SavedConnection | null): ConnectionFormValues {
  if (!saved) return { url: '', token: '', label: '', extraHeaders: [] };
  const { baseUrl, label, credentials } = saved;
  return {
    url: baseUrl,
    token: '',
    // An empty field lets the default label follow a change of the URL.
    label: label === new URL(baseUrl).hostname ? '' : label,
    extraHeaders: credentials?.extraHeaders.map(({ name }) => ({ name, value: '' })) ?? [],
  };
}

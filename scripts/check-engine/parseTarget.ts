import {
  createConnectionFormSchema,
  type ConnectionDraft,
} from '@/model/connection/connectionForm';
import type { Credentials } from '@/model/connection/connection';

type Environment = Partial<Record<string, string>>;

/** One `Name: value` per line. */
function parseHeaderLines(text = ''): Credentials['extraHeaders'] {
  return text.split('\n').map((line) => {
    const [name = '', ...valueParts] = line.split(':');
    return { name, value: valueParts.join(':') };
  });
}

function getInputName([field, index]: PropertyKey[]): string {
  if (field === 'extraHeaders') return `ENGINE_HEADERS, line ${Number(index) + 1}`;
  return field === 'token' ? 'ENGINE_TOKEN' : '<url>';
}

/** Applies the rules of the Connect form. An error names the invalid input, never its value. */
export function parseTarget(url: string, environment: Environment): ConnectionDraft {
  const result = createConnectionFormSchema(null).safeParse({
    url,
    label: '',
    token: environment.ENGINE_TOKEN ?? '',
    extraHeaders: parseHeaderLines(environment.ENGINE_HEADERS),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${getInputName(path)}: ${message}`);
  throw new Error(lines.join('\n'));
}

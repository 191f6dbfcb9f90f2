import { parseArgs } from 'node:util';
import { checkEngine } from '@/engine/diagnostics/checkEngine';
import { countChecks } from '@/engine/diagnostics/report';
import { formatReport } from './check-engine/formatReport';
import { parseTarget } from './check-engine/parseTarget';

const EXIT_CODES = { checkFailed: 1, invalidInput: 2 };

const USAGE = `Usage: ENGINE_TOKEN=<token> npm run check-engine -- <url>

  ENGINE_TOKEN    The engine's API token.
  ENGINE_HEADERS  Optional extra headers, one "Name: value" per line.

Exits with 1 if an endpoint is unreadable or unprotected, and with 2 if an input is invalid.`;

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length > 1) {
    throw new Error(`Expected one <url>, received ${positionals.length} arguments.`);
  }

  const { url, credentials } = parseTarget(positionals[0] ?? '', process.env);
  console.log(
    `Checking ${url.baseUrl}${url.isEncrypted ? '' : ' (the token is sent unencrypted)'}\n`,
  );
  const report = await checkEngine({ baseUrl: url.baseUrl, credentials, fetch });
  console.log(formatReport(report));
  if (countChecks(report, 'failed') > 0) process.exitCode = EXIT_CODES.checkFailed;
}

runCommand().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = EXIT_CODES.invalidInput;
});

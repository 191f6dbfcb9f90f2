import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { createMockEngine } from './createMockEngine';
import { DEFAULT_MOCK_PORT, MOCK_TOKEN, mockOptionsSchema } from './options';
import { serveRecordings } from './serveRecordings';
import { startMockServer } from './startMockServer';

const ALL_INTERFACES = '0.0.0.0';

function getHostNames(host: string): string[] {
  if (host !== ALL_INTERFACES) return [host];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter((address) => address.family === 'IPv4')
    .map((address) => address.address);
}

async function runMockEngine(): Promise<void> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: String(DEFAULT_MOCK_PORT) },
      responses: { type: 'string' },
      fault: { type: 'string', default: 'none' },
      'fault-endpoint': { type: 'string', default: 'all' },
      'latency-ms': { type: 'string', default: '0' },
      'live-allowed': { type: 'boolean', default: false },
      'unclosable-symbol': { type: 'string' },
    },
  });
  const options = mockOptionsSchema.safeParse({
    fault: values.fault,
    faultEndpoint: values['fault-endpoint'],
    latencyMs: Number(values['latency-ms']),
    liveAllowed: values['live-allowed'],
    pricesMove: true,
    unclosableSymbol: values['unclosable-symbol'] ?? null,
  });
  if (!options.success) throw new Error(z.prettifyError(options.error));

  const engine = createMockEngine(options.data);
  if (values.responses) serveRecordings(engine, values.responses);
  const server = await startMockServer(engine, { host: values.host, port: Number(values.port) });

  for (const hostName of getHostNames(values.host)) {
    console.log(`Engine URL: http://${hostName}:${new URL(server.url).port}`);
  }
  console.log(`API token:  ${MOCK_TOKEN}`);
}

runMockEngine().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

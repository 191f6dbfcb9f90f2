import { execFile } from 'node:child_process';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { createStatus } from '@test/support/builders';
import { createEngineWithResponse, createUnprotectedEngine } from '@test/support/engines';
import { serveEngine } from '@test/support/httpTargets';
import { formatReport } from '../../scripts/check-engine/formatReport';
import { parseTarget } from '../../scripts/check-engine/parseTarget';

async function runCommand(engine, token = MOCK_TOKEN) {
  const { baseUrl } = await serveEngine(engine);
  const commandArguments = ['--import', 'tsx', 'scripts/checkEngine.ts', baseUrl];
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      commandArguments,
      { env: { ENGINE_TOKEN: token } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

describe('exit code', () => {
  test('is 0 with only warnings', async () => {
    const engine = createEngineWithResponse('status', createStatus(), { headers: {} });
    expect(await runCommand(engine)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('1 warning · 14 passed'),
    });
  });

  test('is 1 with an unreadable row', async () => {
    const engine = createMockEngine({ fault: 'malformed-field', faultEndpoint: 'positions' });
    expect(await runCommand(engine)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('[0].avgPrice: expected a number, received "n/a"'),
    });
  });

  test('is 1 with an unprotected endpoint', async () => {
    const engine = createUnprotectedEngine(({ path }) => path === '/logs');
    expect(await runCommand(engine)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('/logs with a wrong token'),
    });
  });

  test('is 2 without a token', async () => {
    expect(await runCommand(createMockEngine(), '')).toMatchObject({
      exitCode: 2,
      stderr: expect.stringMatching(/^ENGINE_TOKEN: /),
    });
  });
});

describe('inputs', () => {
  test('a pasted URL and token are normalized as on Connect', () => {
    expect(parseTarget(' bot.example.com/api/ ', { ENGINE_TOKEN: 'Bearer abc\n' })).toMatchObject({
      url: { baseUrl: 'https://bot.example.com/api' },
      credentials: { token: 'abc', extraHeaders: [] },
    });
  });

  test('plain http to a public host is refused', () => {
    expect(() => parseTarget('http://bot.example.com', { ENGINE_TOKEN: 'abc' })).toThrow(
      /^<url>: Use https/,
    );
  });

  test('each line of ENGINE_HEADERS is a header', () => {
    const environment = { ENGINE_TOKEN: 'abc', ENGINE_HEADERS: 'X-Id: a:b\r\n\nX-Key:c\n' };
    expect(parseTarget('bot.example.com', environment).credentials.extraHeaders).toEqual([
      { name: 'X-Id', value: 'a:b' },
      { name: 'X-Key', value: 'c' },
    ]);
  });

  test('an invalid header is named by its line', () => {
    const environment = { ENGINE_TOKEN: 'abc', ENGINE_HEADERS: 'X-Id: a\nX-Key' };
    expect(() => parseTarget('bot.example.com', environment)).toThrow(
      /^ENGINE_HEADERS, line 2: Enter a value\.$/,
    );
  });
});

test('the engine’s text cannot write an escape sequence to the terminal', () => {
  const result = {
    section: 'Endpoints',
    title: '/status',
    status: 'passed',
    summary: 'Version \u001B[2J1',
  };
  expect(formatReport([result])).toContain('Version  [2J1');
});

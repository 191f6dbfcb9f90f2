import { inspect } from 'node:util';
import { createHttpClient } from '@/engine/http/createHttpClient';
import { createAccount, createLogEntry, createStatus } from '@test/support/builders';
import { serveListener } from '@test/support/httpTargets';

const TOKEN = 'k3J9/xQ2+mP7.vL0zA==';

async function connectClient(status: number, body: unknown, credentials = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const listener = (_request, response) => response.writeHead(status).end(text);
  return createHttpClient(await serveListener(listener, { token: TOKEN, ...credentials }));
}

test('an error message that echoes the token is redacted', async () => {
  const client = await connectClient(400, { message: `Bad token ${TOKEN}` });
  await expect(client.getStatus()).rejects.toMatchObject({
    details: { engineMessage: 'Bad token [redacted]' },
  });
});

test('an extra header that starts with the token is redacted whole', async () => {
  const extraHeaders = [{ name: 'X-Proxy-Key', value: `${TOKEN}-proxy` }];
  const client = await connectClient(400, { message: `${TOKEN}-proxy` }, { extraHeaders });
  await expect(client.getStatus()).rejects.toMatchObject({
    details: { engineMessage: '[redacted]' },
  });
});

test('a malformed field that echoes the token is redacted', async () => {
  const client = await connectClient(200, createAccount({ cash: TOKEN }));
  await expect(client.getAccount()).rejects.toMatchObject({
    details: { problems: [{ received: '"[redacted]"' }] },
  });
});

test.each([
  ['unchanged', TOKEN],
  ['with an escaped slash', TOKEN.replace('/', '\\/')],
  ['with Unicode escapes', TOKEN.replace('+', '\\u002B').replaceAll('=', '\\u003d')],
  ['percent-encoded', encodeURIComponent(TOKEN)],
])('a log entry that echoes the token %s is redacted', async (_name, encodedToken) => {
  const body = JSON.stringify([createLogEntry({ message: 'Bearer <token>' })]);
  const client = await connectClient(200, body.replace('<token>', encodedToken));
  expect((await client.getLogs({})).items[0].message).toBe('Bearer [redacted]');
});

test('a control message that echoes a short token is redacted', async () => {
  const client = await connectClient(
    200,
    { status: 'rejected', message: 'hunter2 is read-only' },
    { token: 'hunter2' },
  );
  expect((await client.sendControl('stop', 'r_1')).message).toBe('[redacted] is read-only');
});

test('a short token that also occurs in valid data leaves the data intact', async () => {
  const client = await connectClient(200, createStatus({ mode: 'paper' }), { token: 'paper' });
  expect((await client.getStatus()).mode).toBe('paper');
});

test('an error from fetch that quotes the header is discarded', async () => {
  const client = await connectClient(200, createStatus(), { token: `${TOKEN}\nsecond line` });
  const error = await client.getStatus().catch((reason) => reason);
  expect(error.kind).toBe('unreachable');
  expect(inspect(error, { depth: null })).not.toContain(TOKEN);
});

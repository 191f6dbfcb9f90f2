import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { READ_ENDPOINTS } from '@/engine/endpoints';
import { sendRequest } from '@/engine/http/sendRequest';
import { READ_TIMEOUT_MS } from '@/engine/limits';
import { createMockEngine } from '@dev/mock-engine/createMockEngine';
import { ENDPOINTS } from '@dev/mock-engine/options';
import { getCheckResult } from '@test/support/diagnostics';
import { createInProcessTarget } from '@test/support/httpTargets';
import { getProblems } from '@test/support/parsing';
import { createOpenApiJson } from '../../scripts/openapi/createOpenApiJson';

const openApiJson = readFileSync('docs/openapi.json', 'utf8');
const markdown = readFileSync('docs/engine-api.md', 'utf8');

/** The first JSON block below the endpoint's heading. */
function getExample(endpoint: string) {
  const pattern = new RegExp(`^### (?:GET|POST) /${endpoint}.*?\`\`\`json(.*?)\`\`\``, 'ms');
  return JSON.parse(pattern.exec(markdown)[1]);
}

function getOpenApiIssues(endpoint: string, body: unknown) {
  // zod resolves references only into `$defs`.
  const { paths, components } = JSON.parse(
    openApiJson.replaceAll('#/components/schemas/', '#/$defs/'),
  );
  const operation =
    endpoint === 'control' ? paths['/control/{action}'].post : paths[`/${endpoint}`].get;
  const { schema } = operation.responses[200].content['application/json'];
  return (
    z.fromJSONSchema({ ...schema, $defs: components.schemas }).safeParse(body).error?.issues ?? []
  );
}

function findFields(isMatch) {
  return Object.entries(JSON.parse(openApiJson).components.schemas).flatMap(([modelName, model]) =>
    Object.keys(model.properties)
      .filter((name) => isMatch(model, name))
      .map((name) => `${modelName}.${name}`),
  );
}

describe('openapi.json', () => {
  test('is current: `npm run openapi` regenerates it', () => {
    expect(JSON.parse(openApiJson)).toEqual(JSON.parse(createOpenApiJson()));
  });

  test.each(READ_ENDPOINTS)('accepts the mock engine’s /%s', async (endpoint) => {
    const request = { path: `/${endpoint}`, timeoutMs: READ_TIMEOUT_MS };
    const { json } = await sendRequest(createInProcessTarget(createMockEngine()), request);
    expect(getOpenApiIssues(endpoint, json)).toEqual([]);
  });

  test.each([{ asOf: 1770738125000 }, { asOf: '2026-02-10 15:42:05' }, { cash: '12.5' }])(
    'does not include the variant %j',
    (fields) => {
      const issues = getOpenApiIssues('account', { ...getExample('account'), ...fields });
      expect(issues).toMatchObject([{ path: Object.keys(fields) }]);
    },
  );

  test('has three optional fields', () => {
    expect(findFields(({ required }, name) => !required.includes(name))).toEqual([
      'EngineStatus.nextScanAt',
      'Order.stopPrice',
      'Order.filledAvgPrice',
    ]);
  });

  test('allows null only where it means that there is no value', () => {
    expect(
      findFields(({ properties }, name) => properties[name].anyOf?.[1].type === 'null'),
    ).toEqual([
      'EngineStatus.lastScanAt',
      'EngineStatus.nextScanAt',
      'Order.limitPrice',
      'Order.stopPrice',
      'Order.filledAvgPrice',
      'CheckItem.value',
      'CheckItem.note',
      'PerformanceStats.profitFactor',
      'LogEntry.reason',
      'ControlResponse.message',
    ]);
  });
});

describe('engine-api.md', () => {
  test.each(ENDPOINTS)('the app reads the example of /%s', (endpoint) => {
    expect(getProblems(endpoint, getExample(endpoint))).toEqual([]);
  });

  test.each(ENDPOINTS)('the example of /%s is in the canonical format', (endpoint) => {
    expect(getOpenApiIssues(endpoint, getExample(endpoint))).toEqual([]);
  });

  test('the derived figures of the examples agree with their amounts', async () => {
    const engine = createMockEngine();
    for (const endpoint of READ_ENDPOINTS) engine.setResponse(endpoint, getExample(endpoint));
    expect((await getCheckResult('Derived figures', engine)).status).toBe('passed');
  });
});

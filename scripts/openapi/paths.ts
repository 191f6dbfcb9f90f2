import type { ReadEndpoint } from '@/engine/endpoints';
import { CONTROL_ACTIONS } from '@/model/api/control';
import { LOG_CATEGORIES, LOG_LEVELS } from '@/model/api/logEntry';
import { SIGNAL_ACTIONS } from '@/model/api/signal';
import { getSchemaUri, type JsonSchema } from './createComponentSchemas';
import type { DOCUMENTED_MODELS } from './models';

type ModelName = keyof typeof DOCUMENTED_MODELS;

function referenceModel(name: ModelName): JsonSchema {
  return { $ref: getSchemaUri(name) };
}

function describeList(name: ModelName): JsonSchema {
  return { type: 'array', items: referenceModel(name) };
}

function describePage(name: ModelName): JsonSchema {
  return {
    type: 'object',
    required: ['items', 'nextCursor'],
    properties: {
      items: { description: 'Newest first.', ...describeList(name) },
      nextCursor: {
        description: 'The `cursor` of the next, older page. Null on the last page.',
        anyOf: [{ type: 'string' }, { type: 'null' }],
      },
    },
  };
}

function describeText(description: string, values?: readonly string[]): JsonSchema {
  return { description, type: 'string', enum: values && [...values] };
}

function describeBody(description: string, schema: JsonSchema): object {
  return { description, content: { 'application/json': { schema } } };
}

export const COMPONENT_RESPONSES = {
  Unauthorized: { description: 'The token is missing or wrong.' },
  Failure: describeBody(
    'A failure. For a control, a 4xx other than 408 and 409 promises that it did not run.',
    { type: 'object', properties: { message: describeText('Shown to the operator.') } },
  ),
};

function describeResponses(schema: JsonSchema): object {
  const cacheControl = { required: true, schema: { type: 'string', const: 'no-store' } };
  return {
    200: { ...describeBody('Success.', schema), headers: { 'Cache-Control': cacheControl } },
    401: { $ref: '#/components/responses/Unauthorized' },
    default: { $ref: '#/components/responses/Failure' },
  };
}

function describeRead(
  operationId: string,
  summary: string,
  responseSchema: JsonSchema,
  query: Record<string, JsonSchema> = {},
): object {
  const parameters = Object.entries(query).map(([name, { description, ...schema }]) => ({
    name,
    in: 'query',
    description,
    schema,
  }));
  return {
    get: { operationId, summary, parameters, responses: describeResponses(responseSchema) },
  };
}

const CURSOR_PARAMETER = describeText('The `nextCursor` of the previous page.');

const CONTROL_OPERATION = {
  operationId: 'sendControl',
  summary: 'Run a control',
  parameters: [
    {
      name: 'action',
      in: 'path',
      required: true,
      schema: { type: 'string', enum: CONTROL_ACTIONS },
    },
  ],
  requestBody: {
    required: true,
    ...describeBody('Identifies one confirmation by the operator.', {
      type: 'object',
      required: ['requestId'],
      properties: {
        requestId: describeText('A repeat is not executed again, and gets the first response.'),
      },
    }),
  },
  responses: describeResponses(referenceModel('ControlResponse')),
};

export const PATHS: Record<`/${ReadEndpoint}` | '/control/{action}', object> = {
  '/status': describeRead('getStatus', 'State and mode', referenceModel('EngineStatus')),
  '/account': describeRead('getAccount', 'Balances and daily P/L', referenceModel('Account')),
  '/positions': describeRead('getPositions', 'Every open position', describeList('Position')),
  '/orders': describeRead('getOrders', 'Open or recent orders', describeList('Order'), {
    status: describeText('`open` is every order that can still fill.', ['open', 'all']),
  }),
  '/signals': describeRead('getSignals', 'Trading decisions', describePage('Signal'), {
    action: describeText('Exact match.', SIGNAL_ACTIONS),
    symbol: describeText('Case-insensitive prefix.'),
    cursor: CURSOR_PARAMETER,
  }),
  '/risk': describeRead('getRisk', 'Exposure and limits', referenceModel('RiskSnapshot')),
  '/performance': describeRead('getPerformance', 'Results', referenceModel('PerformanceStats'), {
    days: { description: 'Calendar days. The app sends 7, 30 or 90.', type: 'integer', minimum: 1 },
  }),
  '/logs': describeRead('getLogs', 'The activity log', describePage('LogEntry'), {
    q: describeText('Case-insensitive substring of `message` or `reason`.'),
    level: describeText('Exact match, not a minimum.', LOG_LEVELS),
    category: describeText('Exact match.', LOG_CATEGORIES),
    cursor: CURSOR_PARAMETER,
  }),
  '/control/{action}': { post: CONTROL_OPERATION },
};

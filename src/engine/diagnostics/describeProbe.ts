import { formatCount } from '@/format/numbers';
import { truncateText } from '@/format/text';
import { countRows } from '@/model/parsing/list';
import { describeEngineError } from '../describeEngineError';
import type { EndpointModels, ReadEndpoint } from '../endpoints';
import { toEngineError, type EngineError } from '../EngineError';
import type { CheckOutcome } from './report';
import { hasNoResponse, type Probe } from './sendProbe';

const MAX_SUMMARY_LENGTH = 60;

const MODEL_DESCRIBERS: {
  [Endpoint in ReadEndpoint]: (model: EndpointModels[Endpoint]) => string;
} = {
  status: ({ version, mode }) => `Version ${version}, ${mode} mode`,
  account: ({ currency }) => `Amounts in ${currency}`,
  positions: ({ items }) => formatCount(items.length, 'position'),
  orders: ({ items }) => formatCount(items.length, 'order'),
  signals: ({ items }) => formatCount(items.length, 'signal'),
  risk: ({ dailyLossLimit }) => (dailyLossLimit > 0 ? 'Loss limit set' : 'No loss limit set'),
  performance: ({ trades, rangeDays }) =>
    `${formatCount(trades, 'trade')} in ${formatCount(rangeDays, 'day')}`,
  logs: ({ items }) => formatCount(items.length, 'entry', 'entries'),
};

function describeFailure(error: EngineError): CheckOutcome {
  const { title, detail } = describeEngineError(error);
  const { problems } = error.details;
  return { status: 'failed', summary: title, problems, help: problems ? undefined : detail };
}

function describeModel<Endpoint extends ReadEndpoint>(
  endpoint: Endpoint,
  model: EndpointModels[Endpoint],
): CheckOutcome {
  if ('invalidCount' in model && model.invalidCount > 0) {
    const rowCount = formatCount(countRows(model), 'row');
    const summary = `${model.invalidCount} of ${rowCount} could not be read`;
    return { status: 'failed', summary, problems: model.problems };
  }
  const summary = truncateText(MODEL_DESCRIBERS[endpoint](model), MAX_SUMMARY_LENGTH);
  return { status: 'passed', summary };
}

/** Whether the app can read all of an endpoint's response, and how long it took to arrive. */
export function describeProbe(probe: Probe): CheckOutcome {
  const { endpoint, model, error, latencyMs } = probe;
  const outcome = model ? describeModel(endpoint, model) : describeFailure(toEngineError(error));
  return hasNoResponse(probe) ? outcome : { ...outcome, latencyMs };
}

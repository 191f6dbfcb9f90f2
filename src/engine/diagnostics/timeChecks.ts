import { formatDuration } from '@/format/time';
import { parseTimestamp } from '@/model/parsing/timestamps';
import {
  describeValue,
  formatPath,
  getValueAtPath,
  type Problem,
} from '@/model/parsing/validation';
import type { ReadEndpoint } from '../endpoints';
import { createOutcome, NO_DATA_OUTCOME, type CheckOutcome } from './report';
import type { EndpointProbes, Probe } from './sendProbe';

const MAX_CLOCK_SKEW_MS = 120_000;

const TIME_FIELDS: Partial<Record<ReadEndpoint, { listField?: string; fields: string[] }>> = {
  status: { fields: ['serverTime', 'lastScanAt', 'nextScanAt'] },
  account: { fields: ['asOf'] },
  orders: { fields: ['submittedAt'] },
  signals: { listField: 'items', fields: ['createdAt'] },
  performance: { listField: 'equityCurve', fields: ['t'] },
  logs: { listField: 'items', fields: ['ts'] },
};

export function checkClock({ status }: EndpointProbes): CheckOutcome {
  if (!status?.model) return NO_DATA_OUTCOME;
  const { serverTime } = status.model;
  const deviceTime = status.startTime + status.latencyMs / 2;
  const skewMs = Math.abs(serverTime - deviceTime);
  const direction = serverTime > deviceTime ? 'ahead of' : 'behind';
  const problem = {
    path: '/status serverTime',
    expected: `about ${new Date(deviceTime).toISOString().slice(0, 19)}Z`,
    received: describeValue(getValueAtPath(status.response?.json, ['serverTime'])),
  };
  return createOutcome(skewMs > MAX_CLOCK_SKEW_MS ? [problem] : [], {
    passed: 'Within 2 minutes of this device',
    warning: `${formatDuration(skewMs)} ${direction} this device`,
    help: 'One of the two clocks is wrong, or the engine labels its local time as UTC.',
  });
}

/** Reports each field once, at its first row: one serializer writes every row. */
function findTimesWithoutOffset({ endpoint, response }: Probe): Problem[] {
  const json = response?.json;
  const { listField, fields = [] } = TIME_FIELDS[endpoint] ?? {};
  const listPath = listField && !Array.isArray(json) ? [listField] : [];
  const rows = getValueAtPath(json, listPath);
  const rowPaths = Array.isArray(rows) ? rows.map((_row, index) => [...listPath, index]) : [[]];

  return fields
    .map((field) =>
      rowPaths
        .map((rowPath) => [...rowPath, field])
        .find((path) => parseTimestamp(getValueAtPath(json, path))?.offsetMs === null),
    )
    .filter((path) => path !== undefined)
    .map((path) => ({
      path: `/${endpoint} ${formatPath(path)}`,
      expected: 'a time with an offset',
      received: describeValue(getValueAtPath(json, path)),
    }));
}

export function checkTimeOffsets(probes: EndpointProbes): CheckOutcome {
  const readableProbes = Object.values(probes).filter((probe) => probe.model);
  if (readableProbes.length === 0) return NO_DATA_OUTCOME;
  return createOutcome(readableProbes.flatMap(findTimesWithoutOffset), {
    passed: 'Times have an offset',
    warning: 'Some times have no offset',
    help: 'The app reads them as UTC. End each time with Z, or an offset such as -05:00.',
  });
}

import { describeValue } from '@/model/parsing/validation';
import { createOutcome, NO_DATA_OUTCOME, type CheckOutcome } from './report';
import type { EndpointProbes } from './sendProbe';

export function checkCaching(probes: EndpointProbes): CheckOutcome {
  const responses = Object.values(probes).flatMap(({ endpoint, response }) =>
    response ? [{ endpoint, header: response.headers.get('Cache-Control') ?? undefined }] : [],
  );
  if (responses.length === 0) return NO_DATA_OUTCOME;

  // One middleware usually sets the header, so endpoints with the same value share a problem.
  const problems = [...new Set(responses.map(({ header }) => header))]
    .filter((header) => !header?.toLowerCase().includes('no-store'))
    .map((header) => ({
      path: responses
        .filter((response) => response.header === header)
        .map(({ endpoint }) => `/${endpoint}`)
        .join(', '),
      expected: 'Cache-Control: no-store',
      received: describeValue(header),
    }));
  return createOutcome(problems, {
    passed: 'Responses are marked no-store',
    warning: 'Responses can be cached',
    help: 'A proxy could keep your figures, or serve old ones as current.',
  });
}

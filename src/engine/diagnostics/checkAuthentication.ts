import type { Problem } from '@/model/parsing/validation';
import { createOutcome, NO_DATA_OUTCOME, type CheckOutcome } from './report';
import {
  createRequestProblem,
  sendProbe,
  type EndpointProbes,
  type ProbeTarget,
} from './sendProbe';

const INVALID_TOKEN = 'check-engine-invalid-token';

/** Keeps the extra headers, so that the request passes a proxy and tests the engine behind it. */
function replaceToken(target: ProbeTarget, token: string): ProbeTarget {
  const { token: realToken, extraHeaders } = target.credentials;
  const headersWithoutToken = extraHeaders.filter(
    ({ value }) => !value.split(' ').includes(realToken),
  );
  return { ...target, credentials: { token, extraHeaders: headersWithoutToken } };
}

/**
 * Sends a wrong token to each endpoint, since a guard is often added route by route. One request
 * has no token, for a guard that checks the header only when it is present.
 */
export async function checkAuthentication(
  probes: EndpointProbes,
  target: ProbeTarget,
): Promise<CheckOutcome> {
  const answeredProbes = Object.values(probes).filter((probe) => probe.response);
  if (!answeredProbes[0]) return NO_DATA_OUTCOME;
  const attempts = [
    { endpoint: answeredProbes[0].endpoint, token: '' },
    ...answeredProbes.map(({ endpoint }) => ({ endpoint, token: INVALID_TOKEN })),
  ];

  const problems: Problem[] = [];
  let isUnprotected = false;
  for (const { endpoint, token } of attempts) {
    const probe = await sendProbe(replaceToken(target, token), endpoint);
    const path = `/${endpoint} with ${token ? 'a wrong' : 'no'} token`;
    if (probe.response) {
      isUnprotected = true;
      problems.push({ path, expected: 'HTTP 401', received: 'a successful response' });
    } else if (probe.error?.kind !== 'unauthorized' && probe.error?.kind !== 'forbidden') {
      problems.push({ ...createRequestProblem(probe, 'HTTP 401'), path });
    }
  }

  if (isUnprotected) {
    return {
      status: 'failed',
      summary: 'Answers without a valid token',
      problems,
      help: 'Anyone who can reach the engine may be able to use it. Check the token on every route, controls included.',
    };
  }
  return createOutcome(problems, {
    passed: 'A wrong or missing token is refused',
    warning: 'A refusal could not be confirmed',
    help: 'The app shows “Token rejected” only for HTTP 401.',
  });
}

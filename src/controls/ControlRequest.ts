import { describeEngineError } from '@/engine/describeEngineError';
import type { EngineClient } from '@/engine/EngineClient';
import { toEngineError, type EngineError } from '@/engine/EngineError';
import type { ControlAction } from '@/model/api/control';
import type { EngineStatus } from '@/model/api/status';

/** A timeout and a conflict are the 4xx statuses that do not prove that nothing ran. */
const INCONCLUSIVE_HTTP_STATUSES = [408, 409];

export interface ControlOutcome {
  /** `failed`: the control may have run. `confirmed`: a later read showed its effect. */
  status: 'pending' | 'accepted' | 'rejected' | 'failed' | 'confirmed' | 'demo';
  message: string | null;
}

export interface ControlRequest extends ControlOutcome {
  requestId: string;
  action: ControlAction;
  sentAt: number;
  /** The last known status when the request was sent. */
  statusBefore: EngineStatus | undefined;
}

function provesNotRun({ kind, details: { httpStatus = 0 } }: EngineError): boolean {
  if (kind === 'missingToken') return true;
  return httpStatus >= 400 && httpStatus < 500 && !INCONCLUSIVE_HTTP_STATUSES.includes(httpStatus);
}

/** Sends one POST and classifies the result. Never rejects, and never retries. */
export async function postControl(
  client: EngineClient,
  request: ControlRequest,
): Promise<ControlOutcome> {
  try {
    return await client.sendControl(request.action, request.requestId);
  } catch (thrown) {
    const error = toEngineError(thrown);
    const { engineMessage } = error.details;
    const { title } = describeEngineError(error);
    return {
      status: provesNotRun(error) ? 'rejected' : 'failed',
      message: engineMessage ? `${title}: ${engineMessage}` : title,
    };
  }
}

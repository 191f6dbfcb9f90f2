import { useEffect, useState } from 'react';
import { checkEngine, PENDING_REPORT } from '@/engine/diagnostics/checkEngine';
import { countChecks, summarizeReport, type Report } from '@/engine/diagnostics/report';
import type { HttpTarget } from '@/engine/http/sendRequest';
import { useAppState, useIsOffline } from '@/services/ServicesContext';
import { announceMessage } from '@/ui/feedback/toast';

export interface EngineCheck {
  report: Report;
  /** When `report` was completed, or null while it has pending checks. */
  endTime: number | null;
  isOffline: boolean;
  isRunning: boolean;
  restart: () => void;
}

type Progress = Pick<EngineCheck, 'report' | 'endTime'>;

const INITIAL_PROGRESS: Progress = { report: PENDING_REPORT, endTime: null };

function createProgress(report: Report): Progress {
  return { report, endTime: countChecks(report, 'pending') === 0 ? Date.now() : null };
}

function announceReport(report: Report): void {
  const { title, counts } = summarizeReport(report);
  announceMessage({ tone: 'accent', title, detail: counts });
}

/**
 * Checks the engine once. A check that the background or a lost network interrupts starts over,
 * because the interruption would otherwise be reported as a failure of the engine.
 */
export function useEngineCheck(target: HttpTarget): EngineCheck {
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const isOffline = useIsOffline();
  const isInBackground = useAppState() === 'background';
  const isRunning = progress.endTime === null && !isOffline && !isInBackground;

  useEffect(() => {
    if (!isRunning) return undefined;
    const controller = new AbortController();
    const abortSignal = controller.signal;
    checkEngine({ ...target, abortSignal }, (report) => setProgress(createProgress(report)))
      .then(announceReport)
      .catch((error: unknown) => {
        if (!abortSignal.aborted) throw error;
      });
    return () => controller.abort();
  }, [isRunning, target]);

  return { ...progress, isOffline, isRunning, restart: () => setProgress(INITIAL_PROGRESS) };
}

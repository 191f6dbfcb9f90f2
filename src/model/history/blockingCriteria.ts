import { CHECK_KEYS, type Signal } from '../api/signal';

const MAX_SAMPLE_SIZE = 100;

export interface BlockingCriterion {
  key: string;
  /** The signals of the sample that failed this criterion. */
  signals: Signal[];
}

export interface BlockingSummary {
  sampleSize: number;
  criteria: BlockingCriterion[];
}

/** Groups the most recent IGNORE signals by failed criterion. `signals` must be newest first. */
export function getBlockingSummary(signals: readonly Signal[]): BlockingSummary {
  const sample = signals.filter(({ action }) => action === 'IGNORE').slice(0, MAX_SAMPLE_SIZE);
  const criteria = CHECK_KEYS.map((key) => ({
    key,
    signals: sample.filter(({ checks }) =>
      checks.some((check) => check.key === key && check.result === 'fail'),
    ),
  }));
  return { sampleSize: sample.length, criteria };
}

import type { ControlAction } from '@/model/api/control';
import type { TradingMode } from '@/model/api/status';

export type SimpleAction = Exclude<ControlAction, 'flatten'>;

interface ConfirmationTexts {
  title: string;
  description: string;
  confirmLabel: string;
}

/** Completes a sentence about what the engine does. */
export function describeMode(mode: TradingMode | null): string {
  if (mode === null) return 'in its current mode, which is unknown';
  return mode === 'live' ? 'in live mode, with real money' : 'in paper mode';
}

export function describeConfirmation(
  action: SimpleAction,
  engineLabel: string,
  mode: TradingMode | null,
): ConfirmationTexts {
  switch (action) {
    case 'start':
      return {
        title: 'Start the engine?',
        description: `${engineLabel} will scan and trade ${describeMode(mode)}.`,
        confirmLabel: 'Start engine',
      };
    case 'stop':
      return {
        title: 'Stop the engine?',
        description: `${engineLabel} will stop trading ${describeMode(mode)}. Open positions stay open.`,
        confirmLabel: 'Stop engine',
      };
    case 'scan':
      return {
        title: 'Run a scan?',
        description: `${engineLabel} will scan now, and may place orders ${describeMode(mode)}.`,
        confirmLabel: 'Scan now',
      };
    case 'paper':
      return {
        title: 'Switch to paper?',
        description: `${engineLabel} will trade with simulated money. Live positions stay open at your broker.`,
        confirmLabel: 'Use paper mode',
      };
    case 'live':
      return {
        title: 'Switch to live?',
        description: `${engineLabel} will place real orders through your brokerage account. You can lose real money.`,
        confirmLabel: 'Use live mode',
      };
  }
}

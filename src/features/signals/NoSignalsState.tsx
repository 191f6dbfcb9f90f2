import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useControl } from '@/controls/useControl';
import { EmptyState } from '@/ui/feedback/EmptyState';

export function NoSignalsState(): ReactElement {
  const { label, isDisabled, isPending, onPress } = useControl('scan');
  return (
    <EmptyState
      icon={RadioTower}
      title="No signals yet — run a scan"
      help={
        isDisabled
          ? 'Run scan needs a connection to the engine.'
          : 'Every BUY, EXIT and IGNORE decision will appear here with its reasons.'
      }
      action={{ label, isDisabled, isPending, onPress }}
    />
  );
}

import { useServices } from '@/services/ServicesContext';

/** Returns `onChange` preceded by the selection haptic. */
export function useSelectionHandler<Value>(
  onChange: (value: Value) => void,
): (value: Value) => void {
  const { haptics } = useServices();
  return (value) => {
    haptics.play('selection');
    onChange(value);
  };
}

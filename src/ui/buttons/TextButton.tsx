import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowPressable } from './RowPressable';
import { Text } from '../Text';
import type { Tone } from '../theme';

export interface Action {
  label: string;
  onPress: () => void;
}

export function TextButton({
  label,
  onPress,
  tone = 'accent',
}: Action & { tone?: Tone }): ReactElement {
  return (
    <RowPressable onPress={() => onPress()} style={styles.button}>
      <Text weight="semibold" tone={tone}>
        {label}
      </Text>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

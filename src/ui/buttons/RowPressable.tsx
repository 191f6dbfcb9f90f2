import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getSpokenText } from '../getSpokenText';
import { MIN_TOUCH_SIZE, OPACITY } from '../tokens';

interface RowPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that fades while pressed. It has no animated values, so it is cheap to mount in a list. */
export function RowPressable({
  style,
  'aria-label': label,
  ...props
}: RowPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label && getSpokenText(label)}
      {...props}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});

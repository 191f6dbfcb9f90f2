import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useColors } from '../theme';
import { MIN_TOUCH_SIZE, RADIUS, TYPOGRAPHY } from '../tokens';

export interface InputBoxProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A one-line input for identifiers and searches: no autocorrection, no capitalization. */
export function InputBox({
  label,
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surface;
  const borderColor = isInvalid ? colors.negative : validBorderColor;

  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
      {leading}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  // No `lineHeight`: it misaligns the text of a one-line input on iOS. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    paddingRight: 8,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

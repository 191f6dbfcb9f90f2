import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from '../Text';

/** Android's keyboard does not learn a visible password. The iOS one types no curly quotes. */
const REVEALED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export interface TextFieldProps extends InputBoxProps {
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string;
  /** Masks the text, and adds a button labeled "Show <secretName>". */
  secretName?: string;
}

function SecretInputBox({
  secretName,
  ...props
}: InputBoxProps & { secretName: string }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <InputBox
      {...props}
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          tone="secondary"
          label={`${isRevealed ? 'Hide' : 'Show'} ${secretName}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

/** An input with its label above it, and its error or hint below. */
export function TextField({
  hint,
  error,
  secretName,
  isInvalid,
  ...props
}: TextFieldProps): ReactElement {
  const hasError = error !== undefined;
  const message = error ?? hint;
  const inputProps = { ...props, isInvalid: hasError || isInvalid, accessibilityHint: message };

  return (
    <View style={styles.field}>
      {/* The input has the same label, so a screen reader would read it twice. */}
      <Text aria-hidden variant="caption" weight="medium" tone="secondary" style={styles.text}>
        {props.label}
      </Text>
      {secretName === undefined ? (
        <InputBox {...inputProps} />
      ) : (
        <SecretInputBox {...inputProps} secretName={secretName} />
      )}
      {message !== undefined && (
        <Text
          role={hasError ? 'alert' : undefined}
          variant="caption"
          tone={hasError ? 'negative' : 'secondary'}
          style={styles.text}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 4 },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ConnectionFormValues } from '@/model/connection/connectionForm';
import { TextField, type TextFieldProps } from '@/ui/inputs/TextField';
import type { ConnectFailure } from './describeConnectFailure';
import { FailureNotice } from './FailureNotice';
import { ScrollTarget } from './FormLayout';

type FieldName = FieldPathByValue<ConnectionFormValues, string>;

interface FormFieldProps extends TextFieldProps {
  name: FieldName;
  /** The result of the last test. It is shown here if it names this field. */
  failure?: ConnectFailure | null;
  /** Drawn below the field. */
  children?: ReactNode;
}

/** A `TextField` bound to the enclosing connection form. */
export function FormField({ name, failure, children, ...props }: FormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ConnectionFormValues, FieldName>({ name });
  const [isFocused, setIsFocused] = useState(false);
  const hasFailure = failure?.fieldName === name;

  return (
    <ScrollTarget isActive={isFocused || hasFailure} style={styles.field}>
      <TextField
        {...props}
        ref={ref}
        value={value}
        error={error?.message}
        isInvalid={hasFailure}
        // Closing the keyboard between two fields would make the form jump.
        submitBehavior={props.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
      />
      {hasFailure && <FailureNotice failure={failure} />}
      {children}
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/format/numbers';
import type { Credentials } from '@/model/connection/connection';
import { findHeader, type ConnectionFormValues } from '@/model/connection/connectionForm';
import { Button } from '@/ui/buttons/Button';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/buttons/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Text } from '@/ui/Text';
import { FormField } from './FormField';

interface AdvancedSectionProps {
  /** The saved headers that may be sent to the URL in the form. */
  reusableHeaders: Credentials['extraHeaders'];
}

interface HeaderFieldsProps extends AdvancedSectionProps {
  index: number;
  onRemove: () => void;
}

function HeaderFields({ index, reusableHeaders, onRemove }: HeaderFieldsProps): ReactElement {
  const { control, setFocus } = useFormContext<ConnectionFormValues>();
  const headerName = useWatch({ control, name: `extraHeaders.${index}.name` });
  const rowNumber = index + 1;
  return (
    <>
      <FormField
        name={`extraHeaders.${index}.name`}
        label={`Header ${rowNumber} name`}
        placeholder="X-Header-Name"
        keyboardType="ascii-capable"
        returnKeyType="next"
        onSubmitEditing={() => setFocus(`extraHeaders.${index}.value`)}
        trailing={
          <IconButton
            icon={Trash}
            tone="secondary"
            label={`Remove header ${rowNumber}`}
            onPress={onRemove}
          />
        }
      />
      <FormField
        name={`extraHeaders.${index}.value`}
        label={`Header ${rowNumber} value`}
        secretName={`value ${rowNumber}`}
        placeholder={findHeader(reusableHeaders, headerName) && 'Keep the saved value'}
        returnKeyType="done"
      />
    </>
  );
}

/** The collapsible list of extra request headers. */
export function AdvancedSection({ reusableHeaders }: AdvancedSectionProps): ReactElement {
  const { fields, append, remove } = useFieldArray<ConnectionFormValues>({ name: 'extraHeaders' });
  const { errors } = useFormState<ConnectionFormValues>();
  const [state, setState] = useState<'initial' | 'expanded' | 'collapsed'>('initial');
  const isExpanded = state === 'expanded';
  const hasInitialHeaders = state === 'initial' && fields.length > 0;
  // Stored, not derived, so that the section stays open when typing corrects the error.
  if (!isExpanded && (hasInitialHeaders || errors.extraHeaders)) setState('expanded');

  return (
    <View>
      <RowPressable
        aria-expanded={isExpanded}
        onPress={() => setState(isExpanded ? 'collapsed' : 'expanded')}
        style={[layoutStyles.row, styles.inset]}
      >
        <Text weight="medium" style={layoutStyles.fill}>
          Advanced
        </Text>
        {fields.length > 0 && <Text tone="secondary">{formatCount(fields.length, 'header')}</Text>}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondary" />
      </RowPressable>
      {isExpanded && (
        <View style={styles.column}>
          <Text variant="caption" tone="secondary" style={styles.inset}>
            Extra headers for a proxy such as Cloudflare Access. Like the token, they stay in the
            keychain and are sent only to this address.
          </Text>
          {fields.map(({ id }, index) => (
            <View key={id} style={styles.column}>
              {index > 0 && <Divider />}
              <HeaderFields
                index={index}
                reusableHeaders={reusableHeaders}
                onRemove={() => remove(index)}
              />
            </View>
          ))}
          <Button
            label="Add header"
            variant="secondary"
            isCompact
            onPress={() => append({ name: '', value: '' })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: 4 },
  column: { gap: 14 },
});

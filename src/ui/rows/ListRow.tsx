import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { RowPressable } from '../buttons/RowPressable';
import { Switch } from '../inputs/Switch';
import { Text } from '../Text';
import { useColors, type Tone } from '../theme';
import { useSelectionHandler } from '../inputs/useSelectionHandler';

interface RowLabelProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  detail?: string;
  detailTone?: Tone;
}

function RowLabel({
  label,
  icon,
  tone,
  detail,
  detailTone = 'secondary',
}: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'secondary'} />}
      <View style={layoutStyles.fill}>
        <Text weight="medium" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone={detailTone}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  onPress: () => void;
  value?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner instead of the chevron. */
  isPending?: boolean;
}

export function ListRow({
  onPress,
  value,
  hasChevron = true,
  isDisabled,
  isPending,
  ...labelProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <RowPressable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-busy={isPending}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {value !== undefined && <Text tone="secondary">{value}</Text>}
      {isPending && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {hasChevron && !isPending && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </RowPressable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const selectValue = useSelectionHandler(onChange);
  return (
    <RowPressable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.detail}
      aria-checked={isOn}
      onPress={() => selectValue(!isOn)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <Switch isOn={isOn} />
    </RowPressable>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  card: { paddingVertical: 0, gap: 0 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layoutStyles';
import { RowPressable } from '../buttons/RowPressable';
import { Skeleton, TextSkeleton } from '../feedback/Skeleton';
import { Text } from '../Text';
import { useColors, type Tone } from '../theme';
import { RADIUS } from '../tokens';
import { useIsTextLarge } from '../useIsTextLarge';

const BADGE_DIAMETER = 28;
const COLLAPSED_LINE_COUNT = 2;

interface TimelineRowProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A string or nested text. */
  title: ReactNode;
  /** A string or nested text. */
  subtitle: ReactNode;
  time: string;
  /** Draws the line to the next row. */
  hasConnector: boolean;
  /** Shows the whole text and makes it selectable. Undefined for a row that does not expand. */
  isExpanded?: boolean;
  /** Must keep the order of the visible text, which is what a voice control user says. */
  accessibilityLabel: string;
  onPress: () => void;
  testID?: string;
}

/** Without an `onLongPress` handler, the long press that selects text would also call `onPress`. */
function ignoreLongPress(): void {
  return;
}

export function TimelineRow({
  icon,
  tone,
  title,
  subtitle,
  time,
  hasConnector,
  isExpanded,
  accessibilityLabel,
  onPress,
  testID,
}: TimelineRowProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const textProps = isExpanded ? { selectable: true } : { numberOfLines: COLLAPSED_LINE_COUNT };

  return (
    <RowPressable
      testID={testID}
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      onLongPress={isExpanded ? ignoreLongPress : undefined}
      style={styles.row}
    >
      <View style={styles.badgeColumn}>
        <IconBadge icon={icon} tone={tone} />
        {hasConnector && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={styles.texts}>
        <View style={!isTextLarge && styles.titleLine}>
          <Text {...textProps} weight="medium" style={!isTextLarge && layoutStyles.fill}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" isTabular style={styles.time}>
            {time}
          </Text>
        </View>
        <Text {...textProps} variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </View>
    </RowPressable>
  );
}

export function TimelineSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={BADGE_DIAMETER} height={BADGE_DIAMETER} radius={RADIUS.pill} />
          <View style={styles.texts}>
            <TextSkeleton variant="body" width={index % 2 === 0 ? '72%' : '58%'} />
            <TextSkeleton variant="caption" width="44%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  badgeColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 1, marginVertical: 4 },
  texts: { flex: 1, gap: 2, paddingTop: 3, paddingBottom: 18 },
  titleLine: { flexDirection: 'row', gap: 12 },
  time: { marginTop: 1 },
});

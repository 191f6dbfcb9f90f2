import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '@/components/AmountFormat';
import { getPositionHref } from '@/components/routes';
import { formatSignedPercent } from '@/format/numbers';
import { formatEnumValue } from '@/format/text';
import { checkUnrealizedPnlPercent } from '@/model/figures/displayChecks';
import type { Position } from '@/model/api/position';
import { ChangeFlash } from '@/ui/feedback/ChangeFlash';
import { getSpokenText } from '@/ui/getSpokenText';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Text } from '@/ui/Text';
import { getSignTone } from '@/ui/theme';
import { describePnlConflict } from '../describePnlConflict';
import { rowStyles } from './rowStyles';

/** At this scale, −$123,456,789.01 still fits on one line of a 320 pt screen. */
const MAX_PNL_FONT_SCALE = 1.8;

/** The fields are separate props, so that `memo` compares their values and not an object's identity. */
interface PositionRowProps extends Position {
  positionKey: string;
}

export const PositionRow = memo(function PositionRow({
  positionKey,
  ...position
}: PositionRowProps): ReactElement {
  const router = useRouter();
  const { formatAmount, formatPrice, formatQuantity } = useAmountFormat();
  const { value: pnlPercent, conflictingValue } = checkUnrealizedPnlPercent(position);
  const size = `${formatEnumValue(position.side)} ${formatQuantity(position.qty)}`;
  const averagePrice = formatPrice(position.avgPrice);
  const lastPrice = formatPrice(position.lastPrice);
  const pnl = formatAmount(position.unrealizedPnl, { isSigned: true });
  const percent = formatSignedPercent(pnlPercent);
  const note = conflictingValue === null ? null : describePnlConflict(conflictingValue);

  return (
    <RowPressable
      testID="position-row"
      onPress={() => router.navigate(getPositionHref(positionKey))}
      style={rowStyles.row}
    >
      <View style={rowStyles.titleLine}>
        <Text variant="heading" style={rowStyles.symbol}>
          {position.symbol}
        </Text>
        <Text weight="medium" isTabular>
          <Text variant="caption" tone="secondary">
            {'last '}
          </Text>
          {lastPrice}
        </Text>
        <View style={styles.pnlColumn}>
          <ChangeFlash value={position.unrealizedPnl} itemKey={positionKey}>
            <Text
              variant="heading"
              tone={getSignTone(position.unrealizedPnl)}
              isTabular
              aria-label={`unrealized P/L ${getSpokenText(pnl)}`}
              maxFontSizeMultiplier={MAX_PNL_FONT_SCALE}
            >
              {pnl}
            </Text>
          </ChangeFlash>
        </View>
      </View>
      <View style={rowStyles.detailLine}>
        <Text variant="caption" tone="secondary" isTabular style={rowStyles.details}>
          {`${size} · avg\u00A0${averagePrice}`}
        </Text>
        <Text variant="caption" tone={getSignTone(pnlPercent)} isTabular>
          {percent}
        </Text>
      </View>
      {note !== null && (
        <Text variant="label" tone="warning">
          {note}
        </Text>
      )}
    </RowPressable>
  );
});

const styles = StyleSheet.create({
  // Aligns the last prices of rows whose P/L is under 10,000.
  pnlColumn: { minWidth: 96, alignItems: 'flex-end' },
});

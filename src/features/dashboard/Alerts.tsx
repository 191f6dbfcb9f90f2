import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerClockValue } from '@/components/useServerClockValue';
import { formatCount } from '@/format/numbers';
import { getAlerts, isScanOverdue } from '@/model/alerts';
import { useSecondaryRisk, useStatus } from '@/queries/engineQueries';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layoutStyles';
import { RowPressable } from '@/ui/buttons/RowPressable';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { AlertRow } from './AlertRow';

/** The most severe alert, and a count that expands to the others. */
export function Alerts(): ReactElement | null {
  const colors = useColors();
  const status = useStatus().data;
  const risk = useSecondaryRisk();
  const hasOverdueScan = useServerClockValue(isScanOverdue) ?? false;
  const [isExpanded, setIsExpanded] = useState(false);

  const [firstAlert, ...otherAlerts] = getAlerts({
    status,
    hasOverdueScan,
    risk: risk.error ? 'failed' : risk.data,
  });
  if (!firstAlert) return null;

  return (
    <View style={styles.alerts}>
      <View style={styles.firstRow}>
        <View style={layoutStyles.fill}>
          <AlertRow alert={firstAlert} />
        </View>
        {otherAlerts.length > 0 && (
          <RowPressable
            aria-label={formatCount(otherAlerts.length, 'more alert')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[styles.count, { backgroundColor: colors.surface }]}
          >
            {isExpanded ? (
              <Icon icon={ChevronUp} />
            ) : (
              <Text weight="semibold">+{otherAlerts.length}</Text>
            )}
          </RowPressable>
        )}
      </View>
      {isExpanded && otherAlerts.map((alert) => <AlertRow key={alert.kind} alert={alert} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { gap: 8 },
  firstRow: { flexDirection: 'row', gap: 8 },
  count: { borderRadius: RADIUS.field, alignItems: 'center', justifyContent: 'center' },
});

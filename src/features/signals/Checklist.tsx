import CheckIcon from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '@/format/numbers';
import { describeCheckResults, getCheckLabel, getChecklist } from '@/model/history/checklist';
import { CHECK_KEYS, type Check } from '@/model/api/signal';
import { IconBadge } from '@/ui/IconBadge';
import { layoutStyles } from '@/ui/layoutStyles';
import { ListCard } from '@/ui/rows/ListRow';
import { Text } from '@/ui/Text';

const RESULT_STYLES = {
  pass: { label: 'Pass', icon: CheckIcon, tone: 'positive' },
  fail: { label: 'Fail', icon: X, tone: 'negative' },
  na: { label: 'n/a', icon: Minus, tone: 'secondary' },
} as const;

function CheckRow({ check }: { check: Check }): ReactElement {
  const result = RESULT_STYLES[check.result];
  const tone = CHECK_KEYS.some((key) => key === check.key) ? result.tone : 'secondary';
  const label = getCheckLabel(check.key);
  const isReported = check.result !== 'na' || check.value !== null;
  const note = check.note ?? (isReported ? '' : 'Not reported');

  return (
    <View
      accessible
      role="group"
      aria-label={[label, result.label, check.value, note].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <IconBadge icon={result.icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <Text weight="medium">{label}</Text>
        {note !== '' && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </View>
      <View style={styles.result}>
        <Text weight="medium" isTabular style={styles.resultText}>
          {check.value ?? UNKNOWN_VALUE}
        </Text>
        <Text variant="caption" tone={tone} style={styles.resultText}>
          {result.label}
        </Text>
      </View>
    </View>
  );
}

export function Checklist({ checks }: { checks: readonly Check[] }): ReactElement {
  return (
    <>
      <View style={[layoutStyles.spreadRow, styles.header]}>
        <Text role="heading" variant="heading">
          Checklist
        </Text>
        <Text variant="caption" tone="secondary">
          {describeCheckResults(checks)}
        </Text>
      </View>
      <ListCard>
        {getChecklist(checks).map((check, index) => (
          <CheckRow key={index} check={check} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 8 },
  row: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  result: { maxWidth: '45%' },
  resultText: { textAlign: 'right' },
});

import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import Radar from 'lucide-react-native/icons/radar';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ControlAction } from '@/model/api/control';
import type { DisabledReason } from '@/model/controlRules';
import { useFreshStatus } from '@/queries/engineQueries';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { layoutStyles } from '@/ui/layoutStyles';
import { ScalePressable } from '@/ui/buttons/ScalePressable';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { FlattenSummary } from './flatten/FlattenSummary';
import { LastOutcome } from './LastOutcome';
import { useControl } from './useControl';

const DISABLED_REASON_TEXTS: Partial<Record<DisabledReason, string>> = {
  offline: 'Disabled without a network',
  statusUnavailable: 'Run scan needs a fresh status',
  alreadyPaper: 'Already in paper mode',
};

interface ControlButtonProps {
  action: ControlAction;
  icon: LucideIcon;
  tone?: Tone;
}

function ControlButton({ action, icon, tone = 'primary' }: ControlButtonProps): ReactElement {
  const { label, isDisabled, isPending, onPress } = useControl(action);
  const isTextLarge = useIsTextLarge();
  return (
    <ScalePressable
      disabled={isDisabled}
      aria-busy={isPending}
      onPress={onPress}
      style={[styles.button, isTextLarge && styles.wideButton]}
    >
      <IconBadge
        icon={icon}
        tone={isDisabled ? 'secondary' : tone}
        size="large"
        isPending={isPending}
      />
      <Text variant="caption" weight="medium" style={layoutStyles.centeredText}>
        {label}
      </Text>
    </ScalePressable>
  );
}

export function ControlsCard(): ReactElement {
  const isStopped = useFreshStatus()?.state === 'stopped';
  const scanReason = useControl('scan').disabledReason;
  const paperReason = useControl('paper').disabledReason;
  const disabledReason = scanReason ?? paperReason;

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.spreadRow}>
        <Text role="heading" variant="heading">
          Controls
        </Text>
        {disabledReason && (
          <Text variant="caption" tone="secondary">
            {DISABLED_REASON_TEXTS[disabledReason]}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {/* The keys end a press on Stop, instead of completing it on Start, if the state changes. */}
        {isStopped ? (
          <ControlButton key="start" action="start" icon={Play} />
        ) : (
          <ControlButton key="stop" action="stop" icon={Square} />
        )}
        <ControlButton action="scan" icon={Radar} />
        <ControlButton action="paper" icon={FileText} />
        <ControlButton action="flatten" icon={CircleX} tone="negative" />
      </View>
      <LastOutcome />
      <FlattenSummary />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tighter than other cards, so that an outcome and flatten progress fit below an alert.
  card: { paddingVertical: 14, gap: 8 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    marginTop: 4,
    marginHorizontal: -8,
  },
  button: { width: '25%', alignItems: 'center', gap: 8, paddingHorizontal: 2 },
  wideButton: { width: '50%' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../buttons/Button';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import type { Action } from '../buttons/TextButton';
import type { Tone } from '../theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  help: string;
  tone?: Tone;
  action?: Action & { isDisabled?: boolean; isPending?: boolean };
}

/** Fills its parent with a centered message: an empty list, or a failure of a whole screen. */
export function EmptyState({ icon, title, help, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size="hero" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={layoutStyles.centeredText}>
          {title}
        </Text>
        <Text tone="secondary" style={layoutStyles.centeredText}>
          {help}
        </Text>
      </View>
      {action && <Button {...action} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28, gap: 18 },
  texts: { alignSelf: 'stretch', gap: 8 },
});

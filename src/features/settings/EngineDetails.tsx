import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/session/SessionContext';
import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

interface EngineSummaryProps {
  icon: LucideIcon;
  detail: string;
  /** Drawn at the end of the row. */
  children?: ReactNode;
}

export function EngineSummary({ icon, detail, children }: EngineSummaryProps): ReactElement {
  const { label } = useSession();
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone="primary" size="medium" />
      <View accessible style={layoutStyles.fill}>
        <Text variant="heading">{label}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function EngineAddress({ baseUrl }: { baseUrl: string }): ReactElement {
  const isEncrypted = baseUrl.startsWith('https:');
  return (
    <View accessible style={styles.row}>
      {isEncrypted ? (
        <Icon icon={Lock} tone="secondary" />
      ) : (
        <Icon icon={LockOpen} tone="warning" />
      )}
      <View style={layoutStyles.fill}>
        <Text selectable tone="secondary">
          {baseUrl}
        </Text>
        {!isEncrypted && (
          <Text variant="caption" tone="warning">
            The token is sent unencrypted
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, flexDirection: 'row', alignItems: 'center', gap: 12 },
});

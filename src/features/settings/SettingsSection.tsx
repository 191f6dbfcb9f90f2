import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

interface SettingsSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="caption" weight="medium" tone="secondary" style={styles.text}>
          {title}
        </Text>
      )}
      <ListCard>{children}</ListCard>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginBottom: 6 },
  text: { paddingHorizontal: 4 },
});

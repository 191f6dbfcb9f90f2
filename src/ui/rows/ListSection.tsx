import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from './ListRow';
import { Text } from '../Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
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

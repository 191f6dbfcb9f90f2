import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layoutStyles';
import { Screen } from '../Screen';
import { Text } from '../Text';
import type { Tone } from '../theme';
import { SPACING } from '../tokens';

interface MessageScreenProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  help: string;
  /** The actions, drawn at the bottom. */
  children: ReactNode;
}

/** A whole screen without a header: one centered message, and what can be done about it. */
export function MessageScreen({
  icon,
  tone,
  title,
  help,
  children,
}: MessageScreenProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.screenMargin;
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.message}>
          <IconBadge icon={icon} tone={tone} size="hero" />
          <Text role="heading" variant="title" style={[layoutStyles.centeredText, styles.title]}>
            {title}
          </Text>
          <Text tone="secondary" style={layoutStyles.centeredText}>
            {help}
          </Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenMargin, gap: SPACING.cardGap },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16, gap: 10 },
  title: { marginTop: 10 },
});

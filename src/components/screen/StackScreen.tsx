import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES } from '@/ui/fontScale';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';
import { BackButton } from './BackButton';
import { ConnectionBanner } from './ConnectionBanner';
import { LastUpdatedLabel } from './LastUpdatedLabel';
import { ModeChip } from '../ModeChip';

interface StackScreenProps {
  title: string;
  /** The `staleDataTime` of the screen's main query. A screen without one has no banner. */
  staleDataTime?: number | null;
  children: ReactNode;
}

/** The frame of a pushed screen: Back, its title, the mode and the connection banner. */
export function StackScreen({ title, staleDataTime, children }: StackScreenProps): ReactElement {
  return (
    <Screen>
      <View style={styles.header}>
        <View style={[styles.side, styles.start]}>
          <BackButton />
        </View>
        <View style={styles.title}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}
            style={styles.titleText}
          >
            {title}
          </Text>
          {typeof staleDataTime === 'number' && <LastUpdatedLabel time={staleDataTime} />}
        </View>
        <View style={[styles.side, styles.end]}>
          <ModeChip />
        </View>
      </View>
      {staleDataTime !== undefined && <ConnectionBanner staleDataTime={staleDataTime} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 12, flexDirection: 'row', alignItems: 'center', gap: 8 },
  // Equal minimum widths center the title.
  side: { minWidth: 76 },
  start: { alignItems: 'flex-start', paddingLeft: 4 },
  end: { alignItems: 'flex-end', paddingRight: SPACING.screenMargin },
  title: { flex: 1, alignItems: 'center' },
  // Wraps, because a title can be a symbol, which is never truncated.
  titleText: { alignSelf: 'stretch', textAlign: 'center' },
});

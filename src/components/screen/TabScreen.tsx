import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/buttons/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';
import { ConnectionBanner } from './ConnectionBanner';
import { LastUpdatedLabel } from './LastUpdatedLabel';
import { ModeChip } from '../ModeChip';

interface TabScreenProps {
  title: string | ReactElement;
  /** The `staleDataTime` of the screen's main query. */
  staleDataTime: number | null;
  children: ReactNode;
}

/** The frame of a tab: its title, the mode, the Settings button and the connection banner. */
export function TabScreen({ title, staleDataTime, children }: TabScreenProps): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <View style={styles.header}>
        <View style={layoutStyles.fill}>
          {typeof title === 'string' ? (
            <>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {staleDataTime !== null && <LastUpdatedLabel time={staleDataTime} />}
            </>
          ) : (
            title
          )}
        </View>
        <View style={layoutStyles.row}>
          <ModeChip />
          <IconButton
            icon={Settings}
            label="Settings"
            hasBackground
            onPress={() => router.navigate('/settings')}
          />
        </View>
      </View>
      <ConnectionBanner staleDataTime={staleDataTime} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The height includes the line for `LastUpdatedLabel`, so that nothing moves when it appears.
  header: {
    minHeight: 62,
    paddingTop: 6,
    paddingHorizontal: SPACING.screenMargin,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
  },
  title: { marginTop: 5, marginBottom: -2 },
});

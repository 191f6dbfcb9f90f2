import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showStorageFailure } from '@/components/showStorageFailure';
import { useSessionActions } from '@/session/SessionContext';
import { Button } from '@/ui/buttons/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';
import { WelcomeIllustration } from './WelcomeIllustration';

/** In a shorter window, the display-size headline would push the disclaimer off the screen. */
const MIN_DISPLAY_WINDOW_HEIGHT = 640;

export function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const { enterDemo } = useSessionActions();
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const isWindowShort = useWindowDimensions().height < MIN_DISPLAY_WINDOW_HEIGHT;
  const isTextLarge = useIsTextLarge();

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <WelcomeIllustration />
        <View style={styles.body}>
          <View style={styles.group}>
            <Text role="heading" variant={isWindowShort || isTextLarge ? 'title' : 'display'}>
              {'Your engine,\nin your pocket.'}
            </Text>
            <Text variant="heading" weight="regular" tone="secondary">
              Watch and control the trading engine that you host yourself.
            </Text>
          </View>
          <View style={styles.group}>
            <Button label="Connect engine" onPress={() => router.navigate('/connect')} />
            <Button
              label="Explore Demo"
              variant="secondary"
              onPress={() =>
                void enterDemo().catch(() => showStorageFailure('Couldn’t start the demo'))
              }
            />
          </View>
          <Text variant="caption" tone="secondary">
            Not financial advice. Trading carries a risk of loss and no outcome is guaranteed.
            Simulated backtest results are hypothetical.
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { paddingHorizontal: 20, gap: 20 },
  group: { gap: 10 },
});

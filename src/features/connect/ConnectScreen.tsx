import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/screen/BackButton';
import { Screen } from '@/ui/Screen';
import { SheetHost } from '@/ui/sheet/SheetHost';
import { Text } from '@/ui/Text';
import { ConnectionForm } from './ConnectionForm';

/** The first connection. There is no session yet, so the screen hosts its own sheet. */
export function ConnectScreen(): ReactElement {
  return (
    <SheetHost>
      <Screen>
        <View style={styles.header}>
          <BackButton />
        </View>
        <ConnectionForm saved={null}>
          <View style={styles.introduction}>
            <Text role="heading" variant="title">
              Connect engine
            </Text>
            <Text tone="secondary">The token stays in this phone’s keychain.</Text>
          </View>
        </ConnectionForm>
      </Screen>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingLeft: 4, paddingVertical: 6 },
  introduction: { gap: 6, paddingBottom: 4 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

// The three texts share one line, which limits their size.
const TEXT_PROPS = { variant: 'label', tone: 'secondary', maxFontSizeMultiplier: 1.3 } as const;

interface DateAxisProps {
  firstDate?: string;
  caption: string;
  lastDate?: string;
}

/** The line below a chart: its first and last date, and what lies between them. */
export function DateAxis({ firstDate, caption, lastDate }: DateAxisProps): ReactElement {
  return (
    <View accessible style={layoutStyles.row}>
      <Text {...TEXT_PROPS}>{firstDate}</Text>
      <Text {...TEXT_PROPS} style={styles.caption}>
        {caption}
      </Text>
      <Text {...TEXT_PROPS}>{lastDate}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, textAlign: 'center' },
});

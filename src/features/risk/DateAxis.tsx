import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

interface DateAxisProps {
  firstDate?: string;
  caption: string;
  lastDate?: string;
}

/** The line below a chart: its first and last date, and what lies between them. */
export function DateAxis({ firstDate, caption, lastDate }: DateAxisProps): ReactElement {
  return (
    <View accessible style={layoutStyles.spreadRow}>
      {[firstDate, caption, lastDate].map((text, index) => (
        <Text key={index} variant="label" tone="secondary">
          {text}
        </Text>
      ))}
    </View>
  );
}

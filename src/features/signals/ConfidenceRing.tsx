import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatConfidence } from '@/format/numbers';
import { Text } from '@/ui/Text';
import { useColors, useToneColor } from '@/ui/theme';

const DIAMETER = 92;
const STROKE_WIDTH = 6;
const CENTER = DIAMETER / 2;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

export function ConfidenceRing({ confidence }: { confidence: number }): ReactElement {
  const trackColor = useColors().border;
  const arcColor = useToneColor('accent');
  // The ring grows with the text inside it.
  const size = DIAMETER * useWindowDimensions().fontScale;
  const text = formatConfidence(confidence);

  return (
    <View accessible role="img" aria-label={`Confidence ${text} of 100`}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}
        fill="none"
        strokeWidth={STROKE_WIDTH}
      >
        <Circle {...CIRCLE_PROPS} stroke={trackColor} />
        {confidence > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={arcColor}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * confidence) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.texts]}>
        <Text variant="figure" isTabular>
          {text}
        </Text>
        <Text variant="label" weight="regular" tone="secondary">
          confidence
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', justifyContent: 'center', paddingBottom: 6 },
});

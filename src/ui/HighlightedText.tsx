import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { splitByMatches } from '@/format/matches';
import { applyOpacity, useToneColor } from './theme';

const HIGHLIGHT_OPACITY = 0.28;

interface HighlightedTextProps {
  text: string;
  searchText: string;
}

/** `text` with the matches of `searchText` marked. It must be inside a `Text`. */
export function HighlightedText({ text, searchText }: HighlightedTextProps): ReactNode {
  const color = useToneColor('primary');
  const backgroundColor = applyOpacity(useToneColor('accent'), HIGHLIGHT_OPACITY);
  return splitByMatches(text, searchText).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={{ color, backgroundColor }}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActivityQuery } from '@/queries/useActivity';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { PagingFooter } from '../list/PagingFooter';

/** Names the sources that have unloaded pages, and offers the next page of each. */
export function ActivityGap({ activity }: { activity: ActivityQuery }): ReactElement {
  const borderColor = useColors().border;
  const { signals, logs } = activity.sources;
  const subjects = [signals.paging.hasMore && 'signals', logs.paging.hasMore && 'log entries'];
  return (
    <View style={[styles.gap, { borderColor }]}>
      <Text variant="caption" tone="secondary" style={layoutStyles.centeredText}>
        Older {subjects.filter(Boolean).join(' and ')} are not loaded.
      </Text>
      <PagingFooter paging={activity.paging} label="Load older entries" />
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    marginBottom: SPACING.cardPadding,
    paddingTop: 12,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});

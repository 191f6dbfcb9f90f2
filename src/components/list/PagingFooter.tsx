import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsEngineOffline } from '@/queries/useEngineQuery';
import type { Paging } from '@/queries/usePaging';
import { Button } from '@/ui/buttons/Button';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import { ErrorNotice } from '../query/EngineErrorViews';

interface PagingFooterProps {
  paging: Paging;
  /** The button's label, such as "Load older entries". */
  label: string;
}

/** The end of a paged list: the button for the next page, or its error. Nothing on the last page. */
export function PagingFooter({ paging, label }: PagingFooterProps): ReactElement | null {
  const isOffline = useIsEngineOffline();
  const { hasMore, isLoading, error, loadMore } = paging;
  if (!hasMore) return null;

  if (error && !isLoading && !isOffline) {
    return (
      <View style={styles.footer}>
        <ErrorNotice error={error} onRetry={loadMore} />
      </View>
    );
  }
  return (
    <View style={[styles.footer, styles.centered]}>
      <Button
        label={label}
        variant="secondary"
        isCompact
        isPending={isLoading}
        isDisabled={isOffline}
        onPress={loadMore}
      />
      {isOffline && (
        <Text variant="caption" tone="secondary" style={layoutStyles.centeredText}>
          Available when the phone is back online.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: 12, gap: 8 },
  centered: { alignItems: 'center' },
});

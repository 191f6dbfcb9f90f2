import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useRefresh } from '@/queries/useRefresh';
import { useColors } from '@/ui/theme';

/** The `refreshControl` of a screen's scroll view. Only a pull shows the spinner, never a poll. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

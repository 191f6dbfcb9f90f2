import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StackScreen } from '@/components/screen/StackScreen';
import { TabScreen } from '@/components/screen/TabScreen';
import { ControlsCard } from '@/controls/ControlsCard';
import { EmptyState } from '@/ui/feedback/EmptyState';

/** Includes Controls, because the screen that failed can be Dashboard. */
function RecoveryContent({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="This screen could not be shown"
        help="The problem is in the app. Your engine is not affected, and the controls still work."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
      <ControlsCard />
    </ScreenScrollView>
  );
}

/** Replaces a tab that threw while rendering. */
export function TabRecovery(props: ErrorBoundaryProps): ReactElement {
  return (
    <TabScreen title="Problem" staleDataTime={null}>
      <RecoveryContent {...props} />
    </TabScreen>
  );
}

/** Replaces a pushed screen that threw while rendering. */
export function StackRecovery(props: ErrorBoundaryProps): ReactElement {
  return (
    <StackScreen title="Problem" staleDataTime={null}>
      <RecoveryContent {...props} />
    </StackScreen>
  );
}

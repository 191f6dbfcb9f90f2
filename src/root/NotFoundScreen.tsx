import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="Screen not found"
        help="This link doesn’t lead to any screen in the app. Nothing was sent to your engine."
        action={{ label: 'Back to the app', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

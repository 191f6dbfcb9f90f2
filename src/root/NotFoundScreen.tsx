import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { Button } from '@/ui/buttons/Button';
import { MessageScreen } from '@/ui/feedback/MessageScreen';
import { DemoBanner } from './DemoBanner';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <DemoBanner>
      <MessageScreen
        icon={Unlink}
        title="Screen not found"
        help="This link doesn’t lead to any screen in the app. Nothing was sent to your engine."
      >
        <Button label="Back to the app" onPress={() => router.dismissTo('/')} />
      </MessageScreen>
    </DemoBanner>
  );
}

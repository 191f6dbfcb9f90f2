import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/feedback/Notice';
import type { ConnectFailure } from './describeConnectFailure';

export function FailureNotice({ failure }: { failure: ConnectFailure }): ReactElement {
  return (
    <Notice icon={CircleAlert} tone="negative" title={failure.title} detail={failure.detail} />
  );
}

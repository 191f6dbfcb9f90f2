import { useState, type ReactElement } from 'react';
import { StackScreen } from '@/components/screen/StackScreen';
import type { ConnectionFormValues } from '@/model/connection/connectionForm';
import type { Session } from '@/session/Session';
import { useSession } from '@/session/SessionContext';
import { Text } from '@/ui/Text';
import { ConnectionForm } from './ConnectionForm';

/**
 * The app lock unmounts this screen while the operator copies a secret from another app. The typed
 * text survives here, in memory only, until it is discarded or its session ends.
 */
const unsavedValues = new WeakMap<Session, ConnectionFormValues>();

export function EditConnectionScreen(): ReactElement | null {
  const session = useSession();
  const [restoredValues] = useState(() => unsavedValues.get(session));
  // The layout already keeps demo mode from this route.
  if (session.kind !== 'connected') return null;

  return (
    <StackScreen title="Edit connection">
      <ConnectionForm
        saved={{ ...session.connection, credentials: session.credentials }}
        restoredValues={restoredValues}
        onChange={(values) => unsavedValues.set(session, values)}
        onDiscard={() => unsavedValues.delete(session)}
      >
        <Text tone="secondary">Nothing changes until Test succeeds.</Text>
      </ConnectionForm>
    </StackScreen>
  );
}

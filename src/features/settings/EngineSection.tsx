import { useRouter } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ForgetSheet } from '@/components/ForgetSheet';
import { showStorageFailure } from '@/components/showStorageFailure';
import { UNKNOWN_VALUE } from '@/format/numbers';
import { truncateText } from '@/format/text';
import { useStatus } from '@/queries/engineQueries';
import { useSession, useSessionActions } from '@/session/SessionContext';
import { ListRow } from '@/ui/rows/ListRow';
import { TextButton } from '@/ui/buttons/TextButton';
import { EngineAddress, EngineSummary } from './EngineDetails';
import { ListSection } from '@/ui/rows/ListSection';

const MAX_VERSION_LENGTH = 24;

function ConnectionSection({ baseUrl }: { baseUrl: string }): ReactElement {
  const router = useRouter();
  const version = useStatus().data?.version;
  const [isForgetSheetOpen, setIsForgetSheetOpen] = useState(false);

  return (
    <>
      <ListSection>
        <EngineSummary
          icon={Server}
          detail={`Version ${truncateText(version ?? UNKNOWN_VALUE, MAX_VERSION_LENGTH)}`}
        >
          <TextButton label="Edit" onPress={() => router.navigate('/edit-connection')} />
        </EngineSummary>
        <EngineAddress baseUrl={baseUrl} />
        <ListRow
          icon={Stethoscope}
          label="Check engine"
          onPress={() => router.navigate('/check-engine')}
        />
        <ListRow
          icon={Trash}
          label="Forget"
          tone="negative"
          hasChevron={false}
          onPress={() => setIsForgetSheetOpen(true)}
        />
      </ListSection>
      <ForgetSheet isOpen={isForgetSheetOpen} onClose={() => setIsForgetSheetOpen(false)} />
    </>
  );
}

function DemoSection(): ReactElement {
  const { exitDemo } = useSessionActions();
  return (
    <ListSection>
      <EngineSummary icon={FlaskConical} detail="Exit the demo to connect your own." />
      <ListRow
        icon={LogOut}
        label="Exit demo"
        tone="accent"
        hasChevron={false}
        onPress={() => void exitDemo().catch(() => showStorageFailure('Couldn’t exit the demo'))}
      />
    </ListSection>
  );
}

/** What the app is connected to, and the way to leave it. */
export function EngineSection(): ReactElement {
  const session = useSession();
  return session.kind === 'demo' ? (
    <DemoSection />
  ) : (
    <ConnectionSection baseUrl={session.connection.baseUrl} />
  );
}

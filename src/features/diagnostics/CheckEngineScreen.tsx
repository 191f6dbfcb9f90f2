import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StackScreen } from '@/components/screen/StackScreen';
import { useBottomPadding } from '@/components/screen/useBottomPadding';
import { REPORT_SECTIONS } from '@/engine/diagnostics/report';
import type { HttpTarget } from '@/engine/http/sendRequest';
import { useSession } from '@/session/SessionContext';
import { ListSection } from '@/ui/rows/ListSection';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';
import { CheckRow } from './CheckRow';
import { ReportSummaryCard } from './ReportSummaryCard';
import { useEngineCheck } from './useEngineCheck';

function EngineReport({ target }: { target: HttpTarget }): ReactElement {
  const check = useEngineCheck(target);
  const nextResult = check.report.find((result) => result.status === 'pending');
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ReportSummaryCard check={check} baseUrl={target.baseUrl} />
      {REPORT_SECTIONS.map((section) => (
        <ListSection key={section} title={section}>
          {check.report
            .filter((result) => result.section === section)
            .map((result) => (
              <CheckRow
                key={result.title}
                result={result}
                isRunning={check.isRunning && result === nextResult}
              />
            ))}
        </ListSection>
      ))}
      <Text variant="caption" tone="secondary" style={styles.caption}>
        The check only reads, and never sends a control. It tries a wrong token on purpose, so your
        engine’s log will show a few refused requests.
      </Text>
    </ScrollView>
  );
}

export function CheckEngineScreen(): ReactElement {
  const session = useSession();
  return (
    <StackScreen title="Check engine">
      {session.kind === 'connected' && <EngineReport target={session.target} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin, gap: SPACING.cardGap },
  caption: { paddingHorizontal: 4 },
});

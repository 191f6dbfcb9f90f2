import Constants from 'expo-constants';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StackScreen } from '@/components/screen/StackScreen';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme';

interface Statement {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  paragraphs: string[];
}

const STATEMENTS: Statement[] = [
  {
    icon: TriangleAlert,
    tone: 'warning',
    title: 'Disclaimer',
    paragraphs: [
      'This app is not financial advice, and guarantees no outcome. Trading carries risk of loss. Simulated backtest and paper results are hypothetical.',
      'The app is not a brokerage, an advisor or a signal service. Your engine makes every decision, and trades through your own brokerage account.',
    ],
  },
  {
    icon: BellOff,
    tone: 'primary',
    title: 'Alerts',
    paragraphs: [
      'The app raises no alert while it is closed, locked or in the background. If you need to be warned then, have your engine or broker notify you.',
    ],
  },
  {
    icon: Zap,
    tone: 'primary',
    title: 'Live trading',
    paragraphs: [
      'The app never turns on live trading by itself. Your engine must allow it, and you confirm it with biometrics.',
    ],
  },
  {
    icon: ShieldCheck,
    tone: 'primary',
    title: 'Privacy',
    paragraphs: [
      'The app collects no personal data, and has no tracking, analytics or ads. It talks only to your engine.',
      'Your token and any extra headers are kept in the phone’s keychain. The engine’s address, your settings and the latest figures are stored on the phone. Forget deletes the token, the address and the figures.',
    ],
  },
];

function StatementCard({ icon, tone, title, paragraphs }: Statement): ReactElement {
  return (
    <Card>
      <View style={styles.cardHeader}>
        <IconBadge icon={icon} tone={tone} />
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="secondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen title="About">
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text variant="figure">Self Hosted Trading Dashboard</Text>
          <Text tone="secondary">A control panel for the trading engine you host.</Text>
        </View>
        {STATEMENTS.map((statement) => (
          <StatementCard key={statement.title} {...statement} />
        ))}
        {version !== undefined && (
          <Text variant="caption" tone="secondary" style={layoutStyles.centeredText}>
            Version {version}
          </Text>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: 4, gap: 4 },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});

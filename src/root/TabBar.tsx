import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import Logs from 'lucide-react-native/icons/logs';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDailyLoss, type DailyLoss } from '@/model/figures/dailyLoss';
import { useSecondaryRisk } from '@/queries/engineQueries';
import { usePrefetchList, type ListEndpoint } from '@/queries/usePrefetchList';
import { TabButton, type TabBadge } from '@/ui/buttons/TabButton';
import { useColors } from '@/ui/theme';
import { useSelectionHandler } from '@/ui/inputs/useSelectionHandler';

interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
  /** The list that the tab opens with. Its read starts when the finger touches the tab. */
  listEndpoint?: ListEndpoint;
}

export const TABS: Tab[] = [
  { routeName: 'index', label: 'Dashboard', icon: Gauge },
  { routeName: 'positions', label: 'Positions', icon: Layers, listEndpoint: 'positions' },
  { routeName: 'signals', label: 'Signals', icon: RadioTower, listEndpoint: 'signals' },
  { routeName: 'risk', label: 'Risk', icon: ShieldHalf },
  { routeName: 'log', label: 'Log', icon: Logs, listEndpoint: 'logs' },
];

const RISK_BADGES: Partial<Record<DailyLoss['level'], TabBadge>> = {
  warning: { tone: 'warning', description: 'daily loss near the limit' },
  reached: { tone: 'negative', description: 'daily loss limit reached' },
};

/** The navigator's own tab bar renders every icon twice on each change of tab. */
export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const prefetchList = usePrefetchList();
  const risk = useSecondaryRisk().data;
  const riskBadge = RISK_BADGES[(risk && getDailyLoss(risk)?.level) ?? 'normal'];
  const selectedRouteName = state.routes[state.index]?.name;

  const selectTab = useSelectionHandler((routeName: string) => {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    // On the selected tab, this event scrolls to the top.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigateToTab(route.key);
  });

  return (
    <View
      role="tablist"
      style={[styles.bar, { borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon, listEndpoint }) => (
        <TabButton
          key={routeName}
          label={label}
          icon={icon}
          isSelected={routeName === selectedRouteName}
          badge={routeName === 'risk' ? riskBadge : undefined}
          onPressIn={() => {
            if (listEndpoint) prefetchList(listEndpoint);
          }}
          onPress={() => selectTab(routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});

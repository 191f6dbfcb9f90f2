import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import Logs from 'lucide-react-native/icons/logs';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDailyLoss, type DailyLoss } from '@/model/dailyLoss';
import { useSecondaryRisk } from '@/queries/engineQueries';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { useColors } from '@/ui/theme';
import { TYPOGRAPHY, type Colors } from '@/ui/tokens';
import { TabRecovery } from './ScreenRecovery';

const TAB_BAR_HEIGHT = 54;
const BADGE_SIZE = 8;

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={24}
        tone={focused ? 'primary' : 'secondary'}
        strokeWidth={focused ? 2.2 : 1.7}
      />
    ),
  };
}

function createRiskBadgeOptions(
  level: DailyLoss['level'],
  colors: Colors,
): BottomTabNavigationOptions {
  if (level === 'normal') return {};
  const isReached = level === 'reached';
  return {
    tabBarBadge: '',
    tabBarAccessibilityLabel: `Risk, daily loss ${isReached ? 'limit reached' : 'near the limit'}`,
    tabBarBadgeStyle: [
      styles.badge,
      { backgroundColor: isReached ? colors.negative : colors.warning },
    ],
  };
}

function TabNavigator({ dailyLossLevel }: { dailyLossLevel: DailyLoss['level'] }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const riskOptions = {
    ...createTabOptions('Risk', ShieldHalf),
    ...createRiskBadgeOptions(dailyLossLevel, colors),
  };

  return (
    <Tabs
      unstable_screenErrorBoundary={TabRecovery}
      screenListeners={{ tabPress: () => haptics.play('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // The family has the weight. Android would synthesize another on top of it.
        tabBarLabelStyle: { ...TYPOGRAPHY.label, fontWeight: 'normal', marginHorizontal: -4 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Dashboard', Gauge)} />
      <Tabs.Screen name="positions" options={createTabOptions('Positions', Layers)} />
      <Tabs.Screen name="signals" options={createTabOptions('Signals', RadioTower)} />
      <Tabs.Screen name="risk" options={riskOptions} />
      <Tabs.Screen name="log" options={createTabOptions('Log', Logs)} />
    </Tabs>
  );
}

/** Passes on only the level, so that a change in exposure does not render the navigator. */
export function TabsLayout(): ReactElement {
  const risk = useSecondaryRisk().data;
  return <TabNavigator dailyLossLevel={(risk && getDailyLoss(risk)?.level) ?? 'normal'} />;
}

const styles = StyleSheet.create({
  // A dot beside the icon's corner. The default badge covers a quarter of the icon.
  badge: {
    top: -1,
    end: -2,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: 0,
    borderRadius: BADGE_SIZE / 2,
  },
});

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabRecovery } from './ScreenRecovery';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={TabRecovery}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

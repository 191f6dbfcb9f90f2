import { useRouter } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { StackScreen } from '@/components/screen/StackScreen';
import { useUpdateSettings } from '@/components/useUpdateSettings';
import { useSetting } from '@/session/SessionContext';
import { ListRow, SwitchRow } from '@/ui/rows/ListRow';
import { AppLockRow } from './AppLockRow';
import { EngineSection } from './EngineSection';
import { RefreshIntervalRow } from './RefreshIntervalRow';
import { ListSection } from '@/ui/rows/ListSection';
import { TradingModeSection } from './TradingModeSection';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const areAmountsHidden = useSetting('hideAmounts');

  return (
    <StackScreen title="Settings" staleDataTime={null}>
      <ScreenScrollView>
        <EngineSection />
        <ListSection
          title="App"
          footnote="Hide amounts masks balances, P/L and quantities. Your engine’s own text, such as the log, is not altered."
        >
          <RefreshIntervalRow />
          <AppLockRow />
          <SwitchRow
            icon={EyeOff}
            label="Hide amounts"
            isOn={areAmountsHidden}
            onChange={(hideAmounts) => updateSettings({ hideAmounts })}
          />
        </ListSection>
        <TradingModeSection />
        <ListSection>
          <ListRow
            icon={Info}
            label="About and disclaimer"
            onPress={() => router.navigate('/about')}
          />
        </ListSection>
      </ScreenScrollView>
    </StackScreen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';

/** The background of a route, below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useColors().background;
  const paddingTop = useSafeAreaInsets().top;
  return <View style={{ flex: 1, backgroundColor, paddingTop }}>{children}</View>;
}

import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../layoutStyles';

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/**
 * Draws the sheets of its children above them, and hides the children from screen readers while
 * one is open. A sheet's content sees the React contexts of the host, not those of its caller.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

import { createContext, use } from 'react';
import type { ControlAction } from '@/model/api/control';

export type ControlSheetName = ControlAction | 'flattenProgress';
export type OpenControlSheet = (name: ControlSheetName) => void;

export const OpenSheetContext = createContext<OpenControlSheet | null>(null);

export function useOpenControlSheet(): OpenControlSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenControlSheet requires a ControlSheetProvider.');
  return openSheet;
}

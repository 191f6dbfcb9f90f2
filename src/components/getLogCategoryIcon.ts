import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import Server from 'lucide-react-native/icons/server';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import Tag from 'lucide-react-native/icons/tag';

const CATEGORY_ICONS = new Map([
  ['scan', Radar],
  ['order', ArrowLeftRight],
  ['risk', ShieldHalf],
  ['control', Power],
  ['system', Server],
]);

export function getLogCategoryIcon(category: string): LucideIcon {
  return CATEGORY_ICONS.get(category) ?? Tag;
}

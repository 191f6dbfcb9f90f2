import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { CheckOutcome } from '@/engine/diagnostics/report';
import type { Tone } from '@/ui/theme';

export const STATUS_APPEARANCES: Record<CheckOutcome['status'], { icon: LucideIcon; tone: Tone }> =
  {
    pending: { icon: Ellipsis, tone: 'secondary' },
    passed: { icon: Check, tone: 'positive' },
    warning: { icon: TriangleAlert, tone: 'warning' },
    failed: { icon: X, tone: 'negative' },
    skipped: { icon: Minus, tone: 'secondary' },
  };

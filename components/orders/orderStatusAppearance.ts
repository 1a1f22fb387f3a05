import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Tone } from '../../theme/tones';
import type { OrderDisplayStatus } from '../../utils/orders';

interface StatusAppearance {
  tone: Tone;
  icon: LucideIcon;
}

export const ORDER_STATUS_APPEARANCE: Record<OrderDisplayStatus, StatusAppearance> = {
  reserved: { tone: 'warning', icon: Hourglass },
  paid: { tone: 'success', icon: CircleCheck },
  collected: { tone: 'success', icon: PackageCheck },
  no_show: { tone: 'danger', icon: ClockAlert },
  cancelled: { tone: 'neutral', icon: CircleX },
  refund_pending: { tone: 'info', icon: Hourglass },
  refunded: { tone: 'info', icon: Undo2 },
};

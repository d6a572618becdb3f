import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const PURCHASE_MESSAGES = {
  purchased: {icon: BadgeCheck, tone: 'info', messageKey: 'premium.unlocked'},
  pending: {icon: Hourglass, tone: 'info', messageKey: 'premium.pending'},
  none: {icon: Info, tone: 'info', messageKey: 'premium.nothingToRestore'},
  failed: {icon: TriangleAlert, tone: 'danger', messageKey: 'premium.failed'},
  unavailable: {
    icon: CloudOff,
    tone: 'danger',
    messageKey: 'premium.storeUnavailable',
  },
};

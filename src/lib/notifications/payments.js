import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const paymentNotifications = {
  iconsByType: {
    payment_failed: { icon: CircleAlert, tone: 'danger' },
    refund_succeeded: { icon: Undo2, tone: 'success' },
    refund_failed: { icon: CircleAlert, tone: 'danger' },
  },
};

import Banknote from 'lucide-react-native/icons/banknote';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const paymentNotifications = {
  iconsByType: {
    payment_failed: { icon: CircleAlert, tone: 'danger' },
    payment_requested: { icon: CreditCard, tone: 'warning' },
    balance_reminder: { icon: CreditCard, tone: 'warning' },
    payment_received: { icon: CreditCard, tone: 'success' },
    payment_not_taken: { icon: CircleAlert, tone: 'warning' },
    tip_received: { icon: HandCoins, tone: 'success' },
    amount_rejected: { icon: CircleAlert, tone: 'danger' },
    payouts_enabled: { icon: Banknote, tone: 'success' },
    refund_succeeded: { icon: Undo2, tone: 'success' },
    refund_failed: { icon: CircleAlert, tone: 'danger' },
  },
  routesByTarget: {
    booking_payment: ({ booking_id: bookingId, target_params: params }) => ({
      name: 'BookingPayment',
      params: { bookingId, purpose: 'trip', amountCents: Number(params.amount_cents) },
    }),
    packages: () => ({ name: 'GuideTabs', params: { screen: 'Packages' } }),
  },
};

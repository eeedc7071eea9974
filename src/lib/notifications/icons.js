import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signature from 'lucide-react-native/icons/signature';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';

const ICONS_BY_TYPE = {
  booking_confirmed: { icon: CalendarCheck, tone: 'success' },
  booking_requested: { icon: Hourglass, tone: 'warning' },
  booking_rescheduled: { icon: CalendarClock, tone: 'warning' },
  booking_cancelled: { icon: CalendarX, tone: 'danger' },
  booking_reminder: { icon: AlarmClock, tone: 'success' },
  checkout_voided: { icon: CalendarX, tone: 'danger' },
  booking_changed: { icon: CalendarClock, tone: 'warning' },
  request_declined: { icon: CalendarX, tone: 'danger' },
  request_expired: { icon: Hourglass, tone: 'neutral' },
  request_expiring: { icon: AlarmClock, tone: 'warning' },
  request_withdrawn: { icon: CalendarX, tone: 'neutral' },

  meeting_point_changed: { icon: MapPin, tone: 'warning' },

  booking_handed_over: { icon: Handshake, tone: 'success' },
  handover_accepted: { icon: Handshake, tone: 'warning' },
  handover_ended: { icon: Handshake, tone: 'neutral' },
  handover_offer_ended: { icon: Handshake, tone: 'neutral' },
  handover_offered: { icon: Handshake, tone: 'warning' },

  guide_message: { icon: MessageCircle, tone: 'success' },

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
  refund_duplicated: { icon: CircleAlert, tone: 'warning' },
  duplicate_refund_returned: { icon: Undo2, tone: 'success' },

  review_prompt: { icon: Star, tone: 'warning' },
  review_received: { icon: Star, tone: 'warning' },
  review_replied: { icon: MessageCircle, tone: 'success' },

  minimum_unmet: { icon: Users, tone: 'warning' },
  slot_will_run: { icon: CalendarCheck, tone: 'success' },
  waitlist_seats_free: { icon: BellRing, tone: 'success' },
  waitlist_slot_cancelled: { icon: CalendarX, tone: 'danger' },

  guest_form_reminder: { icon: Signature, tone: 'warning' },
};

// A newer server can send a type that this version of the app does not know.
const DEFAULT_ICON = { icon: Bell, tone: 'neutral' };

/** Returns the props of IconTile. */
export function getNotificationIcon(notification) {
  return ICONS_BY_TYPE[notification.type] ?? DEFAULT_ICON;
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Users from 'lucide-react-native/icons/users';

export const scheduleNotifications = {
  iconsByType: {
    minimum_unmet: { icon: Users, tone: 'warning' },
    slot_will_run: { icon: CalendarCheck, tone: 'success' },
    waitlist_seats_free: { icon: BellRing, tone: 'success' },
    waitlist_slot_cancelled: { icon: CalendarX, tone: 'danger' },
  },
  routesByTarget: {
    slot: ({ target_params: params }) => ({
      name: 'SlotBookings',
      params: { slotId: params.slot_id },
    }),
    waitlisted_slot: ({ target_params: params }) => ({
      name: 'Checkout',
      params: {
        packageId: params.package_id,
        slotId: params.slot_id,
        partySize: Number(params.party_size),
      },
    }),
  },
};

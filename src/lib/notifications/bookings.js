import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';

export const bookingNotifications = {
  iconsByType: {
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
  },
  routesByTarget: {
    booking: ({ role, booking_id: bookingId }) => ({
      name: role === 'guide' ? 'GuideBooking' : 'ClientBooking',
      params: { bookingId },
    }),
    package: ({ target_params: { package_id: packageId } }) => ({
      name: 'PackageDetail',
      params: { packageId },
    }),
  },
};

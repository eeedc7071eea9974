import { getPackageUrl, getWaitlistUrl } from '../../domain/urls.js';
import { formatLocalTime, formatPartySize } from '../formats.js';

const WAITLIST_FOOTER = 'You get this email because you joined this waitlist on Trailhand.';

// The `data` of a notification about a slot starts with that of getSlotNotificationData.
function describeSlot({ data, createdAt }) {
  return `${data.package_title} on ${formatLocalTime(data.starts_at, data.time_zone, createdAt)}`;
}

/** @type {Record<string, import('./index.js').NotificationType>} */
export const scheduleNotifications = {
  // data: party_size
  waitlist_seats_free: {
    client: (phrases) => [
      'Seats have freed up',
      `${describeSlot(phrases)} now has room for ${formatPartySize(phrases.data.party_size)}.`,
      'No seat is held, so the first to book gets them.',
    ],
    getTarget: ({ data }) => ({
      target: 'waitlisted_slot',
      target_params: {
        package_id: data.package_id,
        slot_id: data.slot_id,
        party_size: String(data.party_size),
      },
    }),
    email: {
      getContent: (config, { data }) => ({
        subject: `Seats have freed up · ${data.package_title}`,
        action: {
          label: 'Book now',
          url: `${getPackageUrl(config, data.package_id)}?date=${data.local_date}&party_size=${data.party_size}`,
        },
        details: [
          {
            label: 'Other plans',
            value: 'Leave the waitlist',
            url: getWaitlistUrl(config, data.slot_id),
          },
        ],
        footer: WAITLIST_FOOTER,
      }),
    },
  },

  waitlist_slot_cancelled: {
    client: (phrases) => [
      'The time you waited for is cancelled',
      `${describeSlot(phrases)} will not run, so its waitlist has closed.`,
    ],
    getTarget: ({ data }) => ({
      target: 'package',
      target_params: { package_id: data.package_id },
    }),
    email: {
      getContent: (config, { data }) => ({
        subject: `The time you waited for is cancelled · ${data.package_title}`,
        action: { label: 'See other times', url: getPackageUrl(config, data.package_id) },
        footer: WAITLIST_FOOTER,
      }),
    },
  },

  // data: guest_count, min_guest_count
  minimum_unmet: {
    guide: (phrases) => [
      'Run or cancel this departure?',
      `${describeSlot(phrases)} has ${phrases.data.guest_count} of the ${phrases.data.min_guest_count} guests it needs.`,
      'Until you decide, it stays on sale and its bookings stand.',
    ],
    getTarget: ({ data }) => ({ target: 'slot', target_params: { slot_id: data.slot_id } }),
    email: {
      getContent: (config, { data }) => ({
        subject: `Run or cancel? · ${data.package_title}`,
        details: [{ label: 'To decide', value: 'Open this departure in your Trailhand calendar' }],
        footer: 'You get this email because this package has a minimum number of guests.',
      }),
    },
  },

  slot_will_run: {
    client: ({ guide, trip }) => [
      'Your trip is going ahead',
      `${guide} will run ${trip}, even with a smaller group.`,
    ],
    isApplicable: (notification) => notification.current_lifecycle_status === 'confirmed',
    email: { hasMeetingPoint: true },
  },
};

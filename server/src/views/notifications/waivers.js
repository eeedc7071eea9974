/** @type {Record<string, import('./index.js').NotificationType>} */
export const waiverNotifications = {
  // data: has_waiver
  guest_form_reminder: {
    client: ({ guide, trip, data }) => [
      data.has_waiver ? 'Sign the waiver before your trip' : 'Your guide needs a few details',
      `${guide} needs ${data.has_waiver ? 'a signed waiver' : 'a short form'} from each guest for ${trip}, and not everyone has sent one yet.`,
      'Pass the link on to your party. No one needs an account.',
    ],
    isApplicable: (notification) => notification.current_lifecycle_status === 'confirmed',
    email: { opensGuestForm: true, actionLabels: { client: 'Open the guest form' } },
  },
};

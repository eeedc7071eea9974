const SLOT_TIME_FIELDS = [
  'starts_at',
  'ends_at',
  'local_date',
  'local_time',
  'local_end_date',
  'local_end_time',
  'time_zone',
  'time_zone_abbreviation',
];

/**
 * Returns the slots of a `GuestLists` response as `GuideSlot`s: each booking regains its slot's
 * times and its package, which the response states once.
 */
export function expandGuestLists({ slots, packages }) {
  return slots.map((slot) => {
    const sharedFields = {
      ...Object.fromEntries(SLOT_TIME_FIELDS.map((field) => [field, slot[field]])),
      ...packages.find((tripPackage) => tripPackage.package_id === slot.package_id),
    };
    return { ...slot, bookings: slot.bookings.map((booking) => ({ ...sharedFields, ...booking })) };
  });
}

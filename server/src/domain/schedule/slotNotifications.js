/** The `data` that every notification about a slot has. */
export function getSlotNotificationData(slot) {
  const { id, package_id, package_title, starts_at, time_zone, local_date } = slot;
  return { slot_id: id, package_id, package_title, starts_at, time_zone, local_date };
}

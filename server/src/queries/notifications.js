export async function insertNotification(connection, { type, bookingId, recipient, data }, now) {
  await connection.query(
    `INSERT INTO notifications (user_id, recipient_role, type, booking_id, data, created_at)
     SELECT CASE $3::text WHEN 'guide' THEN guide_id ELSE client_id END, $3, $1, id, $4, $5
     FROM bookings WHERE id = $2`,
    [type, bookingId, recipient, data, now],
  );
}

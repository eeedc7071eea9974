import { insertRow, queryRow, queryRows } from '../../database/rows.js';
import { SELECT_BOOKINGS } from '../bookings/bookings.js';

/** Converts a range of local dates and times to `{ starts_at, ends_at }`. '24:00' ends a day. */
export function convertLocalPeriod(connection, localPeriod, timeZone) {
  const { startDate, startTime, endDate, endTime } = localPeriod;
  return queryRow(
    connection,
    `SELECT ($1::date + $2::time) AT TIME ZONE $5 AS starts_at,
       ($3::date + $4::time) AT TIME ZONE $5 AS ends_at`,
    [startDate, startTime, endDate, endTime, timeZone],
  );
}

export function insertTimeBlock(connection, values) {
  return insertRow(connection, 'time_blocks', values);
}

/** Returns the deleted row, or undefined when the guide has no such time block. */
export function deleteTimeBlockRow(connection, guideId, timeBlockId) {
  return queryRow(
    connection,
    'DELETE FROM time_blocks WHERE id = $1 AND guide_id = $2 RETURNING *',
    [timeBlockId, guideId],
  );
}

/** Lists the guide's time blocks that touch an inclusive range of local dates. */
export function listTimeBlocks(connection, guideId, { from, to, timeZone }) {
  return queryRows(connection, {
    name: 'list_time_blocks',
    text: `
      SELECT * FROM time_blocks
      WHERE guide_id = $1 AND ends_at > $2::date::timestamp AT TIME ZONE $4
        AND starts_at < ($3::date + 1)::timestamp AT TIME ZONE $4
      ORDER BY starts_at, id`,
    values: [guideId, from, to, timeZone],
  });
}

/** Lists the pending and confirmed bookings that overlap a time block. */
export function listTimeBlockBookings(connection, timeBlock) {
  return queryRows(
    connection,
    `${SELECT_BOOKINGS}
     WHERE bookings.guide_id = $1 AND bookings.upcoming_until > $2 AND bookings.starts_at < $3
     ORDER BY bookings.starts_at, bookings.created_at, bookings.id`,
    [timeBlock.guide_id, timeBlock.starts_at, timeBlock.ends_at],
  );
}

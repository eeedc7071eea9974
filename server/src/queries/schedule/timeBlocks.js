import { insertRow, queryRow, queryRows, updateRow } from '../../database/rows.js';
import { SELECT_BOOKINGS } from '../bookings/bookingColumns.js';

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

/** Finds the guide's time block of exactly this period. */
export function findTimeBlockByPeriod(connection, guideId, period) {
  return queryRow(
    connection,
    'SELECT * FROM time_blocks WHERE guide_id = $1 AND starts_at = $2 AND ends_at = $3',
    [guideId, period.starts_at, period.ends_at],
  );
}

export function findOverlappingTimeBlock(connection, guideId, period) {
  return queryRow(
    connection,
    `SELECT * FROM time_blocks WHERE guide_id = $1 AND ends_at > $2 AND starts_at < $3
     ORDER BY starts_at LIMIT 1`,
    [guideId, period.starts_at, period.ends_at],
  );
}

export function updateTimeBlockRow(connection, timeBlockId, values) {
  return updateRow(connection, 'time_blocks', { id: timeBlockId }, values);
}

/** Moves the guide's time blocks to the same wall-clock times in the guide's current time zone. */
export async function updateTimeBlockZones(connection, guideId, previousTimeZone) {
  // A start that the new zone skips at a clock change moves an hour later, perhaps past the end.
  await connection.query(
    `UPDATE time_blocks SET starts_at = starts_at AT TIME ZONE $2 AT TIME ZONE time_zone,
       ends_at = greatest(
         ends_at AT TIME ZONE $2 AT TIME ZONE time_zone,
         starts_at AT TIME ZONE $2 AT TIME ZONE time_zone + interval '1 minute')
     FROM guide_profiles WHERE user_id = $1 AND guide_id = $1`,
    [guideId, previousTimeZone],
  );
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

// The schedule's commands for the random test. They record what they close in `fixture.closures`,
// in wall-clock time, and findClosedSlotsOnSale checks the slots against that record.

import { addDays } from '../../src/domain/time.js';
import { buildProfileInput, publishPackage } from '../support/catalogFactories.js';

const LAST_DATE = '2027-02-06';
const TIME_ZONES = ['America/Denver', 'America/Los_Angeles', 'Europe/Lisbon'];

export function buildRules(startTime) {
  return [4, 5, 6].map((weekday) => ({ weekday, start_time: startTime, valid_to: LAST_DATE }));
}

export const createClosureRecord = () => ({ periods: [], dates: [], slots: [] });

/** `pickSlot(index)` resolves to one of the guide's slots. */
export function createScheduleCommands(server, pickSlot) {
  const editPackage = ({ guide, packages }, index, input) =>
    guide.api.patch(`/packages/${packages[index % packages.length].id}`, input);

  async function closeSlot({ closures }, index, sendRequest) {
    const { id } = await pickSlot(index);
    const response = await sendRequest(id);
    const [{ known_starts }] = await server.queryRows(
      `SELECT json_agg(starts_at AT TIME ZONE time_zone) AS known_starts FROM slots
       WHERE package_id = (SELECT package_id FROM slots WHERE id = $1) AND status <> 'retired'`,
      [id],
    );
    if (response.status === 200) closures.slots.push({ id, known_starts });
    return response;
  }

  return {
    editRules: (fixture, { index, size }) =>
      editPackage(fixture, index, { schedule_rules: buildRules(`1${size}:00`) }),
    editCapacity: (fixture, { index, size }) => editPackage(fixture, index, { capacity: size + 1 }),
    editDuration: (fixture, { index, size }) =>
      editPackage(fixture, index, { duration_min: size * 90 }),
    editTurnaround: (fixture, { index, size }) =>
      editPackage(fixture, index, { buffer_min: (size - 1) * 60 }),
    async pauseAndResume(fixture, { index }) {
      await editPackage(fixture, index, { active: false });
      return editPackage(fixture, index, { active: true });
    },
    async addPackage({ guide, packages }, { size }) {
      packages.push(await publishPackage(guide, { schedule_rules: buildRules(`1${size}:30`) }));
    },
    changeTimeZone: ({ guide }, { size }) =>
      guide.api.put('/me/guide-profile', buildProfileInput({ time_zone: TIME_ZONES[size - 1] })),
    moveSlot: async ({ guide }, { index, size }) =>
      guide.api.patch(`/slots/${(await pickSlot(index)).id}`, {
        local_time: `1${size}:00`,
        ignore_conflicts: true,
      }),
    cancelSlot: (fixture, { index }) =>
      closeSlot(fixture, index, (id) => fixture.guide.api.post(`/slots/${id}/cancel`, {})),
    blockSlot: (fixture, { index }) =>
      closeSlot(fixture, index, (id) =>
        fixture.guide.api.patch(`/slots/${id}`, { status: 'blocked' }),
      ),
    cancelDay({ guide, closures }, { size }) {
      const date = addDays(LAST_DATE, 1 - size);
      closures.dates.push(date);
      return guide.api.post(`/me/calendar/${date}/cancel`, {});
    },
    blockTime({ guide, closures }, { size }) {
      const date = addDays(LAST_DATE, 1 - size);
      closures.periods.push({ local_start: `${date} 14:00`, local_end: `${date} 15:00` });
      const period = { start_date: date, start_time: '14:00', end_date: date, end_time: '15:00' };
      return guide.api.post('/time-blocks', period);
    },
  };
}

/** Returns `{ id, rule }` for each slot that is on sale although it should be closed. */
export function findClosedSlotsOnSale(server, { periods, dates, slots }) {
  return server.queryRows(
    `WITH local_slots AS (
       SELECT *, starts_at AT TIME ZONE time_zone AS local_start,
         ends_at AT TIME ZONE time_zone AS local_end
       FROM slots
     ), on_sale AS (
       SELECT * FROM local_slots
       WHERE id IN (SELECT id FROM slot_availability($1) WHERE seats_available > 0)
     )
     SELECT id, 'inside a time block' AS rule
     FROM on_sale, json_to_recordset($2) AS periods (local_start timestamp, local_end timestamp)
     WHERE (on_sale.local_start, on_sale.local_end) OVERLAPS (periods.local_start, periods.local_end)
     UNION ALL
     SELECT id, 'generated on a cancelled day' FROM on_sale
     WHERE local_date = ANY ($3) AND NOT is_edited
     UNION ALL
     SELECT on_sale.id, 'closed, or generated over a closed slot'
     FROM json_to_recordset($4) AS closures (id uuid, known_starts timestamp[])
     JOIN local_slots closed USING (id)
     JOIN on_sale ON on_sale.package_id = closed.package_id
     WHERE on_sale.id = closed.id OR (
       NOT on_sale.is_edited AND NOT closed.is_edited AND closed.status <> 'retired'
       AND on_sale.local_start <> ALL (known_starts)
       AND (on_sale.local_start, on_sale.local_end) OVERLAPS (closed.local_start, closed.local_end))
     UNION ALL
     SELECT on_sale.id, 'on terms that the guide replaced'
     FROM on_sale
     JOIN packages ON packages.id = package_id
     JOIN guide_profiles ON user_id = packages.guide_id
     WHERE on_sale.capacity > packages.capacity OR on_sale.time_zone <> guide_profiles.time_zone
       OR ends_at <> starts_at + make_interval(mins => duration_min)`,
    [server.clock.now(), JSON.stringify(periods), dates, JSON.stringify(slots)],
  );
}

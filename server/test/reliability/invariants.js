// Each query returns the rows that break one rule, once the gateway has settled and the jobs have
// run. They are written from the base tables, independently of the code that maintains the
// counters.
const VIOLATION_QUERIES = {
  oversoldSlots: `
    SELECT slots.id FROM slots JOIN bookings ON bookings.slot_id = slots.id
    WHERE lifecycle_status IN ('pending', 'confirmed', 'completed')
    GROUP BY slots.id HAVING sum(party_size) > capacity`,

  miscountedSlots: `
    SELECT slots.id FROM slots LEFT JOIN bookings ON bookings.slot_id = slots.id
    GROUP BY slots.id
    HAVING capacity - seats_left
        <> coalesce(sum(party_size) FILTER (WHERE lifecycle_status IN ('confirmed', 'completed')), 0)
      OR seats_held <> coalesce(sum(party_size) FILTER (WHERE lifecycle_status = 'pending'), 0)
        + (SELECT coalesce(sum(party_size), 0) FROM handovers
           WHERE slot_id = slots.id AND state = 'accepted')`,

  staleConflictFlags: `
    SELECT id FROM slots
    WHERE status <> 'retired' AND (
      is_overlapped <> EXISTS (
        SELECT FROM slots other, packages booked, packages own
        WHERE other.guide_id = slots.guide_id AND other.id <> slots.id
          AND booked.id = other.package_id AND own.id = slots.package_id
          AND other.id IN (
            SELECT slot_id FROM bookings
            WHERE lifecycle_status IN ('pending', 'confirmed', 'completed')
            UNION ALL SELECT slot_id FROM handovers WHERE state = 'accepted')
          AND (starts_at, ends_at + booked.buffer_min * interval '1 minute')
            OVERLAPS (slots.starts_at, slots.ends_at + own.buffer_min * interval '1 minute'))
      OR is_time_blocked <> EXISTS (
        SELECT FROM time_blocks
        WHERE guide_id = slots.guide_id
          AND (starts_at, ends_at) OVERLAPS (slots.starts_at, slots.ends_at)))`,

  bookingsOnClosedSlots: `
    SELECT bookings.id FROM bookings JOIN slots ON slots.id = bookings.slot_id
    WHERE lifecycle_status IN ('pending', 'confirmed') AND slots.status IN ('cancelled', 'retired')`,

  ledgerDifferences: `
    WITH gateway AS (
      SELECT id, 'charge' AS kind, amount_cents FROM fake_gateway.payments WHERE status = 'captured'
      UNION ALL
      SELECT id, 'refund', amount_cents FROM fake_gateway.refunds WHERE status = 'succeeded'
    ), ledger AS (
      SELECT external_id, kind, amount_cents FROM net_payments WHERE method = 'card' AND net_cents > 0
    )
    (TABLE gateway EXCEPT ALL TABLE ledger) UNION ALL (TABLE ledger EXCEPT ALL TABLE gateway)`,

  wrongBookingTotals: `
    WITH entries AS (
      SELECT booking_id, purpose, CASE kind WHEN 'charge' THEN 1 ELSE -1 END * amount_cents AS cents
      FROM payments
    )
    SELECT id FROM bookings LEFT JOIN entries ON booking_id = id
    GROUP BY id
    HAVING refund_pending_cents <> 0
      OR paid_cents - refunded_cents <> coalesce(sum(cents) FILTER (WHERE purpose = 'trip'), 0)
      OR tip_cents <> coalesce(sum(cents) FILTER (WHERE purpose = 'tip'), 0)`,

  wrongSales: `
    SELECT FROM (
      SELECT sum(app_cents + outside_cents - refunded_cents + tip_cents) AS cents FROM daily_sales
    ) sales
    WHERE cents <> (SELECT sum(paid_cents - refunded_cents + tip_cents) FROM bookings)`,

  overRefundedCharges: `
    SELECT charges.id FROM payments charges JOIN net_payments refunds ON refunds.charge_id = charges.id
    GROUP BY charges.id HAVING sum(refunds.net_cents) > charges.amount_cents`,

  overpaidBookings: `
    SELECT id FROM bookings
    WHERE paid_cents - refunded_cents - refund_owed_cents + waived_cents > amount_cents`,

  wrongItems: `
    SELECT id FROM bookings
    WHERE amount_cents <> (
      SELECT sum(quantity * unit_price_cents)
      FROM jsonb_to_recordset(items) AS items (quantity bigint, unit_price_cents bigint))`,

  uncapturedBookings: `
    SELECT bookings.id FROM bookings JOIN checkouts ON checkouts.id = checkout_id
    WHERE lifecycle_status IN ('confirmed', 'completed') AND checkouts.amount_cents > 0
      AND NOT EXISTS (SELECT FROM payments WHERE payments.checkout_id = checkouts.id)`,

  doubledHandoverTrips: `
    SELECT booking_id FROM (
      SELECT handovers.booking_id, bookings.id FROM handovers
      JOIN checkouts ON handover_id = handovers.id
      JOIN bookings ON checkout_id = checkouts.id OR bookings.id = handovers.booking_id
      WHERE lifecycle_status IN ('confirmed', 'completed')
    ) trips GROUP BY booking_id HAVING count(DISTINCT id) > 1`,

  wrongHandedOverBookings: `
    SELECT id FROM bookings
    WHERE end_reason = 'handed_over' AND (paid_cents <> refunded_cents + refund_owed_cents
      OR NOT EXISTS (
        SELECT FROM handovers WHERE booking_id = bookings.id AND new_booking_id IS NOT NULL))`,

  orphanedAuthorizations: `
    SELECT id FROM fake_gateway.payments
    WHERE status = 'authorized' AND authorization_expires_at > (TABLE test_clock) AND NOT EXISTS (
      SELECT FROM bookings WHERE payment_intent_id = payments.id AND lifecycle_status = 'pending')`,
};

/** Returns `{ [rule]: rows }` for each broken rule; an empty object means that all hold. */
export async function findInvariantViolations(server) {
  const violations = {};
  for (const [ruleName, query] of Object.entries(VIOLATION_QUERIES)) {
    const rows = await server.queryRows(
      `WITH test_clock AS (SELECT $1::timestamptz) SELECT * FROM (${query}) violations`,
      [server.clock.now()],
    );
    if (rows.length > 0) violations[ruleName] = rows;
  }
  return violations;
}

-- Up Migration

-- One guide's offer of a booking to another. docs/handover.md describes the states.
CREATE TABLE handovers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  sender_id uuid NOT NULL REFERENCES guide_profiles,
  receiver_id uuid NOT NULL REFERENCES guide_profiles CHECK (receiver_id <> sender_id),
  state text NOT NULL DEFAULT 'offered'
    CHECK (state IN ('offered', 'accepted', 'completed', 'ended')),
  end_reason text CHECK ((state = 'ended') = (end_reason IS NOT NULL)),
  party_size int NOT NULL CHECK (party_size > 0),
  -- The title, start and total that were offered, and those with which the receiver accepted.
  original_trip jsonb NOT NULL,
  proposed_trip jsonb,
  -- The receiver's slot, in which an accepted handover holds seats.
  slot_id uuid REFERENCES slots ON DELETE SET NULL,
  new_booking_id uuid REFERENCES bookings,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX handovers_open_key ON handovers (booking_id)
  WHERE state IN ('offered', 'accepted');
CREATE INDEX handovers_open_receiver_index ON handovers (receiver_id)
  WHERE state IN ('offered', 'accepted');
CREATE INDEX ON handovers (slot_id) WHERE slot_id IS NOT NULL;

ALTER TABLE checkouts ADD COLUMN handover_id uuid REFERENCES handovers;
CREATE UNIQUE INDEX checkouts_handover_capture_key ON checkouts (handover_id)
  WHERE handover_id IS NOT NULL AND state = 'capturing';

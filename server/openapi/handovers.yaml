paths:
  /me/handover-options:
    get:
      operationId: getHandoverOptions
      tags: [Bookings]
      summary: Read what the guide can hand over of a booking or a slot, and to whom
      parameters:
        - { name: booking_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: slot_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: Only confirmed bookings that have not started are listed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverOptions' }
        default: { $ref: '#/components/responses/Error' }
  /me/handovers:
    get:
      operationId: listHandovers
      tags: [Bookings]
      summary: List the open handovers that were offered to the caller, or that of one booking
      parameters:
        - { name: booking_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: Soonest deadline first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverList' }
        default: { $ref: '#/components/responses/Error' }
  /handovers:
    post:
      operationId: offerBookings
      tags: [Bookings]
      summary: Offer bookings to an endorsed guide
      description: >-
        All or none are offered, and it is safe to repeat. Errors: `handover_not_endorsed`,
        `rate_limited` (50 offers a day), and with `details.booking_id`, `handover_not_upcoming`, `handover_client_unreachable`,
        `handover_receiver_unavailable` and `handover_exists`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receiver_id, booking_ids]
              properties:
                receiver_id: { $ref: '#/components/schemas/Uuid' }
                booking_ids:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { $ref: '#/components/schemas/Uuid' }
      responses:
        '201':
          description: One handover for each booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverList' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}:
    get:
      operationId: getHandover
      tags: [Bookings]
      summary: Read a handover as its sender, its receiver or its client
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/accept:
    post:
      operationId: acceptHandover
      tags: [Bookings]
      summary: Hold seats for the party, and ask the client
      description: >-
        It takes `slot_id`, or `package_id` with any local start. Errors: `handover_changed`,
        `handover_needs_payouts`, `slot_full`, `slot_cancelled`, `slot_conflict`, and `start_in_past`
        on `local_time`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount_cents]
              properties:
                slot_id: { $ref: '#/components/schemas/Uuid' }
                package_id: { $ref: '#/components/schemas/Uuid' }
                local_date: { $ref: '#/components/schemas/Date' }
                local_time: { $ref: '#/components/schemas/Time' }
                amount_cents: { $ref: '#/components/schemas/Amount' }
                ignore_conflicts: { type: boolean }
      responses:
        '200':
          description: The accepted handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/decline:
    post:
      operationId: declineHandover
      tags: [Bookings]
      summary: Decline a handover as its receiver or its client
      description: 'Errors: `handover_changed`, `payment_in_progress`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The ended handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/withdraw:
    post:
      operationId: withdrawHandover
      tags: [Bookings]
      summary: Withdraw a handover as its sender
      description: 'Errors: `handover_changed`, `payment_in_progress`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The ended handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/checkouts:
    post:
      operationId: createHandoverCheckout
      tags: [Bookings]
      summary: Open the client's payment for the new trip
      description: >-
        `POST /bookings` completes it, and cancels the original booking with a full refund. Both can
        answer `handover_changed`, besides the errors of `POST /checkouts`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [expected_amount_cents]
              properties:
                expected_amount_cents: { $ref: '#/components/schemas/Amount' }
                terms_version: { $ref: '#/components/schemas/TermsVersion' }
                answers: { $ref: '#/components/schemas/AnswerInputs' }
                contact_note: { $ref: '#/components/schemas/Note' }
      responses:
        '201':
          description: The checkout, which stays open for 30 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Handover:
      type: object
      required:
        - id
        - role
        - state
        - end_reason
        - allowed_actions
        - expires_at
        - sender
        - receiver
        - has_payouts
        - party_size
        - items
        - original_trip
        - client_name
        - booking_id
        - new_booking_id
        - is_booking_confirmed
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        role: { type: string, enum: [sender, receiver, client], description: The caller's part. }
        state: { type: string, enum: [offered, accepted, paying, completed, ended] }
        end_reason:
          type: string
          nullable: true
          enum:
            - withdrawn
            - declined_by_receiver
            - declined_by_client
            - expired
            - booking_cancelled
            - booking_changed
            - slot_changed
            - unavailable
            - null
        allowed_actions:
          type: array
          items: { type: string, enum: [accept, decline, withdraw, pay] }
        expires_at: { $ref: '#/components/schemas/Timestamp' }
        sender: { $ref: '#/components/schemas/HandoverGuide' }
        receiver: { $ref: '#/components/schemas/HandoverGuide' }
        has_payouts: { type: boolean, description: The receiver needs them to accept. }
        party_size: { $ref: '#/components/schemas/PartySize' }
        items: { $ref: '#/components/schemas/PriceItems' }
        original_trip: { $ref: '#/components/schemas/HandoverTrip' }
        proposed_trip: { $ref: '#/components/schemas/HandoverTrip' }
        client_name: { type: string, nullable: true, description: Only for the sender. }
        booking_id:
          { type: string, nullable: true, description: Null unless the caller can read it. }
        new_booking_id: { type: string, nullable: true, description: Null for the sender. }
        is_booking_confirmed: { type: boolean, description: The original booking stands. }
        refund:
          type: object
          description: >-
            What completing it would refund. Only when the sender or the client reads one that is open.
          required: [card_cents, cash_cents, currency]
          properties:
            card_cents: { type: integer }
            cash_cents: { type: integer, description: For the sender to hand back. }
            currency: { $ref: '#/components/schemas/Currency' }
        quote: { $ref: '#/components/schemas/Quote' }
    HandoverGuide:
      type: object
      required: [display_name, slug, photo_url]
      properties:
        display_name: { type: string }
        slug: { type: string, nullable: true, description: Null once the guide is hidden. }
        photo_url: { type: string, nullable: true }
    HandoverTrip:
      type: object
      required:
        - package_id
        - package_title
        - amount_cents
        - currency
        - local_date
        - local_time
        - time_zone
        - time_zone_abbreviation
      properties:
        package_id: { $ref: '#/components/schemas/Uuid' }
        package_title: { type: string }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        time_zone: { type: string }
        time_zone_abbreviation: { type: string }
    HandoverList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Handover' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    HandoverReceiver:
      type: object
      required: [id, display_name, area_name, photo_url, has_payouts]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        display_name: { type: string }
        area_name: { type: string }
        photo_url: { type: string, nullable: true }
        has_payouts: { type: boolean }
    HandoverOptions:
      type: object
      required: [receivers, handovers, bookings]
      properties:
        receivers: { type: array, items: { $ref: '#/components/schemas/HandoverReceiver' } }
        handovers:
          type: array
          description: Those that are open.
          items: { $ref: '#/components/schemas/Handover' }
        bookings:
          type: array
          description: Those without an open handover.
          items:
            type: object
            required: [id, client_name, party_size, refusal_code]
            properties:
              id: { $ref: '#/components/schemas/Uuid' }
              client_name: { type: string }
              party_size: { $ref: '#/components/schemas/PartySize' }
              refusal_code:
                type: string
                nullable: true
                description: The `ErrorCode` that an offer would get.

paths:
  /slots/{id}/quote:
    get:
      operationId: getQuote
      summary: Read a slot's totals and terms, as Checkout shows them
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The quote. `totals` is empty when the slot cannot be booked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /checkouts:
    post:
      operationId: createCheckout
      summary: Price a booking and open its payment
      description: >-
        No seat is held and no booking exists yet. Errors: `slot_unavailable`, `price_changed`,
        `payouts_disabled`, `own_package`, `request_duplicate`, `request_limit` (all 409) and
        `gateway_unavailable` (503).
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [slot_id, party_size, expected_amount_cents]
              properties:
                slot_id: { $ref: '#/components/schemas/Uuid' }
                party_size: { $ref: '#/components/schemas/PartySize' }
                expected_amount_cents: { $ref: '#/components/schemas/Amount' }
                expected_currency: { $ref: '#/components/schemas/Currency' }
                contact_note: { $ref: '#/components/schemas/Note' }
                client_phone: { $ref: '#/components/schemas/Phone' }
      responses:
        '201':
          description: The checkout, which stays open for 30 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /bookings:
    post:
      operationId: createBooking
      summary: Turn a checkout into a booking, once its card page has returned
      description: >-
        Safe to repeat. 402: `card_declined` (with `details.reason`) and `payment_incomplete` leave
        the checkout open for another card; `payment_failed` ends it. 409: `slot_unavailable`,
        `checkout_expired`, `payouts_disabled`, `request_duplicate`, `request_limit`; the
        authorization is voided.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [checkout_id]
              properties:
                checkout_id: { $ref: '#/components/schemas/Uuid' }
      responses:
        '201': { $ref: '#/components/responses/Booking' }
        '202':
          description: The gateway has not given its outcome yet. Send the request again.
          content:
            application/json:
              schema:
                type: object
                required: [checkout_id]
                properties:
                  checkout_id: { $ref: '#/components/schemas/Uuid' }
        default: { $ref: '#/components/responses/Error' }
  /me/bookings:
    get:
      operationId: listBookings
      summary: List the user's bookings as a client or as a guide
      description: >-
        Upcoming bookings come first, soonest first, and then the rest, latest first. With
        `status=pending` the order is by expiry.
      parameters:
        - name: role
          in: query
          schema: { type: string, enum: [client, guide], default: client }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/BookingStatus' }
        - name: q
          in: query
          description: Part of the client's name, or a booking's reference.
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bookings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}:
    get:
      operationId: getBooking
      summary: Read a booking as its client or its guide
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/approve:
    post:
      operationId: approveBooking
      summary: Approve a request and capture its payment
      description: >-
        Guide only. 202 means that the capture is still in progress. Errors: `request_expired`,
        `payment_in_progress`, `action_not_allowed` (409), and `capture_failed` (402), which declines it.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        '202': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      summary: Decline a request and void its authorization
      description: >-
        Guide only. Errors: `request_expired`, `payment_in_progress`, `action_not_allowed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                message: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/reschedule:
    post:
      operationId: rescheduleBooking
      summary: Move a confirmed booking to a future slot of its package
      description: >-
        Guide only. Errors: `slot_full`, `slot_cancelled`, `slot_started`, `slot_unchanged`,
        `action_not_allowed`, and the warning `slot_conflict`, which `ignore_conflicts` overrides.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [slot_id]
              properties:
                slot_id: { $ref: '#/components/schemas/Uuid' }
                message: { $ref: '#/components/schemas/Note' }
                ignore_conflicts: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel a booking, or withdraw a request
      description: >-
        A guide chooses `refund_cents`, which defaults to the whole balance. For a client the policy
        sets the refund, and a different `refund_cents` gives `refund_changed`. A refund that fails does
        not undo the cancellation; see `failed_refund_cents`. Other errors: `refund_exceeds_balance`,
        `payment_in_progress`, `action_not_allowed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                refund_cents: { $ref: '#/components/schemas/Amount' }
                message: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/refund:
    post:
      operationId: refundBooking
      summary: Refund all or part of a booking, which stays booked
      description: >-
        Guide only. For an outside booking it is a record, and `is_correction` makes the amount due
        again. Errors: `refund_exceeds_balance` (409), `refund_failed` (402).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount_cents]
              properties:
                amount_cents: { type: integer, minimum: 1, maximum: 2000000000 }
                is_correction: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/payments:
    post:
      operationId: recordPayment
      summary: Record money received for an outside booking
      description: >-
        Guide only. Error: `payment_exceeds_due`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount_cents]
              properties:
                amount_cents: { type: integer, minimum: 1, maximum: 2000000000 }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/attendance:
    put:
      operationId: setAttendance
      summary: Mark a party as checked in or as a no-show
      description: >-
        Guide only. Null clears the mark. Error: `action_not_allowed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [attendance]
              properties:
                attendance: { $ref: '#/components/schemas/Attendance' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BookingStatus:
      type: string
      enum: [pending, confirmed, declined, cancelled, completed, refunded, partially_refunded]
    Attendance: { type: string, nullable: true, enum: [checked_in, no_show, null] }
    FreeCancellationDeadline:
      type: object
      nullable: true
      description: Until when a client who cancels gets a full refund. Null once that has passed.
      required: [at, local_date, local_time]
      properties:
        at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { type: string, format: date }
        local_time: { $ref: '#/components/schemas/Time' }
        time_zone_abbreviation: { type: string }
    Quote:
      type: object
      required: [slot, package_title, booking_mode, pricing_unit, currency, totals]
      properties:
        slot: { $ref: '#/components/schemas/Slot' }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        guide_id: { $ref: '#/components/schemas/Uuid' }
        guide_name: { type: string }
        booking_mode: { $ref: '#/components/schemas/BookingMode' }
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        unit_price_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        free_cancellation_until: { $ref: '#/components/schemas/FreeCancellationDeadline' }
        totals:
          type: array
          items:
            type: object
            required: [party_size, amount_cents]
            properties:
              party_size: { $ref: '#/components/schemas/PartySize' }
              amount_cents: { $ref: '#/components/schemas/Amount' }
    Checkout:
      type: object
      required: [id, checkout_url, return_url, amount_cents, currency]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        checkout_url: { type: string, nullable: true, description: The card page. Null when free. }
        return_url: { type: string, description: Where the card page goes when it is done. }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
    BookingPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Booking:
      allOf:
        - $ref: '#/components/schemas/SlotTime'
        - type: object
          required: [id, role, source, status, lifecycle_status, allowed_actions, amount_cents]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            reference: { type: string, example: TH-7K2M9Q }
            role: { type: string, enum: [client, guide], description: The caller's part in it. }
            source: { type: string, enum: [app, outside] }
            status: { $ref: '#/components/schemas/BookingStatus' }
            lifecycle_status:
              type: string
              description: Whether the trip takes place, whatever was refunded.
              enum: [pending, confirmed, declined, cancelled, completed]
            end_reason:
              type: string
              nullable: true
              enum:
                - declined
                - expired
                - withdrawn
                - payment_failed
                - cancelled_by_guide
                - cancelled_by_client
                - slot_cancelled
                - null
            is_upcoming: { type: boolean }
            is_capturing: { type: boolean, description: Approved and waiting for the gateway. }
            allowed_actions:
              type: array
              items:
                type: string
                enum:
                  - approve
                  - decline
                  - withdraw
                  - reschedule
                  - cancel
                  - refund
                  - record_payment
                  - edit
                  - mark_attendance
                  - invite_review
                  - review
            expires_at: { type: string, format: date-time, nullable: true }
            created_at: { $ref: '#/components/schemas/Timestamp' }
            slot_id: { $ref: '#/components/schemas/Uuid' }
            free_cancellation_until: { $ref: '#/components/schemas/FreeCancellationDeadline' }
            package_id: { $ref: '#/components/schemas/Uuid' }
            package_title: { type: string }
            package_url: { type: string }
            category: { $ref: '#/components/schemas/Category' }
            cover_url: { type: string, nullable: true }
            equipment_notes: { type: string }
            meeting_point:
              type: object
              properties:
                name: { type: string }
                directions: { type: string }
                lat: { type: number }
                lng: { type: number }
            guide:
              type: object
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                display_name: { type: string }
                slug: { type: string }
                photo_url: { type: string, nullable: true }
                phone: { type: string, nullable: true, description: Only once confirmed. }
            guide_message: { type: string, description: Sent with the last change by the guide. }
            client_id: { type: string, format: uuid, nullable: true }
            client_name: { type: string }
            client_phone: { $ref: '#/components/schemas/Phone' }
            client_email: { type: string, nullable: true }
            contact_note: { type: string }
            party_size: { $ref: '#/components/schemas/PartySize' }
            attendance: { $ref: '#/components/schemas/Attendance' }
            review:
              type: object
              nullable: true
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                rating: { type: integer }
            currency: { $ref: '#/components/schemas/Currency' }
            pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
            unit_price_cents: { $ref: '#/components/schemas/Amount' }
            amount_cents: { $ref: '#/components/schemas/Amount' }
            paid_cents: { $ref: '#/components/schemas/Amount' }
            due_cents: { type: integer, description: What an outside booking still owes. }
            refunded_cents: { $ref: '#/components/schemas/Amount' }
            refund_pending_cents: { type: integer, description: Refunds on their way. }
            failed_refund_cents: { type: integer, description: The latest refund if it failed. }
            refundable_cents: { type: integer, description: The most that can be refunded now. }
            cancellation_refund_cents:
              type: integer
              description: What the client gets back by cancelling now.
            payments:
              type: array
              items:
                type: object
                required: [id, kind, amount_cents, created_at, local_date]
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
                  kind: { type: string, enum: [charge, refund] }
                  amount_cents: { $ref: '#/components/schemas/Amount' }
                  created_at: { $ref: '#/components/schemas/Timestamp' }
                  local_date: { $ref: '#/components/schemas/Date' }

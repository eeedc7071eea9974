paths:
  /me/bookings:
    get:
      operationId: listBookings
      tags: [Bookings]
      summary: List the user's bookings as a client or as a guide
      description: >-
        Upcoming bookings come first, soonest first, and then the rest, latest first. With `status=pending` the order is by expiry.
      parameters:
        - name: role
          in: query
          schema: { type: string, enum: [client, guide], default: client }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/BookingStatus' }
        - name: client_record_id
          in: query
          description: Only the bookings of this client from `listClients`.
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: q
          in: query
          description: >-
            Words of the client's name or email and of the trip's title, in any order; or part of a
            phone number or a reference.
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
      tags: [Bookings]
      summary: Read a booking as its client or its guide
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: changeBooking
      tags: [Bookings]
      summary: Change the time or the party of a confirmed booking
      description: |
        An absent field keeps its value, and booked items keep their unit prices. What was paid above
        the new total is refunded. The guide may send `local_date` and `local_time` in place of
        `slot_id`. Inside the free cancellation period, the client of an app booking may lower any
        quantity, and move an instant booking to an open slot.

        Errors: `price_changed`, `action_not_allowed`, `payment_in_progress`. For the client:
        `change_period_ended`, `change_needs_guide`, `slot_unavailable`. For the guide: `slot_full`,
        `slot_cancelled`, `slot_ended`, and the warning `slot_conflict`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingChange' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/approve:
    post:
      operationId: approveBooking
      tags: [Bookings]
      summary: Approve a request and capture its payment
      description: >-
        Guide only. 202 means that the capture is still in progress. Errors: `request_expired`, `payment_in_progress`, `action_not_allowed` (409), and `capture_failed` (402), which declines it.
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
      tags: [Bookings]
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
      tags: [Bookings]
      summary: Move a confirmed booking to a future slot of its package
      description: >-
        Guide only. Errors: `slot_full`, `slot_cancelled`, `slot_started`, `slot_unchanged`, `action_not_allowed`, and the warning `slot_conflict`, which `ignore_conflicts` overrides.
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
      tags: [Bookings]
      summary: Cancel a booking, or withdraw a request
      description: >-
        A guide chooses `refund_cents`, which defaults to the whole balance. For a client the policy sets the refund, and a different `refund_cents` gives `refund_changed`. A refund that fails does not undo the cancellation; see `failed_refund_cents`. Other errors: `refund_exceeds_balance`, `payment_in_progress`, `action_not_allowed`.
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
                expected_paid_cents:
                  type: integer
                  description: The `paid_cents` that the guide saw. Another gives `payments_changed`.
                message: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/attendance:
    put:
      operationId: setAttendance
      tags: [Bookings]
      summary: Mark a party as checked in or as a no-show
      description: >-
        Guide only. Null clears the mark. The guide may give a no-show's seats to another party, after
        which changing the mark is `slot_full`. Other error: `action_not_allowed`.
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
      required: [at, local_date, local_time, time_zone_abbreviation]
      properties:
        at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { type: string, format: date }
        local_time: { $ref: '#/components/schemas/Time' }
        time_zone_abbreviation: { type: string }
    BookingPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    BookingPackage:
      type: object
      description: What the bookings of one package have in common.
      required:
        [package_id, package_url, category, cover_url, equipment_notes, meeting_point, guide]
      properties:
        package_id: { $ref: '#/components/schemas/Uuid' }
        package_url: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        equipment_notes: { type: string }
        meeting_point:
          type: object
          required: [name, directions, lat, lng]
          properties:
            name: { type: string }
            directions: { type: string }
            lat: { type: number }
            lng: { type: number }
        guide:
          type: object
          required: [id, display_name, slug, photo_url, phone]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            display_name: { type: string }
            slug: { type: string, nullable: true, description: Null once the guide is hidden. }
            photo_url: { type: string, nullable: true }
            phone: { type: string, nullable: true, description: A client gets it once confirmed. }
    Booking:
      allOf:
        - $ref: '#/components/schemas/SlotTime'
        - $ref: '#/components/schemas/BookingPackage'
        - $ref: '#/components/schemas/BookingBalances'
        - $ref: '#/components/schemas/BookingAnswers'
        - type: object
          required:
            - id
            - reference
            - role
            - source
            - status
            - lifecycle_status
            - end_reason
            - is_upcoming
            - is_declinable
            - can_message
            - is_capturing
            - allowed_actions
            - expires_at
            - created_at
            - slot_id
            - free_cancellation_until
            - package_title
            - guide_message
            - client_id
            - client_name
            - client_phone
            - client_email
            - is_client_reachable
            - is_email_withheld
            - contact_note
            - party_size
            - attendance
            - review
            - currency
            - pricing_unit
            - unit_price_cents
            - items
            - amount_cents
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
                - handed_over
                - null
            client_record_id:
              { type: string, format: uuid, nullable: true, description: Only for the guide. }
            channel: { type: string, description: 'A `Channel`, only for the guide.' }
            is_upcoming: { type: boolean }
            is_declinable:
              type: boolean
              description: The guide added it and it is unpaid, so the client's `cancel` declines it.
            can_message: { type: boolean }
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
                  - change_party
                  - cancel
                  - refund
                  - refund_tip
                  - record_payment
                  - request_payment
                  - write_off
                  - undo_write_off
                  - record_tip
                  - pay
                  - tip
                  - edit
                  - mark_attendance
                  - invite_review
                  - review
            expires_at: { type: string, format: date-time, nullable: true }
            created_at: { $ref: '#/components/schemas/Timestamp' }
            slot_id: { $ref: '#/components/schemas/Uuid' }
            free_cancellation_until: { $ref: '#/components/schemas/FreeCancellationDeadline' }
            package_title: { type: string }
            guide_message: { type: string, description: Sent with the last change by the guide. }
            client_id: { type: string, format: uuid, nullable: true }
            client_name: { type: string }
            client_phone: { $ref: '#/components/schemas/Phone' }
            client_email: { type: string, nullable: true }
            is_client_reachable:
              type: boolean
              description: Whether notifications reach the client, through an account or an email.
            is_email_withheld:
              type: boolean
              description: >-
                The latest email to the client was not sent, because the guide had reached the daily
                limit on new addresses.
            contact_note: { type: string }
            party_size: { $ref: '#/components/schemas/PartySize' }
            attendance: { $ref: '#/components/schemas/Attendance' }
            review:
              type: object
              nullable: true
              required: [id, rating]
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                rating: { type: integer }
            currency: { $ref: '#/components/schemas/Currency' }
            pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
            unit_price_cents: { $ref: '#/components/schemas/Amount' }
            items: { $ref: '#/components/schemas/PriceItems' }
            amount_cents: { $ref: '#/components/schemas/Amount' }

paths:
  /packages/{id}/slots:
    get:
      operationId: listPackageSlots
      tags: [Catalog]
      summary: List a package's open and blocked slots
      description: >-
        Without `to`, it lists every slot that has not started, however far ahead. Field errors on
        `to`: `invalid_date_range`, `date_range_too_long`.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: from
          in: query
          description: Today by default.
          schema: { $ref: '#/components/schemas/Date' }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: Every slot in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageSlotList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSlot
      tags: [Calendar]
      summary: Add a one-off slot to a package
      description: |
        The booking window does not apply. Errors: `slot_exists`, `slot_limit_reached`,
        `slot_conflict` inside a time block (repeat with `ignore_conflicts`), and `start_in_past` on
        the field `local_time`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [local_date, local_time]
              properties:
                local_date: { $ref: '#/components/schemas/Date' }
                local_time: { $ref: '#/components/schemas/Time' }
                capacity: { $ref: '#/components/schemas/PartySize' }
                ignore_conflicts: { type: boolean }
      responses:
        '201':
          description: The slot. Its capacity defaults to the package's.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideSlot' }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar:
    get:
      operationId: getCalendar
      tags: [Calendar]
      summary: Read the guide's slots, bookings and time blocks, day by day
      description: |
        The range is at most 366 days and 5,000 slots. Errors: `guide_profile_required`,
        `calendar_too_large`.
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The calendar.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Calendar' }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar/agenda:
    get:
      operationId: getAgenda
      tags: [Calendar]
      summary: Read the calendar with a summary of each slot and booking
      description: |
        Every field but a slot's `revision` equals that of `getCalendar`, which has the same limits
        and errors.
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The agenda.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Agenda' }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar/month:
    get:
      operationId: getCalendarMonth
      tags: [Calendar]
      summary: Summarize a month's booked trips and closed days
      description: 'Errors: `guide_profile_required`.'
      parameters:
        - name: month
          in: query
          required: true
          schema: { type: string, pattern: '^2[01]\d\d-(0[1-9]|1[0-2])$', example: 2027-07 }
      responses:
        '200':
          description: The month.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarMonth' }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar/booked-dates:
    get:
      operationId: listBookedDates
      tags: [Calendar]
      summary: List the dates on which a slot with a booking or a request starts
      description: 'Errors: `guide_profile_required`.'
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The dates in ascending order.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Date' } }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar/{date}/cancellation:
    get:
      operationId: getDayCancellation
      tags: [Calendar]
      summary: Preview cancelling a day, or read the result once it is cancelled
      description: 'Errors: `guide_profile_required`.'
      parameters:
        - $ref: '#/components/parameters/CalendarDate'
        - { name: include_under_way, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: The preview while the day has a slot to cancel, and the result afterwards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayCancellation' }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar/{date}/cancel:
    post:
      operationId: cancelDay
      tags: [Calendar]
      summary: Cancel every slot that is still to start on a date
      description: |
        Each slot is cancelled as by `cancelSlot`, in one transaction. A slot that has started is
        left alone, unless it is under way and `include_under_way` is set. Schedule rules no longer
        generate slots on that date. Errors: `guide_profile_required`.
      parameters:
        - $ref: '#/components/parameters/CalendarDate'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/CancellationInput'
                - type: object
                  properties:
                    include_under_way: { type: boolean }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DayCancellation' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}:
    get:
      operationId: getSlot
      tags: [Calendar]
      summary: Read one of the guide's slots with its bookings
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The slot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideSlot' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSlot
      tags: [Calendar]
      summary: Move a slot, change its capacity, or block or unblock it
      description: |
        A move keeps the duration, takes the bookings along and notifies their clients. A slot with
        bookings replaces an empty one of its package at the new start. Blocking stops new bookings
        and leaves the existing ones. Errors: `slot_cancelled`, `slot_ended`,
        `slot_exists`, `slot_payment_in_progress`, `slot_conflict` (repeat with `ignore_conflicts`),
        `start_in_past` on the field `local_time`, and `capacity_below_booked` on `capacity`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                local_date: { $ref: '#/components/schemas/Date' }
                local_time: { $ref: '#/components/schemas/Time' }
                capacity: { $ref: '#/components/schemas/PartySize' }
                status: { type: string, enum: [open, blocked] }
                block_reason: { type: string, maxLength: 100 }
                message: { $ref: '#/components/schemas/Note' }
                ignore_conflicts: { type: boolean }
      responses:
        '200':
          description: The slot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideSlot' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}/messages:
    post:
      operationId: sendSlotMessage
      tags: [Calendar]
      summary: Send a notification and an email to everyone booked on a slot
      description: 'A guide may send 100 a day. Errors: `rate_limited`.'
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [message]
              properties:
                message: { type: string, minLength: 1, maxLength: 1000 }
      responses:
        '200':
          description: The message is queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotRecipients' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}/run:
    post:
      operationId: runSlot
      tags: [Calendar]
      summary: Decide to run a slot below its minimum, and tell its clients
      description: 'Safe to repeat. Errors: `slot_cancelled`, `slot_ended`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The slot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideSlot' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}/cancel:
    post:
      operationId: cancelSlot
      tags: [Calendar]
      summary: Cancel a slot, decline its requests, refund its card payments and notify everyone
      description: |
        Safe to repeat: a repeat sends only the refunds that failed. `getSlot` returns the preview
        beforehand and the result afterwards. Errors: `slot_ended`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cancellation' }
        default: { $ref: '#/components/responses/Error' }
  /time-blocks:
    post:
      operationId: createTimeBlock
      tags: [Calendar]
      summary: Stop new bookings of all the guide's packages in a period
      description: |
        Dates and times are in the guide's time zone. Without `start_time` the block starts with
        `start_date`, and without `end_time` it includes all of `end_date`. Existing bookings stand.
        Blocking a period again returns its time block.
        Errors: `guide_profile_required`, and `end_before_start` on `end_date` or `end_time`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [start_date, end_date]
              properties:
                start_date: { $ref: '#/components/schemas/Date' }
                start_time: { $ref: '#/components/schemas/Time' }
                end_date: { $ref: '#/components/schemas/Date' }
                end_time: { $ref: '#/components/schemas/Time' }
                reason: { type: string, maxLength: 100 }
      responses:
        '201':
          description: The time block, with the pending and confirmed bookings inside it.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/TimeBlock'
                  - type: object
                    required: [bookings]
                    properties:
                      bookings: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        default: { $ref: '#/components/responses/Error' }
  /time-blocks/{id}:
    delete:
      operationId: deleteTimeBlock
      tags: [Calendar]
      summary: Reopen a blocked period
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The time block is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SlotTime:
      type: object
      required:
        - starts_at
        - ends_at
        - local_date
        - local_time
        - local_end_date
        - local_end_time
        - time_zone
        - time_zone_abbreviation
      properties:
        starts_at: { $ref: '#/components/schemas/Timestamp' }
        ends_at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        local_end_date: { type: string, format: date }
        local_end_time: { $ref: '#/components/schemas/Time' }
        time_zone: { type: string, example: America/Denver }
        time_zone_abbreviation: { type: string, description: Such as MDT or Lisbon time. }
    Slot:
      allOf:
        - $ref: '#/components/schemas/SlotTime'
        - type: object
          required:
            - id
            - package_id
            - status
            - capacity
            - seats_left
            - seats_held
            - seats_available
            - unavailable_reason
            - minimum
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            package_id: { $ref: '#/components/schemas/Uuid' }
            status: { type: string, enum: [open, blocked, cancelled] }
            capacity: { type: integer }
            seats_left: { type: integer, description: Capacity less the confirmed seats. }
            seats_held: { type: integer, description: Seats of requests and payments in progress. }
            seats_available: { type: integer, description: Seats that a client can book now. }
            unavailable_reason: { $ref: '#/components/schemas/UnavailableReason' }
            minimum:
              type: object
              nullable: true
              description: Null when the slot runs with any number of guests.
              required: [guest_count, needed_count]
              properties:
                guest_count: { type: integer }
                needed_count:
                  type: integer
                  description: The guests still missing; 0 once the guide has decided to run.
    PackageSlotList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CurrencyTotals:
      type: array
      description: One entry for each currency with an amount above 0.
      items:
        type: object
        required: [currency, amount_cents]
        properties:
          currency: { $ref: '#/components/schemas/Currency' }
          amount_cents: { type: integer }
    UnavailableReason:
      type: string
      nullable: true
      enum:
        - cancelled
        - started
        - blocked
        - not_on_sale
        - overlap
        - full
        - package_inactive
        - payouts_disabled
        - lead_time
        - null
    Calendar:
      type: object
      required: [time_zone, today, days, slots, time_blocks]
      properties:
        time_zone: { type: string }
        today: { $ref: '#/components/schemas/Date' }
        days: { type: array, items: { $ref: '#/components/schemas/CalendarDay' } }
        slots: { type: array, items: { $ref: '#/components/schemas/GuideSlot' } }
        time_blocks: { type: array, items: { $ref: '#/components/schemas/TimeBlock' } }
    Agenda:
      type: object
      required: [time_zone, today, days, slots, time_blocks]
      properties:
        time_zone: { type: string }
        today: { $ref: '#/components/schemas/Date' }
        days: { type: array, items: { $ref: '#/components/schemas/CalendarDay' } }
        slots: { type: array, items: { $ref: '#/components/schemas/AgendaSlot' } }
        time_blocks: { type: array, items: { $ref: '#/components/schemas/TimeBlock' } }
    AgendaSlot:
      description: |
        A slot without a `revision` has no parties, and is a whole `GuideSlot`. Any other is a subset
        of one, with `cancellation` only if it is cancelled.
      allOf:
        - $ref: '#/components/schemas/Slot'
        - type: object
          required:
            - package_title
            - block_reason
            - is_outdated
            - is_private
            - guest_count
            - bookings
            - allowed_actions
          properties:
            revision:
              type: string
              description: |
                Changes whenever the slot, its package, its waitlist, one of its bookings or one of
                their guest forms does. While it stays, a saved guest list need not be read again.
            package_title: { type: string }
            block_reason: { type: string }
            is_outdated: { type: boolean }
            is_private: { type: boolean }
            guest_count: { type: integer }
            bookings: { type: array, items: { $ref: '#/components/schemas/AgendaBooking' } }
            cancellation: { $ref: '#/components/schemas/Cancellation' }
            allowed_actions: { $ref: '#/components/schemas/SlotActions' }
    AgendaBooking:
      type: object
      description: A subset of `Booking`.
      required:
        - id
        - source
        - status
        - lifecycle_status
        - client_name
        - party_size
        - currency
        - amount_cents
        - paid_cents
        - payment_pending_cents
        - due_cents
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        source: { type: string, enum: [app, outside] }
        status: { $ref: '#/components/schemas/BookingStatus' }
        lifecycle_status:
          type: string
          enum: [pending, confirmed, declined, cancelled, completed]
        client_name: { type: string }
        party_size: { type: integer }
        currency: { type: string }
        amount_cents: { type: integer }
        paid_cents: { type: integer }
        payment_pending_cents: { type: integer }
        due_cents: { type: integer }
    CalendarDay:
      type: object
      description: |
        A slot or a time block is listed on each day that it covers. A slot's guests count on each
        of those days, and its amount only on the first.
      required:
        [date, slot_ids, time_block_ids, guest_count, booked_totals, is_cancellable, is_cancelled]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        slot_ids: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        time_block_ids: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        guest_count: { type: integer, description: People with a confirmed or completed booking. }
        booked_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        is_cancellable: { type: boolean }
        is_cancelled: { type: boolean, description: Schedule rules generate no slot on this date. }
    CalendarMonth:
      type: object
      description: The counts and totals cover the trips that start in the month.
      required: [trip_count, guest_count, booked_totals, due_totals, days]
      properties:
        trip_count: { type: integer, description: Slots with a booking or a request. }
        guest_count: { type: integer }
        booked_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        due_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        days: { type: array, items: { $ref: '#/components/schemas/CalendarMonthDay' } }
    CalendarMonthDay:
      type: object
      required: [date, closure, trips]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        closure: { type: string, nullable: true, enum: [cancelled, blocked, partly_blocked, null] }
        trips:
          type: array
          description: The slots with a booking or a request that cover the date.
          items:
            type: object
            required:
              - slot_id
              - package_title
              - local_date
              - local_time
              - client_name
              - seats_taken
              - capacity
              - is_settled
            properties:
              slot_id: { $ref: '#/components/schemas/Uuid' }
              package_title: { type: string }
              local_date: { $ref: '#/components/schemas/Date' }
              local_time: { $ref: '#/components/schemas/Time' }
              client_name:
                { type: string, nullable: true, description: Null with several bookings. }
              seats_taken: { type: integer }
              capacity: { type: integer }
              is_settled: { type: boolean, description: Nothing is due and no request waits. }
    TimeBlock:
      allOf:
        - $ref: '#/components/schemas/SlotTime'
        - type: object
          required: [id, reason]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            reason: { type: string }
    GuideSlot:
      allOf:
        - $ref: '#/components/schemas/Slot'
        - type: object
          required:
            - package_title
            - block_reason
            - is_on_sale
            - is_outdated
            - is_private
            - guest_count
            - free_seat_count
            - checked_in_count
            - due_totals
            - bookings
            - waitlist_party_sizes
            - recipients
            - cancellation
            - allowed_actions
          properties:
            package_title: { type: string }
            block_reason: { type: string }
            is_on_sale:
              type: boolean
              description: False if it only carries outside bookings, or is outdated.
            is_outdated:
              type: boolean
              description: Its bookings kept a duration or time zone that the guide has since changed.
            is_private: { type: boolean, description: One group has taken the whole slot. }
            guest_count: { type: integer }
            free_seat_count:
              type: integer
              description: The seats that the guide may fill, those of no-shows included.
            checked_in_count: { type: integer }
            due_totals: { $ref: '#/components/schemas/CurrencyTotals' }
            bookings:
              type: array
              description: The current bookings and requests, or those cancelled with the slot.
              items: { $ref: '#/components/schemas/Booking' }
            waitlist_party_sizes: { type: array, items: { type: integer } }
            recipients: { $ref: '#/components/schemas/SlotRecipients' }
            cancellation: { $ref: '#/components/schemas/Cancellation' }
            allowed_actions: { $ref: '#/components/schemas/SlotActions' }
    SlotActions:
      type: array
      items: { type: string, enum: [edit, move, cancel, run, message, add_booking] }
    SlotRecipients:
      type: object
      required: [reachable_count, unreachable]
      properties:
        reachable_count: { type: integer, description: Bookings with an account or an email. }
        unreachable:
          type: array
          description: The other bookings, whose clients the guide must tell in person or by phone.
          items:
            type: object
            required: [booking_id, client_name, client_phone]
            properties:
              booking_id: { $ref: '#/components/schemas/Uuid' }
              client_name: { type: string }
              client_phone: { $ref: '#/components/schemas/Phone' }
    CancellationInput:
      type: object
      properties:
        message: { $ref: '#/components/schemas/Note' }
    Cancellation:
      type: object
      description: What cancelling would do or, once `is_cancelled`, what it did and what is left.
      required:
        - is_cancelled
        - slot_count
        - people_count
        - request_count
        - payment_in_progress_count
        - refund_totals
        - cash_totals
        - pending_refunds
        - failed_refunds
        - cash_refunds
        - recipients
      properties:
        is_cancelled: { type: boolean }
        slot_count: { type: integer }
        people_count: { type: integer, description: Includes requests and payments in progress. }
        request_count: { type: integer }
        payment_in_progress_count:
          type: integer
          description: Captures in progress. Each is refunded in full when it completes.
        refund_totals:
          description: What cards would get back or, once cancelled, all that they have got back.
          allOf: [{ $ref: '#/components/schemas/CurrencyTotals' }]
        cash_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        pending_refunds: { $ref: '#/components/schemas/BookingAmounts' }
        failed_refunds: { $ref: '#/components/schemas/BookingAmounts' }
        cash_refunds: { $ref: '#/components/schemas/BookingAmounts' }
        recipients: { $ref: '#/components/schemas/SlotRecipients' }
    DayCancellation:
      allOf:
        - $ref: '#/components/schemas/Cancellation'
        - type: object
          required: [under_way_slot_count, under_way_people_count]
          properties:
            under_way_slot_count:
              type: integer
              description: The day's booked slots that have started and not ended.
            under_way_people_count: { type: integer }
    BookingAmounts:
      type: array
      items:
        type: object
        required: [booking_id, client_name, amount_cents, currency]
        properties:
          booking_id: { $ref: '#/components/schemas/Uuid' }
          client_name: { type: string }
          amount_cents: { $ref: '#/components/schemas/Amount' }
          currency: { $ref: '#/components/schemas/Currency' }

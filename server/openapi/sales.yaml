paths:
  /outside-bookings:
    post:
      operationId: createOutsideBooking
      summary: Record a booking that was made outside the app
      description: |
        Send `slot_id`, or `package_id` with any `local_date` and `local_time`. The latter uses the
        package's slot at that time, or adds one that clients cannot book. A trip that has ended is
        completed at once. No card is charged, and payouts need not be connected. A client with an
        email gets the confirmation of an upcoming trip.

        Errors: `guide_profile_required`, `slot_full`, `slot_cancelled`, and `slot_conflict`, a
        warning whose `details.reason` is `blocked`, `overlap` or `private`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/OutsideBookingInput'
                - type: object
                  required: [client_name, party_size]
                  properties:
                    paid: { type: boolean, description: Records the whole amount as paid today. }
      responses:
        '201':
          description: The new booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /outside-bookings/{id}:
    patch:
      operationId: updateOutsideBooking
      summary: Edit an outside booking, or move it to another package or time
      description: |
        An absent field keeps its value, `amount_cents` included. Money is recorded by the booking's
        payment and refund operations. Errors: those of `createOutsideBooking`, and
        `action_not_allowed`, `amount_below_paid`, `currency_locked`, `booking_has_review_invite`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OutsideBookingInput' }
      responses:
        '200':
          description: The edited booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /me/sales:
    get:
      operationId: getSales
      summary: Get the guide's totals, daily figures and payments for a range of dates
      description: |
        Amounts are before any fees of the card processor, and currencies are never converted. A
        payment belongs to the day on which it was made or recorded. Errors:
        `guide_profile_required`; `invalid_date_range` and `date_range_too_long` on `to`.
      parameters:
        - $ref: '#/components/parameters/SalesFrom'
        - $ref: '#/components/parameters/SalesTo'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The summary of the whole range, with one page of payments, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sales' }
        default: { $ref: '#/components/responses/Error' }
  /me/sales/due:
    get:
      operationId: listDueBookings
      summary: List the guide's outside bookings that are not paid in full
      description: 'Errors: `guide_profile_required`.'
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, earliest trip first.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DueBooking' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/sales.csv:
    get:
      operationId: exportSales
      summary: Download every payment and refund in a range of dates as CSV
      description: |
        UTF-8 with a byte-order mark, newest first. Amounts are in major units and refunds are
        negative. Text that a spreadsheet would run as a formula starts with an apostrophe. The
        errors are those of `getSales`.
      parameters:
        - $ref: '#/components/parameters/SalesFrom'
        - $ref: '#/components/parameters/SalesTo'
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    SalesFrom:
      name: from
      in: query
      description: Defaults to the first of the 30 days that end on `to`.
      schema: { $ref: '#/components/schemas/Date' }
    SalesTo:
      name: to
      in: query
      description: Defaults to the guide's today.
      schema: { $ref: '#/components/schemas/Date' }
  schemas:
    OutsideBookingInput:
      type: object
      description: A new booking without `amount_cents` costs the package's price.
      properties:
        slot_id: { $ref: '#/components/schemas/Uuid' }
        package_id: { $ref: '#/components/schemas/Uuid' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        client_name: { type: string, minLength: 1, maxLength: 100 }
        client_phone: { $ref: '#/components/schemas/Phone' }
        client_email: { type: string, nullable: true, maxLength: 254 }
        contact_note: { $ref: '#/components/schemas/Note' }
        party_size: { $ref: '#/components/schemas/PartySize' }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        ignore_conflicts: { type: boolean, description: Overrides `slot_conflict`. }
    Sales:
      type: object
      required: [from, to, today, time_zone, totals, days, due, items, next_cursor]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        to: { $ref: '#/components/schemas/Date' }
        today: { $ref: '#/components/schemas/Date' }
        time_zone: { type: string }
        totals:
          type: array
          description: One for each currency, the one with sales on the most days first.
          items: { $ref: '#/components/schemas/SalesTotal' }
        days:
          type: array
          description: Only the days that have payments, oldest first.
          items: { $ref: '#/components/schemas/SalesDay' }
        due: { $ref: '#/components/schemas/SalesDue' }
        items: { type: array, items: { $ref: '#/components/schemas/SalesPayment' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    SalesTotal:
      type: object
      required: [currency, gross_cents, refunded_cents, net_cents, app_cents, outside_cents]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        gross_cents: { type: integer, description: The sum of app_cents and outside_cents. }
        refunded_cents: { type: integer }
        net_cents: { type: integer, description: Negative when refunds exceed the gross. }
        app_cents: { type: integer }
        outside_cents: { type: integer }
    SalesDay:
      type: object
      required: [local_date, currency, net_cents]
      properties:
        local_date: { $ref: '#/components/schemas/Date' }
        currency: { $ref: '#/components/schemas/Currency' }
        net_cents: { type: integer }
    SalesDue:
      type: object
      description: What outside bookings still owe, whatever the range. It is not in the totals.
      required: [totals, bookings]
      properties:
        totals:
          type: array
          items:
            type: object
            required: [currency, due_cents, booking_count]
            properties:
              currency: { $ref: '#/components/schemas/Currency' }
              due_cents: { type: integer }
              booking_count: { type: integer }
        bookings:
          type: array
          description: The first three of `listDueBookings`.
          items: { $ref: '#/components/schemas/DueBooking' }
    DueBooking:
      type: object
      required: [booking_id, client_name, package_title, due_cents, currency, local_date]
      properties:
        booking_id: { $ref: '#/components/schemas/Uuid' }
        client_name: { type: string }
        package_title: { type: string }
        due_cents: { type: integer }
        currency: { $ref: '#/components/schemas/Currency' }
        local_date: { $ref: '#/components/schemas/Date' }
    SalesPayment:
      type: object
      required:
        - id
        - booking_id
        - kind
        - source
        - amount_cents
        - currency
        - client_name
        - package_title
        - created_at
        - local_date
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        booking_id: { $ref: '#/components/schemas/Uuid' }
        kind: { type: string, enum: [charge, refund] }
        source: { type: string, enum: [app, outside] }
        amount_cents: { type: integer, description: Positive for both kinds. }
        currency: { $ref: '#/components/schemas/Currency' }
        external_id: { type: string, nullable: true }
        client_name: { type: string }
        package_title: { type: string }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { $ref: '#/components/schemas/Date' }

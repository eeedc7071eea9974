paths:
  /me/sales:
    get:
      operationId: getSales
      tags: [Sales]
      summary: Get the guide's totals, daily figures and payments for a range of dates
      description: |
        Amounts are before any fees of the card processor, and currencies are never converted. A
        payment belongs to the day on which the money moved, and a corrected one counts nowhere. Errors:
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
      tags: [Sales]
      summary: List the guide's bookings that are not paid in full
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
      tags: [Sales]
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
  schemas:
    Sales:
      type: object
      required: [from, to, today, time_zone, totals, days, channels, due, items, next_cursor]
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
        channels:
          type: array
          description: The part of `net_cents` from each channel of outside bookings, largest first.
          items:
            type: object
            required: [channel, currency, net_cents, booking_count]
            properties:
              channel: { $ref: '#/components/schemas/Channel' }
              currency: { $ref: '#/components/schemas/Currency' }
              net_cents: { type: integer }
              booking_count: { type: integer }
        due: { $ref: '#/components/schemas/SalesDue' }
        items: { type: array, items: { $ref: '#/components/schemas/SalesPayment' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    SalesTotal:
      type: object
      required:
        [currency, gross_cents, refunded_cents, net_cents, app_cents, outside_cents, tip_cents]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        gross_cents: { type: integer, description: The sum of app_cents and outside_cents. }
        refunded_cents: { type: integer }
        net_cents: { type: integer, description: Negative when refunds exceed the gross. }
        app_cents: { type: integer }
        outside_cents: { type: integer }
        tip_cents:
          { type: integer, description: Tips less their refunds. It is in no other figure. }
    SalesDay:
      type: object
      required: [local_date, currency, net_cents]
      properties:
        local_date: { $ref: '#/components/schemas/Date' }
        currency: { $ref: '#/components/schemas/Currency' }
        net_cents: { type: integer }
    SalesDue:
      type: object
      description: What bookings still owe, whatever the range. It is not in the totals.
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
        - method
        - purpose
        - amount_cents
        - currency
        - external_id
        - booking_items
        - client_name
        - package_title
        - created_at
        - local_date
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        booking_id: { $ref: '#/components/schemas/Uuid' }
        kind: { type: string, enum: [charge, refund] }
        source: { type: string, enum: [app, outside] }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        purpose: { $ref: '#/components/schemas/PaymentPurpose' }
        amount_cents:
          { type: integer, description: 'Positive for both kinds, less any corrections.' }
        currency: { $ref: '#/components/schemas/Currency' }
        booking_items: { $ref: '#/components/schemas/PriceItems' }
        external_id: { type: string, nullable: true }
        client_name: { type: string }
        package_title: { type: string }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { $ref: '#/components/schemas/Date' }

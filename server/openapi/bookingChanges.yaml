paths:
  /bookings/{id}/withdraw:
    post:
      operationId: withdrawBooking
      tags: [Bookings]
      summary: Withdraw a request and void its authorization
      description: >-
        Client only. Once the guide has approved, the answer is `action_not_allowed` or
        `payment_in_progress`, and the booking stands. Other error: `request_expired`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/change-preview:
    get:
      operationId: previewBookingChange
      tags: [Bookings]
      summary: Read the total, the refund and the amount due that a change would give
      description: Its errors are those of `changeBooking`, except for the guide's seats and conflicts.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: slot_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - $ref: '#/components/parameters/PartySize'
        - $ref: '#/components/parameters/SelectedOptions'
      responses:
        '200':
          description: The booking's prices, and the result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingChangePreview' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/slots:
    get:
      operationId: listBookingSlots
      tags: [Bookings]
      summary: List the upcoming slots to which the caller may move a booking
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The slots in order. `seats_available` is what the caller may use.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotChoicePage' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/entry-slots:
    get:
      operationId: listEntrySlots
      tags: [Bookings]
      summary: List the slots in which the guide may enter an outside booking
      description: The upcoming slots from `from` on, and the started ones of the 90 days from it.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/EditedBookingId'
      responses:
        '200':
          description: The slots in order. `seats_available` is what the caller may use.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotChoicePage' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/entry-price:
    get:
      operationId: getEntryPrice
      tags: [Bookings]
      summary: Price the party of an outside booking, for the package's guide
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PartySize'
        - $ref: '#/components/parameters/SelectedOptions'
        - $ref: '#/components/parameters/EditedBookingId'
      responses:
        '200':
          description: The prices, and the total before any adjustment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPrice' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    EditedBookingId:
      name: booking_id
      in: query
      description: The booking being edited. It keeps its prices, and its seats count as free.
      schema: { $ref: '#/components/schemas/Uuid' }
  schemas:
    SlotChoicePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SlotChoice' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    SlotChoice:
      type: object
      required: [id, local_date, local_time, unavailable_reason, seats_available, conflict]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        unavailable_reason: { $ref: '#/components/schemas/UnavailableReason' }
        seats_available: { type: integer }
        conflict:
          type: string
          nullable: true
          description: The `slot_conflict` that the guide would be warned of.
          enum: [blocked, overlap, private, null]
    EntryPrice:
      allOf:
        - $ref: '#/components/schemas/PriceList'
        - type: object
          required: [currency, items, amount_cents]
          properties:
            currency: { $ref: '#/components/schemas/Currency' }
            items: { $ref: '#/components/schemas/PriceItems' }
            amount_cents: { type: integer }
    BookingChange:
      type: object
      required: [expected_amount_cents]
      properties:
        slot_id: { $ref: '#/components/schemas/Uuid' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        party_size: { $ref: '#/components/schemas/PartySize' }
        options: { $ref: '#/components/schemas/SelectedOptions' }
        expected_amount_cents: { $ref: '#/components/schemas/Amount' }
        message: { $ref: '#/components/schemas/Note' }
        ignore_conflicts: { type: boolean }
    BookingChangePreview:
      allOf:
        - $ref: '#/components/schemas/EntryPrice'
        - type: object
          required:
            - is_changed
            - max_party_size
            - party_size
            - options
            - due_cents
            - refund_cents
            - refund_cash_cents
            - free_cancellation_until
          properties:
            is_changed: { type: boolean }
            max_party_size: { type: integer }
            party_size: { $ref: '#/components/schemas/PartySize' }
            options: { $ref: '#/components/schemas/SelectedOptions' }
            due_cents: { $ref: '#/components/schemas/Amount' }
            refund_cents: { $ref: '#/components/schemas/Amount' }
            refund_cash_cents:
              type: integer
              description: The part of `refund_cents` that the guide hands back.
            free_cancellation_until: { $ref: '#/components/schemas/FreeCancellationDeadline' }

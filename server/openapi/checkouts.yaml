paths:
  /slots/{id}/quote:
    get:
      operationId: getQuote
      tags: [Bookings]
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
      tags: [Bookings]
      summary: Price a booking and open its payment
      description: >-
        No seat is held and no booking exists yet. `expected_amount_cents` is the whole total, and the card is charged its deposit. A client's sixth open checkout closes the oldest. Errors: `slot_unavailable`, `price_changed`, `payouts_disabled`, `own_package`, `request_duplicate`, `request_limit`, `amount_rejected`, `checkout_expired` for a retry after 30 minutes (all 409), and `gateway_unavailable` (503).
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
      tags: [Bookings]
      summary: Complete a checkout once its card page has returned, and get its booking
      description: >-
        Safe to repeat. 402: `card_declined` (with `details.reason`) and `payment_incomplete` leave the checkout open for another card; `payment_failed` ends it. 409: `slot_unavailable`, `checkout_expired`, `payouts_disabled`, `request_duplicate`, `request_limit`, and `payment_exceeds_due` for an existing booking; the authorization is voided.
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
components:
  schemas:
    Quote:
      type: object
      required:
        - slot
        - package_title
        - category
        - cover_url
        - guide_id
        - guide_name
        - booking_mode
        - pricing_unit
        - unit_price_cents
        - currency
        - free_cancellation_until
        - totals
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

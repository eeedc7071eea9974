paths:
  /slots/{id}/quote:
    get:
      operationId: getQuote
      tags: [Bookings]
      summary: Read a slot's totals and terms, as Checkout shows them
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PartySize'
        - $ref: '#/components/parameters/SelectedOptions'
        - name: terms_version
          in: query
          description: That of the quote which the client saw first, for `changed_terms`.
          schema: { $ref: '#/components/schemas/TermsVersion' }
      responses:
        '200':
          description: The quote. `totals` is empty when the slot cannot be booked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /me/checkouts:
    get:
      operationId: listCheckoutsInProgress
      tags: [Bookings]
      summary: List the client's accepted payments that have no booking yet
      description: '`POST /bookings` completes one. Without that, a job does within a minute.'
      responses:
        '200':
          description: The checkouts, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CheckoutInProgress' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /checkouts:
    post:
      operationId: createCheckout
      tags: [Bookings]
      summary: Price a booking and open its payment
      description: >-
        No seat is held and no booking exists yet. `expected_amount_cents` is the whole total, and the card is charged its deposit. A client's sixth open checkout closes the oldest. Errors: `slot_unavailable`, `terms_changed` (with `details.changed_terms`), `price_changed`, `payouts_disabled`, `own_package`, `request_duplicate`, `request_limit`, `amount_rejected`, `checkout_expired` for a retry after 30 minutes (all 409), and `gateway_unavailable` (503).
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
                options: { $ref: '#/components/schemas/SelectedOptions' }
                terms_version: { $ref: '#/components/schemas/TermsVersion' }
                expected_amount_cents: { $ref: '#/components/schemas/Amount' }
                expected_currency: { $ref: '#/components/schemas/Currency' }
                answers: { $ref: '#/components/schemas/AnswerInputs' }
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
        Safe to repeat. 402: `card_declined` (with `details.reason`) and `payment_incomplete` leave the checkout open for another card; `payment_failed` ends it. 409: `slot_unavailable`, `terms_changed`, `checkout_expired`, `payouts_disabled`, `request_duplicate`, `request_limit`, and `payment_exceeds_due` for an existing booking; the authorization is voided.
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
    TermsVersion:
      type: string
      maxLength: 200
      description: >-
        Changes with any of the terms in `changed_terms`. A checkout that has one is refused when it
        is stale, also after its card is authorized.
    Quote:
      allOf:
        - $ref: '#/components/schemas/PriceList'
        - type: object
          required:
            - slot
            - package_title
            - category
            - cover_url
            - guide_id
            - guide_name
            - meeting_point_name
            - booking_mode
            - currency
            - deposit_percent
            - free_cancellation_until
            - questions
            - terms_version
            - changed_terms
            - booked_seat_count
            - selection
            - selection_error
            - totals
          properties:
            slot: { $ref: '#/components/schemas/Slot' }
            package_title: { type: string }
            category: { $ref: '#/components/schemas/Category' }
            cover_url: { type: string, nullable: true }
            guide_id: { $ref: '#/components/schemas/Uuid' }
            guide_name: { type: string }
            meeting_point_name: { type: string }
            booking_mode: { $ref: '#/components/schemas/BookingMode' }
            currency: { $ref: '#/components/schemas/Currency' }
            deposit_percent: { type: integer }
            free_cancellation_until: { $ref: '#/components/schemas/FreeCancellationDeadline' }
            questions:
              type: array
              description: What Checkout asks for the whole booking.
              items: { $ref: '#/components/schemas/Question' }
            terms_version: { $ref: '#/components/schemas/TermsVersion' }
            changed_terms:
              type: array
              items:
                type: string
                enum: [time, prices, deposit, cancellation, booking_mode, meeting_point]
            booked_seat_count:
              type: integer
              description: The seats that the caller has already booked or requested in this slot.
            selection:
              type: object
              nullable: true
              description: The price of `party_size` (1 by default) and `options`, free seats or not.
              required: [party_size, options, items, amount_cents, deposit_cents]
              properties:
                party_size: { $ref: '#/components/schemas/PartySize' }
                options: { $ref: '#/components/schemas/SelectedOptions' }
                items: { $ref: '#/components/schemas/PriceItems' }
                amount_cents: { $ref: '#/components/schemas/Amount' }
                deposit_cents: { type: integer, description: What checkout charges. }
            selection_error:
              type: string
              nullable: true
              description: When `selection` is null, the `FieldErrorCode` that a checkout would get.
            totals:
              type: array
              description: The total of each party size that fits, without options.
              items:
                type: object
                required: [party_size, amount_cents]
                properties:
                  party_size: { $ref: '#/components/schemas/PartySize' }
                  amount_cents: { $ref: '#/components/schemas/Amount' }
    CheckoutInProgress:
      type: object
      required:
        - id
        - slot_id
        - package_title
        - party_size
        - amount_cents
        - currency
        - local_date
        - local_time
        - time_zone
        - time_zone_abbreviation
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slot_id: { $ref: '#/components/schemas/Uuid' }
        package_title: { type: string }
        party_size: { $ref: '#/components/schemas/PartySize' }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        time_zone: { type: string }
        time_zone_abbreviation: { type: string }
    Checkout:
      type: object
      required: [id, checkout_url, presentation_mode, return_url, amount_cents, currency]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        checkout_url: { type: string, nullable: true, description: The card page. Null when free. }
        presentation_mode: { type: string, enum: [webview, browser] }
        return_url: { type: string, description: Where the card page goes when it is done. }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }

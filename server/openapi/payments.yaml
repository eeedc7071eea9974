paths:
  /me/payout-onboarding:
    post:
      operationId: startPayoutOnboarding
      tags: [Catalog]
      summary: Get the address of the processor's payout onboarding
      description: >-
        The flow ends at `return_url`; then read `GET /me/guide-profile`. 409 `payouts_unavailable`
        when the server has no gateway, 502 `payout_onboarding_failed`. 403 `guide_profile_required`
        without a guide profile.
      responses:
        '200':
          description: The page to open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutOnboarding' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/refund:
    post:
      operationId: refundBooking
      tags: [Bookings]
      summary: Refund all or part of a booking, which stays booked
      description: >-
        Guide only. It takes from the purpose's newest card charge first, and records the rest as
        handed back. With `method`, all of it is recorded as paid back that way, which also
        settles a failed card refund. `is_correction` instead takes back recorded payments that
        never happened, so they are due again. Errors: `refund_exceeds_balance`,
        `correction_exceeds_recorded` (409), `refund_failed` (402).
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
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
                purpose: { $ref: '#/components/schemas/PaymentPurpose' }
                method: { $ref: '#/components/schemas/RecordedMethod' }
                paid_on: { $ref: '#/components/schemas/Date' }
                is_correction: { type: boolean }
                is_retry:
                  type: boolean
                  description: >-
                    Sends the refund only if `amount_cents` is still the purpose's failed amount, and
                    otherwise answers `failed_refund_changed` (409).
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/refund-preview:
    get:
      operationId: previewRefund
      tags: [Bookings]
      summary: Get how a refund would divide between the cards and the guide
      description: 'Guide only. Errors: `refund_exceeds_balance` (409).'
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: amount_cents
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Amount' }
        - { name: purpose, in: query, schema: { $ref: '#/components/schemas/PaymentPurpose' } }
      responses:
        '200':
          description: The two parts of the amount.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundPreview' }
        default: { $ref: '#/components/responses/Error' }
  /me/payment-dates:
    get:
      operationId: getPaymentDates
      tags: [Bookings]
      summary: Get the default and the latest `paid_on` of a payment that the guide records
      description: >-
        Give a `booking_id`, or the `trip_date` of a booking that is not yet saved. Without
        either, the dates are those of a refund. 403 `guide_profile_required`.
      parameters:
        - { name: booking_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: trip_date, in: query, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: Dates in the guide's time zone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentDates' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/payments:
    post:
      operationId: recordPayment
      tags: [Bookings]
      summary: Record money that the guide received in person or by transfer
      description: >-
        Guide only. `method` defaults to `cash`, and `paid_on` to the day of a past trip or else
        today. A tip needs a completed booking. Errors: `payment_exceeds_due`,
        `payment_in_progress`, `action_not_allowed`, and `date_in_future` on `paid_on`.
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
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
                purpose: { $ref: '#/components/schemas/PaymentPurpose' }
                method: { $ref: '#/components/schemas/RecordedMethod' }
                paid_on: { $ref: '#/components/schemas/Date' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/write-off:
    post:
      operationId: writeOffBooking
      tags: [Bookings]
      summary: Give up all or part of the amount due
      description: >-
        Guide only. Errors: `payment_exceeds_due`, `payment_in_progress`.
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
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/undo-write-off:
    post:
      operationId: undoWriteOff
      tags: [Bookings]
      summary: Make all that was written off due again
      description: >-
        Guide only. Without a write-off it changes nothing. Errors: `action_not_allowed`,
        `payment_in_progress`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/checkouts:
    post:
      operationId: createBookingCheckout
      tags: [Bookings]
      summary: Open a card payment for a booking's amount due, or for a tip
      description: >-
        Client only. Complete it with `createBooking`; a job does so if no one returns. A payment
        that exceeds the amount due by then is voided whole. Errors: `payment_exceeds_due` (with
        `details.due_cents`), `tip_unavailable`, `payouts_disabled`, `amount_rejected` (409), and
        `gateway_unavailable` (503).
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
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
                purpose: { $ref: '#/components/schemas/PaymentPurpose' }
      responses:
        '201':
          description: The checkout, which stays open for 30 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/payment-requests:
    post:
      operationId: createPaymentRequest
      tags: [Bookings]
      summary: Create a link through which anyone can pay part of a booking by card
      description: >-
        Guide only. The link is paid once, and never for more than is due. Errors:
        `payment_exceeds_due`, `payment_in_progress`, `payouts_disabled`.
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
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
                should_notify: { type: boolean, description: False sends the client nothing. }
      responses:
        '201':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentRequest' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PayoutOnboarding:
      type: object
      required: [url, presentation_mode, return_url]
      properties:
        url: { type: string }
        presentation_mode: { type: string, enum: [webview, browser] }
        return_url: { type: string }
    PositiveAmount: { type: integer, minimum: 1, maximum: 2000000000 }
    PaymentPurpose: { type: string, enum: [trip, tip] }
    PaymentMethod:
      type: string
      description: '`card` means the gateway. The others are recorded by the guide.'
      enum: [card, cash, transfer, other]
    RecordedMethod: { type: string, enum: [cash, transfer, other] }
    RefundPreview:
      type: object
      required: [card_cents, cash_cents]
      properties:
        card_cents: { type: integer }
        cash_cents: { type: integer, description: For the guide to hand back. }
    PaymentDates:
      type: object
      required: [default_paid_on, max_paid_on]
      properties:
        default_paid_on: { $ref: '#/components/schemas/Date' }
        max_paid_on: { $ref: '#/components/schemas/Date' }
    PaymentRequest:
      type: object
      required: [url, amount_cents, currency, expires_at, is_client_notified]
      properties:
        url: { type: string }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        expires_at: { $ref: '#/components/schemas/Timestamp' }
        is_client_notified: { type: boolean, description: Whether the client gets it by email. }
    BookingPayment:
      type: object
      required: [id, kind, method, purpose, is_correction, amount_cents, created_at, local_date]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { type: string, enum: [charge, refund] }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        purpose: { $ref: '#/components/schemas/PaymentPurpose' }
        is_correction: { type: boolean, description: It takes back a row of the opposite kind. }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { $ref: '#/components/schemas/Date' }
    BookingBalances:
      type: object
      description: Tips are in `tip_cents`, `recorded_tip_cents` and `payments` only.
      required:
        - deposit_percent
        - deposit_cents
        - deposit_due_cents
        - paid_cents
        - payment_pending_cents
        - due_cents
        - waived_cents
        - written_off_cents
        - tip_cents
        - refunded_cents
        - refund_pending_cents
        - failed_refund_cents
        - failed_tip_refund_cents
        - cash_owed_cents
        - refundable_cents
        - recorded_cents
        - recorded_tip_cents
        - cancellation_refund_cents
        - cancellation_cash_cents
        - payments
      properties:
        deposit_percent:
          { type: integer, description: 100 when the whole total is paid at booking. }
        deposit_cents: { type: integer, description: That part of the total. }
        deposit_due_cents:
          { type: integer, description: Its unpaid part; 0 when `deposit_percent` is 100. }
        paid_cents: { type: integer, description: Received for the trip before refunds. }
        payment_pending_cents:
          { type: integer, description: Card payments that are being captured. }
        due_cents: { type: integer, description: What the client still owes. }
        waived_cents: { type: integer, description: Given up by a goodwill refund or a write-off. }
        written_off_cents: { type: integer, description: The part of it that was written off. }
        tip_cents: { type: integer, description: Tips less their refunds. }
        refunded_cents: { type: integer, description: Refunds that succeeded or were recorded. }
        refund_pending_cents: { type: integer, description: Refunds on their way. }
        failed_refund_cents: { type: integer, description: Still owed after failed card refunds. }
        failed_tip_refund_cents: { type: integer, description: The same for tips. }
        cash_owed_cents: { type: integer, description: What the guide has yet to hand back. }
        refundable_cents: { type: integer, description: The most that can be refunded now. }
        recorded_cents: { type: integer, description: The part of that which was not paid by card. }
        recorded_tip_cents: { type: integer, description: The tips that were not paid by card. }
        cancellation_refund_cents:
          { type: integer, description: What a client who cancels now gets. }
        cancellation_cash_cents: { type: integer, description: The part that the guide hands back. }
        payments: { type: array, items: { $ref: '#/components/schemas/BookingPayment' } }

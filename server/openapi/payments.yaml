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
      tags: [Bookings]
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
components:
  schemas:
    PayoutOnboarding:
      type: object
      required: [url, presentation_mode, return_url]
      properties:
        url: { type: string }
        presentation_mode: { type: string, enum: [webview, browser] }
        return_url: { type: string }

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

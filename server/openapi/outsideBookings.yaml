paths:
  /outside-bookings:
    post:
      operationId: createOutsideBooking
      tags: [Sales]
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
            schema: { $ref: '#/components/schemas/NewOutsideBookingInput' }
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
      tags: [Sales]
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
components:
  schemas:
    OutsideBookingInput:
      type: object
      description: >-
        A new booking without `amount_cents` costs the price of its selection. Any other total adds
        an `adjustment` item.
      properties:
        slot_id: { $ref: '#/components/schemas/Uuid' }
        package_id: { $ref: '#/components/schemas/Uuid' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        client_name: { type: string, minLength: 1, maxLength: 100 }
        client_phone: { $ref: '#/components/schemas/Phone' }
        client_email: { type: string, nullable: true, maxLength: 254 }
        contact_note: { $ref: '#/components/schemas/Note' }
        channel: { $ref: '#/components/schemas/Channel' }
        party_size: { $ref: '#/components/schemas/PartySize' }
        options: { $ref: '#/components/schemas/SelectedOptions' }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        ignore_conflicts: { type: boolean, description: Overrides `slot_conflict`. }
    NewOutsideBookingInput:
      allOf:
        - $ref: '#/components/schemas/OutsideBookingInput'
        - type: object
          required: [client_name, party_size]
          properties:
            client_record_id:
              type: string
              format: uuid
              description: The client from `listClients`. By default the contact details find one.
            paid: { type: boolean, description: Records the whole amount as paid. }
            paid_cents:
              type: integer
              minimum: 0
              maximum: 2000000000
              description: Records this much as paid, instead of `paid`.
            method: { $ref: '#/components/schemas/RecordedMethod' }
            paid_on: { $ref: '#/components/schemas/Date' }

# Generated from openapi/ by `npm run generate:api-types`. Do not edit.

openapi: 3.0.3
info:
  title: Trailhand API
  version: 1.0.0
  description: |
    A resource is returned bare, a list as `{ items, next_cursor }` and an error as `Error`. Invalid
    input is 400, a state conflict 409, and someone else's resource 404. Amounts are integers in the
    currency's minor unit. `from` and `to` are inclusive dates in the guide's time zone. Strings are
    trimmed. A phone number without a country code is read in the region of `Accept-Language`.
security:
  - sessionToken: []
paths:
  /health:
    get:
      operationId: getHealth
      tags: [ Operations ]
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database is up.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503':
          description: The database is down.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
  /auth/code/request:
    post:
      operationId: requestSignInCode
      tags: [ Accounts ]
      summary: Email a six-digit sign-in code
      description: 'Errors: `rate_limited`, `mail_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ email ]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: signInWithCode
      tags: [ Accounts ]
      summary: Sign in with an emailed code, creating the account if it is new
      description: 'Errors: `code_incorrect`, `code_expired`, `account_suspended`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ email, code ]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                code: { type: string, minLength: 1, maxLength: 20 }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: signInWithPassword
      tags: [ Accounts ]
      summary: Sign in with a password
      description: 'Errors: `credentials_incorrect` (401), `account_suspended`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ email, password ]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { type: string, minLength: 1 }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [ Accounts ]
      summary: End the session and its push registration
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      tags: [ Accounts ]
      summary: Read the signed-in account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      tags: [ Accounts ]
      summary: Change the name, roles or phone number
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                display_name: { type: string, minLength: 1, maxLength: 100 }
                roles: { $ref: '#/components/schemas/Roles' }
                phone: { $ref: '#/components/schemas/Phone' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [ Safety ]
      summary: Delete the account's personal data, keeping anonymized payment records
      description: 'Errors: `deletion_blocked`, whose `details` are the `DeletionBlockers`.'
      responses:
        '204': { description: The account is deleted and its sessions have ended. }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: setPassword
      tags: [ Accounts ]
      summary: Set the password and end the other sessions
      description: >-
        Needs `current_password`, or a code sign-in within the last 10 minutes. Field errors on `current_password`: `verification_required`, `password_incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ password ]
              properties:
                password: { type: string, minLength: 8, description: At most 72 bytes. }
                current_password: { type: string, maxLength: 72 }
      responses:
        '204': { description: The password is set. }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-blockers:
    get:
      operationId: getDeletionBlockers
      tags: [ Safety ]
      summary: Count what must be resolved before the account can be deleted
      responses:
        '200':
          description: The account can be deleted when every count is 0.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionBlockers' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/withdraw:
    post:
      operationId: withdrawBooking
      tags: [ Bookings ]
      summary: Withdraw a request and void its authorization
      description: >-
        Client only. Once the guide has approved, the answer is `action_not_allowed` or `payment_in_progress`, and the booking stands. Other error: `request_expired`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/change-preview:
    get:
      operationId: previewBookingChange
      tags: [ Bookings ]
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
      tags: [ Bookings ]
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
      tags: [ Bookings ]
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
      tags: [ Bookings ]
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
  /me/bookings:
    get:
      operationId: listBookings
      tags: [ Bookings ]
      summary: List the user's bookings as a client or as a guide
      description: >-
        Upcoming bookings come first, soonest first, and then the rest, latest first. With `status=pending` the order is by expiry.
      parameters:
        - name: role
          in: query
          schema: { type: string, enum: [ client, guide ], default: client }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/BookingStatus' }
        - name: client_record_id
          in: query
          description: Only the bookings of this client from `listClients`.
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: q
          in: query
          description: >-
            Words of the client's name or email and of the trip's title, in any order; or part of a phone number or a reference.
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bookings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [ Bookings ]
      summary: Read a booking as its client or its guide
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: changeBooking
      tags: [ Bookings ]
      summary: Change the time or the party of a confirmed booking
      description: |
        An absent field keeps its value, and booked items keep their unit prices. What was paid above
        the new total is refunded. The guide may send `local_date` and `local_time` in place of
        `slot_id`. Inside the free cancellation period, the client of an app booking may lower any
        quantity, and move an instant booking to an open slot.

        Errors: `price_changed`, `action_not_allowed`, `payment_in_progress`. For the client:
        `change_period_ended`, `change_needs_guide`, `slot_unavailable`. For the guide: `slot_full`,
        `slot_cancelled`, `slot_ended`, and the warning `slot_conflict`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingChange' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/approve:
    post:
      operationId: approveBooking
      tags: [ Bookings ]
      summary: Approve a request and capture its payment
      description: >-
        Guide only. 202 means that the capture is still in progress. Errors: `request_expired`, `payment_in_progress`, `action_not_allowed` (409), and `capture_failed` (402), which declines it.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        '202': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      tags: [ Bookings ]
      summary: Decline a request and void its authorization
      description: >-
        Guide only. Errors: `request_expired`, `payment_in_progress`, `action_not_allowed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                message: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/reschedule:
    post:
      operationId: rescheduleBooking
      tags: [ Bookings ]
      summary: Move a confirmed booking to a future slot of its package
      description: >-
        Guide only. Errors: `slot_full`, `slot_cancelled`, `slot_started`, `slot_unchanged`, `action_not_allowed`, and the warning `slot_conflict`, which `ignore_conflicts` overrides.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ slot_id ]
              properties:
                slot_id: { $ref: '#/components/schemas/Uuid' }
                message: { $ref: '#/components/schemas/Note' }
                ignore_conflicts: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      tags: [ Bookings ]
      summary: Cancel a booking, or withdraw a request
      description: >-
        A guide chooses `refund_cents`, which defaults to the whole balance. For a client the policy sets the refund, and a different `refund_cents` gives `refund_changed`. A refund that fails does not undo the cancellation; see `failed_refund_cents`. Other errors: `refund_exceeds_balance`, `payment_in_progress`, `action_not_allowed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                refund_cents: { $ref: '#/components/schemas/Amount' }
                expected_paid_cents:
                  type: integer
                  description: The `paid_cents` that the guide saw. Another gives `payments_changed`.
                message: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/attendance:
    put:
      operationId: setAttendance
      tags: [ Bookings ]
      summary: Mark a party as checked in or as a no-show
      description: >-
        Guide only. Null clears the mark. The guide may give a no-show's seats to another party, after which changing the mark is `slot_full`. Other error: `action_not_allowed`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ attendance ]
              properties:
                attendance: { $ref: '#/components/schemas/Attendance' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /currencies:
    get:
      operationId: listCurrencies
      tags: [ Catalog ]
      summary: List the supported currencies
      security: []
      responses:
        '200':
          description: Every currency.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrencyList' }
        default: { $ref: '#/components/responses/Error' }
  /me/packages:
    get:
      operationId: listOwnPackages
      tags: [ Catalog ]
      summary: List the guide's own packages, active ones first
      description: >-
        403 `guide_profile_required` without a guide profile.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of packages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnPackageList' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}:
    get:
      operationId: getPackage
      tags: [ Catalog ]
      summary: Read a package with its guide and its next slots
      description: >-
        An inactive or hidden package is 404 for everyone but its owner. `slots` reaches four weeks past the first bookable day, or past `date` if that is later.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/PinLatitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/PinLongitude' } }
        - { name: date, in: query, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: The package.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePackage
      tags: [ Catalog ]
      summary: Change a package and regenerate its unbooked slots
      description: >-
        `schedule_rules` replaces every rule. A new capacity applies to future slots, never below their booked and held seats, and a new duration to unbooked ones. Deactivating retires the unbooked slots. Field errors: `currency_unsupported`, `invalid_date_range` on `schedule_rules`, and `price_name_repeated` or `guest_price_per_group` on `price_options`.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PackageInput' }
      responses:
        '200':
          description: The package.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePackage
      tags: [ Catalog ]
      summary: Delete a package that was never booked, with its slots and photos
      description: 409 `package_has_bookings`, or `package_has_checkout` while a client is paying.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The package is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/duplicate:
    post:
      operationId: duplicatePackage
      tags: [ Catalog ]
      summary: Copy a package with its rules and photos
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '201':
          description: The inactive copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photos:
    post:
      operationId: addPackagePhoto
      tags: [ Catalog ]
      summary: Add a photo
      description: >-
        Field errors on `photo`: `photo_invalid`, `photo_too_many_pixels`, `photo_limit_reached` (10 per package).
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: photo_id
          in: query
          description: The new photo's id. Repeating an upload with it adds no second photo.
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: position
          in: query
          description: The index at which to insert the photo. By default it comes last.
          schema: { type: integer, minimum: 0, maximum: 100 }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackagePhoto' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photos/{photoId}:
    delete:
      operationId: deletePackagePhoto
      tags: [ Catalog ]
      summary: Delete a photo
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '204': { description: The photo is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photo-order:
    put:
      operationId: reorderPackagePhotos
      tags: [ Catalog ]
      summary: Reorder a package's photos
      description: >-
        The first photo is the cover. Photos that are not listed follow the listed ones.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoOrder' }
      responses:
        '200':
          description: The photos in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackagePhotoList' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}/quote:
    get:
      operationId: getQuote
      tags: [ Bookings ]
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
      tags: [ Bookings ]
      summary: List the client's accepted payments that have no booking yet
      description: '`POST /bookings` completes one. Without that, a job does within a minute.'
      responses:
        '200':
          description: The checkouts, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [ items, next_cursor ]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CheckoutInProgress' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /checkouts:
    post:
      operationId: createCheckout
      tags: [ Bookings ]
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
              required: [ slot_id, party_size, expected_amount_cents ]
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
      tags: [ Bookings ]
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
              required: [ checkout_id ]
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
                required: [ checkout_id ]
                properties:
                  checkout_id: { $ref: '#/components/schemas/Uuid' }
        default: { $ref: '#/components/responses/Error' }
  /me/clients:
    get:
      operationId: listClients
      tags: [ Clients ]
      summary: List or search the guide's clients
      description: 'Errors: `guide_profile_required`.'
      parameters:
        - name: q
          in: query
          description: Parts of the name in any order, digits of the phone number, or the email.
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, by name.
          content:
            application/json:
              schema:
                type: object
                required: [ items, next_cursor ]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ListedClient' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/clients.csv:
    get:
      operationId: exportClients
      tags: [ Clients ]
      summary: Download every client as CSV
      description: Text that a spreadsheet would run as a formula starts with an apostrophe.
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /me/clients/{id}:
    get:
      operationId: getClient
      tags: [ Clients ]
      summary: Get a client with their totals
      description: '`listBookings` with `client_record_id` lists their history.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The client.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateClient
      tags: [ Clients ]
      summary: Edit a client's details or the guide's private note
      description: |
        New details also reach the client's upcoming outside bookings. No one is notified. Field
        errors: `invalid_email`, `client_email_taken`, `invalid_phone`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: { type: string, minLength: 1, maxLength: 100 }
                email: { type: string, nullable: true, maxLength: 254 }
                phone: { $ref: '#/components/schemas/Phone' }
                note: { type: string, maxLength: 2000 }
      responses:
        '200':
          description: The edited client.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: eraseClient
      tags: [ Clients ]
      summary: Erase a client, and their details and answers on every booking
      description: 'Amounts and signed waivers stay. Errors: `client_has_upcoming_booking`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The client is erased. }
        default: { $ref: '#/components/responses/Error' }
  /me/clients/{id}/merge:
    post:
      operationId: mergeClients
      tags: [ Clients ]
      summary: Merge another record of the same person into this one
      description: |
        This client's details win, the notes are joined, and the duplicate is deleted. Errors:
        `client_accounts_differ`, `client_notes_too_long`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ duplicate_id ]
              properties:
                duplicate_id: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: The merged client.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Error' }
  /me/channels:
    get:
      operationId: listChannels
      tags: [ Clients ]
      summary: List the channels of the guide's recent outside bookings
      responses:
        '200':
          description: Up to 10, most used first.
          content:
            application/json:
              schema:
                type: object
                required: [ items ]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile:
    get:
      operationId: getOwnGuideProfile
      tags: [ Catalog ]
      summary: Read the guide's own profile, payout status and checklist
      description: >-
        Asks the gateway for `payouts_enabled` while it is false. 403 `guide_profile_required` without a guide profile.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnGuideProfile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveGuideProfile
      tags: [ Catalog ]
      summary: Create or change the guide profile, and add the guide role
      description: >-
        An absent optional field keeps its value. A change of time zone regenerates the unbooked slots; booked ones keep their instant. Field errors: `slug_invalid`, `slug_reserved`, `slug_taken`, `link_invalid`, `link_not_https`, `facebook_url_wrong_domain`, `instagram_url_wrong_domain`, `time_zone_unknown`, `invalid_phone`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideProfileInput' }
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnGuideProfile' }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile/photo:
    post:
      operationId: setProfilePhoto
      tags: [ Catalog ]
      summary: Set the profile photo
      description: >-
        Field errors on `photo`: `photo_invalid`, `photo_too_many_pixels`. 403 `guide_profile_required` without a guide profile.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnGuideProfile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProfilePhoto
      tags: [ Catalog ]
      summary: Remove the profile photo
      description: >-
        403 `guide_profile_required` without a guide profile.
      responses:
        '204': { description: The profile has no photo. }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile/link-shared:
    put:
      operationId: markLinkShared
      tags: [ Catalog ]
      summary: Record for the checklist that the guide shared their link
      description: >-
        403 `guide_profile_required` without a guide profile.
      responses:
        '204': { description: The step is complete. }
        default: { $ref: '#/components/responses/Error' }
  /slug-availability:
    get:
      operationId: checkSlug
      tags: [ Catalog ]
      summary: Check whether the signed-in user can take a slug
      parameters:
        - { name: slug, in: query, required: true, allowReserved: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlugAvailability' }
        default: { $ref: '#/components/responses/Error' }
  /time-zones:
    get:
      operationId: listTimeZones
      tags: [ Catalog ]
      summary: List the IANA time zones that a guide can choose
      responses:
        '200':
          description: Every zone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeZoneList' }
        default: { $ref: '#/components/responses/Error' }
  /time-zones/lookup:
    get:
      operationId: lookUpTimeZone
      tags: [ Catalog ]
      summary: Find the time zone that the profile would get with a pin
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/PinLatitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/PinLongitude' } }
      responses:
        '200':
          description: The zone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeZoneLookup' }
        default: { $ref: '#/components/responses/Error' }
  /guides/{slug}:
    get:
      operationId: getGuide
      tags: [ Reviews ]
      summary: Get a guide's public profile, with packages, first reviews and endorsers
      description: |
        A former slug, or one with capitals, resolves to the same guide.
        Errors: 404 `not_found`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Slug'
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicGuide' }
        default: { $ref: '#/components/responses/Error' }
  /me/handover-options:
    get:
      operationId: getHandoverOptions
      tags: [ Bookings ]
      summary: Read what the guide can hand over of a booking or a slot, and to whom
      parameters:
        - { name: booking_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: slot_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: Only confirmed bookings that have not started are listed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverOptions' }
        default: { $ref: '#/components/responses/Error' }
  /me/handovers:
    get:
      operationId: listHandovers
      tags: [ Bookings ]
      summary: List the open handovers that were offered to the caller, or that of one booking
      parameters:
        - { name: booking_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: Soonest deadline first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverList' }
        default: { $ref: '#/components/responses/Error' }
  /handovers:
    post:
      operationId: offerBookings
      tags: [ Bookings ]
      summary: Offer bookings to an endorsed guide
      description: >-
        All or none are offered, and it is safe to repeat. Errors: `handover_not_endorsed`, `rate_limited` (50 offers a day), and with `details.booking_id`, `handover_not_upcoming`, `handover_client_unreachable`, `handover_receiver_unavailable` and `handover_exists`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ receiver_id, booking_ids ]
              properties:
                receiver_id: { $ref: '#/components/schemas/Uuid' }
                booking_ids:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { $ref: '#/components/schemas/Uuid' }
      responses:
        '201':
          description: One handover for each booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverList' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}:
    get:
      operationId: getHandover
      tags: [ Bookings ]
      summary: Read a handover as its sender, its receiver or its client
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/accept:
    post:
      operationId: acceptHandover
      tags: [ Bookings ]
      summary: Hold seats for the party, and ask the client
      description: >-
        It takes `slot_id`, or `package_id` with any local start. Errors: `handover_changed`, `handover_needs_payouts`, `slot_full`, `slot_cancelled`, `slot_conflict`, and `start_in_past` on `local_time`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ amount_cents ]
              properties:
                slot_id: { $ref: '#/components/schemas/Uuid' }
                package_id: { $ref: '#/components/schemas/Uuid' }
                local_date: { $ref: '#/components/schemas/Date' }
                local_time: { $ref: '#/components/schemas/Time' }
                amount_cents: { $ref: '#/components/schemas/Amount' }
                ignore_conflicts: { type: boolean }
      responses:
        '200':
          description: The accepted handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/decline:
    post:
      operationId: declineHandover
      tags: [ Bookings ]
      summary: Decline a handover as its receiver or its client
      description: 'Errors: `handover_changed`, `payment_in_progress`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The ended handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/withdraw:
    post:
      operationId: withdrawHandover
      tags: [ Bookings ]
      summary: Withdraw a handover as its sender
      description: 'Errors: `handover_changed`, `payment_in_progress`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The ended handover.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Handover' }
        default: { $ref: '#/components/responses/Error' }
  /handovers/{id}/checkouts:
    post:
      operationId: createHandoverCheckout
      tags: [ Bookings ]
      summary: Open the client's payment for the new trip
      description: >-
        `POST /bookings` completes it, and cancels the original booking with a full refund. Both can answer `handover_changed`, besides the errors of `POST /checkouts`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ expected_amount_cents ]
              properties:
                expected_amount_cents: { $ref: '#/components/schemas/Amount' }
                terms_version: { $ref: '#/components/schemas/TermsVersion' }
                answers: { $ref: '#/components/schemas/AnswerInputs' }
                contact_note: { $ref: '#/components/schemas/Note' }
      responses:
        '201':
          description: The checkout, which stays open for 30 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Error' }
  /me/imports:
    post:
      operationId: createImport
      tags: [ Clients ]
      summary: Upload a CSV or XLSX file of bookings or clients, and preview it
      description: |
        Nothing is added until `commitImport`. A draft lasts a day. Errors: `import_file_too_large`
        (5 MB), `import_content_too_large` (50 MB unpacked), `import_too_many_rows` (5,000),
        `import_file_empty`, `import_file_unreadable`, `import_quote_unclosed`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [ file ]
              properties:
                file: { type: string, format: binary }
                file_name: { type: string, description: Replaces the name in the part's header. }
      responses:
        '201':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listImports
      tags: [ Clients ]
      summary: List the guide's latest 20 imports
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                required: [ items ]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ImportSummary' } }
        default: { $ref: '#/components/responses/Error' }
  /me/imports/{id}:
    get:
      operationId: getImport
      tags: [ Clients ]
      summary: Preview a draft again
      description: 'Errors: `import_finished`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateImport
      tags: [ Clients ]
      summary: Correct how a draft is read, or fix one of its rows
      description: 'Errors: `import_finished`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportChange' }
      responses:
        '200':
          description: The new preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteImport
      tags: [ Clients ]
      summary: Discard a draft, or undo a committed import
      description: |
        For 7 days, undo takes back the bookings, payments and clients that have not changed since.
        No one is notified. Errors: `import_undo_expired`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The import, with the status `undone`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Error' }
  /me/imports/{id}/commit:
    post:
      operationId: commitImport
      tags: [ Clients ]
      summary: Add a draft's ready rows, all or none
      description: |
        No one is notified, and repeating it adds nothing. Errors: `import_date_order_required`,
        `import_changed`, `import_finished`, `slot_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: send_reminders
          in: query
          description: Lets the imported guests get the usual reminders.
          schema: { type: boolean, default: false }
        - name: expected_ready_count
          in: query
          description: The preview's `counts.ready`. Another count is `import_changed`.
          schema: { type: integer }
      responses:
        '200':
          description: The committed import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Error' }
  /me/conversations:
    get:
      operationId: listConversations
      tags: [ Messages ]
      summary: List the account's conversations, latest activity first
      parameters:
        - $ref: '#/components/parameters/InboxRole'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Error' }
  /conversations:
    post:
      operationId: startConversation
      tags: [ Messages ]
      summary: Send a message to a guide, or to the other party to a booking
      description: |
        A client and a guide have one conversation, which this creates or continues. An account may
        start 10 a day. Errors: 404 `not_found`; 409 `conversation_closed`, `self_conversation`;
        429 `rate_limited`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationInput' }
      responses:
        '201':
          description: The conversation that has the message.
          content:
            application/json:
              schema:
                type: object
                required: [ id ]
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/lookup:
    get:
      operationId: lookUpConversation
      tags: [ Messages ]
      summary: Read the conversation that `POST /conversations` would write to
      description: |
        It takes `guide_slug` or `booking_id`, and marks the messages as read.
        Errors: 404 `not_found`; 409 `self_conversation`.
      parameters:
        - { name: guide_slug, in: query, schema: { type: string, maxLength: 100 } }
        - { name: package_id, in: query, schema: { type: string, format: uuid } }
        - { name: booking_id, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, which is empty before the first message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      tags: [ Messages ]
      summary: List a conversation's messages, newest first, and mark them as read
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      tags: [ Messages ]
      summary: Send a message
      description: |
        An account may send 60 an hour.
        Errors: 404 `not_found`; 409 `conversation_closed`; 429 `rate_limited`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationMessageInput' }
      responses:
        '201':
          description: The message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/bookings:
    post:
      operationId: addConversationBooking
      tags: [ Messages ]
      summary: Add an outside booking that belongs to the account of the conversation's client
      description: |
        Like `POST /outside-bookings`, but the account gives the name and the email address, and the
        trip must not have started. Further errors: 409 `conversation_closed`, `slot_started`;
        429 `rate_limited`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewOutsideBookingInput' }
      responses:
        '201': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [ Notifications ]
      summary: List the account's notifications, newest first
      parameters:
        - $ref: '#/components/parameters/InboxRole'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [ Notifications ]
      summary: Mark every notification as read
      parameters:
        - $ref: '#/components/parameters/InboxRole'
      responses:
        '204': { description: None is unread. }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [ Notifications ]
      summary: Mark one notification as read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Error' }
  /me/inbox-counts:
    get:
      operationId: getInboxCounts
      tags: [ Notifications ]
      summary: Count unread notifications, unread messages and requests that await the guide's answer
      parameters:
        - $ref: '#/components/parameters/InboxRole'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InboxCounts' }
        default: { $ref: '#/components/responses/Error' }
  /me/device-token:
    put:
      operationId: registerDeviceToken
      tags: [ Notifications ]
      summary: Register the device's native push token until this session ends
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204': { description: The device is registered. }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar-feed:
    get:
      operationId: getCalendarFeed
      tags: [ Notifications ]
      summary: Read whether the guide's calendar feed is on
      description: 'Errors: `guide_profile_required`.'
      responses:
        '200':
          description: The feed, without its URL.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCalendarFeed
      tags: [ Notifications ]
      summary: Create the guide's private feed URL, revoking any former one
      description: 'Errors: `guide_profile_required`.'
      responses:
        '201':
          description: The feed with its URL, which cannot be read again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeCalendarFeed
      tags: [ Notifications ]
      summary: Turn the guide's calendar feed off
      description: 'Errors: `guide_profile_required`.'
      responses:
        '204': { description: The URL no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /calendar-feeds/{token}/bookings.ics:
    get:
      operationId: exportCalendarFeed
      tags: [ Notifications ]
      summary: Read a guide's bookings and requests as an iCalendar feed
      description: Covers 30 days back and 366 ahead, up to the 2,000 bookings nearest to today.
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: One event for each booking.
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/calendar.ics:
    get:
      operationId: exportBookingCalendar
      tags: [ Notifications ]
      summary: Read the client's booking as an iCalendar file
      description: 'Errors: `booking_not_scheduled`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: One event, with the UID of the confirmation email's attachment.
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /outside-bookings:
    post:
      operationId: createOutsideBooking
      tags: [ Sales ]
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
      tags: [ Sales ]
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
  /me/payout-onboarding:
    post:
      operationId: startPayoutOnboarding
      tags: [ Catalog ]
      summary: Get the address of the processor's payout onboarding
      description: >-
        The flow ends at `return_url`; then read `GET /me/guide-profile`. 409 `payouts_unavailable` when the server has no gateway, 502 `payout_onboarding_failed`. 403 `guide_profile_required` without a guide profile.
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
      tags: [ Bookings ]
      summary: Refund all or part of a booking, which stays booked
      description: >-
        Guide only. It takes from the purpose's newest card charge first, and records the rest as handed back. With `method`, all of it is recorded as paid back that way, which also settles a failed card refund. `is_correction` instead takes back recorded payments that never happened, so they are due again. Errors: `refund_exceeds_balance`, `correction_exceeds_recorded` (409), `refund_failed` (402).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ amount_cents ]
              properties:
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
                purpose: { $ref: '#/components/schemas/PaymentPurpose' }
                method: { $ref: '#/components/schemas/RecordedMethod' }
                paid_on: { $ref: '#/components/schemas/Date' }
                is_correction: { type: boolean }
                is_retry:
                  type: boolean
                  description: >-
                    Sends the refund only if `amount_cents` is still the purpose's failed amount, and otherwise answers `failed_refund_changed` (409).
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/refund-preview:
    get:
      operationId: previewRefund
      tags: [ Bookings ]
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
      tags: [ Bookings ]
      summary: Get the default and the latest `paid_on` of a payment that the guide records
      description: >-
        Give a `booking_id`, or the `trip_date` of a booking that is not yet saved. Without either, the dates are those of a refund. 403 `guide_profile_required`.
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
      tags: [ Bookings ]
      summary: Record money that the guide received in person or by transfer
      description: >-
        Guide only. `method` defaults to `cash`, and `paid_on` to the day of a past trip or else today. A tip needs a completed booking. Errors: `payment_exceeds_due`, `payment_in_progress`, `action_not_allowed`, and `date_in_future` on `paid_on`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ amount_cents ]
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
      tags: [ Bookings ]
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
              required: [ amount_cents ]
              properties:
                amount_cents: { $ref: '#/components/schemas/PositiveAmount' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/undo-write-off:
    post:
      operationId: undoWriteOff
      tags: [ Bookings ]
      summary: Make all that was written off due again
      description: >-
        Guide only. Without a write-off it changes nothing. Errors: `action_not_allowed`, `payment_in_progress`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/checkouts:
    post:
      operationId: createBookingCheckout
      tags: [ Bookings ]
      summary: Open a card payment for a booking's amount due, or for a tip
      description: >-
        Client only. Complete it with `createBooking`; a job does so if no one returns. A payment that exceeds the amount due by then is voided whole. Errors: `payment_exceeds_due` (with `details.due_cents`), `tip_unavailable`, `payouts_disabled`, `amount_rejected` (409), and `gateway_unavailable` (503).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ amount_cents ]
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
      tags: [ Bookings ]
      summary: Create a link through which anyone can pay part of a booking by card
      description: >-
        Guide only. The link is paid once, and never for more than is due. Errors: `payment_exceeds_due`, `payment_in_progress`, `payouts_disabled`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ amount_cents ]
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
  /guides/{slug}/reviews:
    get:
      operationId: listGuideReviews
      tags: [ Reviews ]
      summary: List a guide's reviews, newest first
      description: |
        Errors: 404 `not_found`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Slug'
        - $ref: '#/components/parameters/RatingFilter'
        - name: package_id
          in: query
          description: >-
            Only the reviews behind this package's rating: its own, or the guide's until it has one.
          schema: { $ref: '#/components/schemas/Uuid' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
        default: { $ref: '#/components/responses/Error' }
  /guides/{slug}/endorsement:
    put:
      operationId: endorseGuide
      tags: [ Reviews ]
      summary: Endorse another guide
      description: |
        Repeating it changes nothing.
        Errors: 403 `guide_profile_required`; 404 `not_found`; 409 `self_endorsement`.
      parameters:
        - $ref: '#/components/parameters/Slug'
      responses:
        '200':
          description: The endorsement exists.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EndorsementState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawEndorsement
      tags: [ Reviews ]
      summary: Withdraw an endorsement
      description: |
        Repeating it changes nothing.
        Errors: 403 `guide_profile_required`; 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/Slug'
      responses:
        '200':
          description: The endorsement does not exist.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EndorsementState' }
        default: { $ref: '#/components/responses/Error' }
  /guides/{slug}/endorsers:
    get:
      operationId: listGuideEndorsers
      tags: [ Reviews ]
      summary: List the guides who endorse a guide, latest first
      description: |
        Errors: 404 `not_found`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Slug'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of endorsers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EndorserPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/endorsers/{id}:
    delete:
      operationId: removeEndorser
      tags: [ Reviews ]
      summary: Remove another guide's endorsement from one's own profile
      description: |
        They can endorse again unless they are blocked. Errors: 403 `guide_profile_required`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The endorsement does not exist. }
        default: { $ref: '#/components/responses/Error' }
  /me/reviews:
    get:
      operationId: listOwnReviews
      tags: [ Reviews ]
      summary: List the reviews of the signed-in guide, newest first
      description: |
        Errors: 403 `guide_profile_required`.
      parameters:
        - $ref: '#/components/parameters/RatingFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/review-eligibility:
    get:
      operationId: getReviewEligibility
      tags: [ Reviews ]
      summary: Report whether the client can review a booking, and describe its trip
      description: |
        Errors: 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The status is `valid`, `reviewed` or `not_completed`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewEligibility' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/review:
    post:
      operationId: reviewBooking
      tags: [ Reviews ]
      summary: Review the guide of one's own completed booking
      description: |
        Errors: 404 `not_found`; 409 `booking_not_completed`, `already_reviewed`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}/reply:
    post:
      operationId: replyToReview
      tags: [ Reviews ]
      summary: Post the guide's one public reply to a review, and notify its author
      description: |
        Errors: 404 `not_found`; 409 `already_replied`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewReplyInput' }
      responses:
        '201':
          description: The review with its reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }
  /me/unreviewed-bookings:
    get:
      operationId: listUnreviewedBookings
      tags: [ Reviews ]
      summary: List the guide's completed bookings that have no review, latest first
      description: |
        Errors: 403 `guide_profile_required`.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bookings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreviewedBookingPage' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/review-invites:
    post:
      operationId: inviteBookingClient
      tags: [ Reviews ]
      summary: Invite the client of a completed booking to review it
      description: |
        The invite lasts 14 days, works once and revokes the booking's previous one. A guide can create
        100 a day. Errors: 404 `not_found`; 409 `booking_not_completed`, `already_reviewed`,
        `client_not_invitable`; 429 `rate_limited`; 503 `mail_unavailable`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewInvite' }
        default: { $ref: '#/components/responses/Error' }
  /review-invites:
    post:
      operationId: inviteByPhone
      tags: [ Reviews ]
      summary: Invite a past client to review by phone number
      description: |
        Without `trip`, the invite belongs to the latest completed, unreviewed booking with that
        number. With it, the invite belongs to that number's booking of the package on that day, which
        is recorded as a past outside booking if there is none. The channel is always `sms`.
        Errors: 403 `guide_profile_required`; 404 `not_found`; 409 `trip_required`, `already_reviewed`;
        429 `rate_limited`; field errors `invalid_phone`, `trip_not_ended`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneInviteInput' }
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewInvite' }
        default: { $ref: '#/components/responses/Error' }
  /review-invites/{token}:
    get:
      operationId: getReviewInvite
      tags: [ Reviews ]
      summary: Report whether an invite can be redeemed, and describe its trip
      description: |
        Errors: 404 `invite_unknown`.
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: The status is `valid`, `used`, `expired` or `revoked`, and for a signed-in viewer also `own_trip`, `other_client` or `reviewed`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewEligibility' }
        default: { $ref: '#/components/responses/Error' }
  /review-invites/{token}/review:
    post:
      operationId: redeemReviewInvite
      tags: [ Reviews ]
      summary: Write the review that an invite asks for
      description: |
        Errors: 403 `invite_other_client`; 404 `invite_unknown`; 409 `invite_used`,
        `invite_expired`, `invite_revoked`, `invite_own_trip`, `already_reviewed`.
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      tags: [ Safety ]
      summary: Report a review, package, guide or received message to the operator
      description: 'Errors: `own_content`, `rate_limited` (20 a day).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /me/blocked-users:
    get:
      operationId: listBlockedUsers
      tags: [ Safety ]
      summary: List the users whom the account has blocked, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/blocked-users/{id}:
    put:
      operationId: blockUser
      tags: [ Safety ]
      summary: Hide a user's content and stop messages and new bookings between the two accounts
      description: 'Existing bookings stand. Errors: `self_block`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      tags: [ Safety ]
      summary: Unblock a user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is not blocked. }
        default: { $ref: '#/components/responses/Error' }
  /me/sales:
    get:
      operationId: getSales
      tags: [ Sales ]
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
      tags: [ Sales ]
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
                required: [ items, next_cursor ]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DueBooking' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/sales.csv:
    get:
      operationId: exportSales
      tags: [ Sales ]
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
  /packages/{id}/slots:
    get:
      operationId: listPackageSlots
      tags: [ Catalog ]
      summary: List a package's open and blocked slots
      description: >-
        Without `to`, it lists every slot that has not started, however far ahead. Field errors on `to`: `invalid_date_range`, `date_range_too_long`.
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
      tags: [ Calendar ]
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
              required: [ local_date, local_time ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
                required: [ items ]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Date' } }
        default: { $ref: '#/components/responses/Error' }
  /me/calendar/{date}/cancellation:
    get:
      operationId: getDayCancellation
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
                status: { type: string, enum: [ open, blocked ] }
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
      tags: [ Calendar ]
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
              required: [ message ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
      tags: [ Calendar ]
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
              required: [ start_date, end_date ]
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
                    required: [ bookings ]
                    properties:
                      bookings: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        default: { $ref: '#/components/responses/Error' }
  /time-blocks/{id}:
    delete:
      operationId: deleteTimeBlock
      tags: [ Calendar ]
      summary: Reopen a blocked period
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The time block is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /packages:
    post:
      operationId: createPackage
      tags: [ Catalog ]
      summary: Create a package and generate 90 days of slots
      description: >-
        The meeting point's pin defaults to the guide's. Field errors: `currency_unsupported`, and `invalid_date_range` on `schedule_rules`. 403 `guide_profile_required` without a guide profile.
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPackage' }
      responses:
        '201':
          description: The package.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: searchPackages
      tags: [ Search ]
      summary: Search the packages on sale
      description: |
        Packages with more of the words in `q` come first. Among those with as many, the nearest is
        first with `lat` and `lng`. Without them, or inside a map area, the order is relevance: an
        exact title, then matches in the title, keywords or category, then the rest, each group by
        the guide's rating from app bookings. Paging ends after 2,000 rows.
      security: []
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - $ref: '#/components/parameters/SearchLat'
        - $ref: '#/components/parameters/SearchLng'
        - $ref: '#/components/parameters/SearchDate'
        - $ref: '#/components/parameters/SearchPartySize'
        - $ref: '#/components/parameters/SearchYoungestAge'
        - $ref: '#/components/parameters/SearchDifficulty'
        - $ref: '#/components/parameters/SearchLanguage'
        - name: sort
          in: query
          description: >-
            Sorts the first 250 packages from the first match on: those in the map area, or with `lat` and `lng` those up to 100 km farther than the first. `date` and `party_size` then filter them. `price` is the lowest total for `party_size` first, one currency after another. `rating` is the highest `rating_avg` first. `guides` is empty.
          schema: { type: string, enum: [ price, rating ] }
        - name: north
          in: query
          description: A map area needs all four edges. `west` > `east` crosses the antimeridian.
          schema: { type: number, minimum: -90, maximum: 90 }
        - { name: south, in: query, schema: { type: number, minimum: -90, maximum: 90 } }
        - { name: east, in: query, schema: { type: number, minimum: -180, maximum: 180 } }
        - { name: west, in: query, schema: { type: number, minimum: -180, maximum: 180 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of results.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageSearchPage' }
        default: { $ref: '#/components/responses/Error' }
  /package-clusters:
    get:
      operationId: listPackageClusters
      tags: [ Search ]
      summary: Group the packages in a map area for markers
      description: >-
        Takes the filters of `searchPackages`, and returns one cluster for each occupied cell of a grid of at most 9 rows and 8 columns. `west` > `east` crosses the antimeridian.
      security: []
      parameters:
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/PinLatitude' } }
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/PinLatitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/PinLongitude' } }
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/PinLongitude' } }
        - $ref: '#/components/parameters/SearchText'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - $ref: '#/components/parameters/SearchDate'
        - $ref: '#/components/parameters/SearchPartySize'
        - $ref: '#/components/parameters/SearchYoungestAge'
        - $ref: '#/components/parameters/SearchDifficulty'
        - $ref: '#/components/parameters/SearchLanguage'
      responses:
        '200':
          description: The clusters, the one with the best match first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageClusterList' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/alternatives:
    get:
      operationId: listPackageAlternatives
      tags: [ Search ]
      summary: List bookable packages by the guides whom this package's guide endorses
      description: Up to 6 packages, the same category first and then the nearest to this one.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: date
          in: query
          description: Only packages with a bookable slot on this date.
          schema: { $ref: '#/components/schemas/Date' }
        - { name: party_size, in: query, schema: { $ref: '#/components/schemas/PartySize' } }
      responses:
        '200':
          description: The alternatives.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageCardPage' }
        default: { $ref: '#/components/responses/Error' }
  /guides:
    get:
      operationId: searchGuides
      tags: [ Search ]
      summary: Search guides by name, link or area
      description: |
        Guides with more of the words in `q` come first, then the nearest with `lat` and `lng`, and
        otherwise the best rated. The caller is never listed.
      security: []
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/SearchLat'
        - $ref: '#/components/parameters/SearchLng'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of guides.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideDirectoryPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/waitlist:
    get:
      operationId: listWaitlistEntries
      tags: [ Bookings ]
      summary: List the slots that the client is waiting for, soonest first
      responses:
        '200':
          description: Every entry, of at most 20.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitlistEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}/waitlist:
    put:
      operationId: joinWaitlist
      tags: [ Bookings ]
      summary: Wait for seats in a slot that has too few
      description: |
        The client is notified when the party fits, at most once a day. No seat is held, and booking
        the slot ends the wait. Errors: `seats_available`, `slot_unavailable`, `own_package`,
        `waitlist_limit_reached`, and `too_large` on `party_size`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ party_size ]
              properties:
                party_size: { $ref: '#/components/schemas/PartySize' }
      responses:
        '204': { description: The client is on the waitlist. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveWaitlist
      tags: [ Bookings ]
      summary: Stop waiting for a slot
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The client is not on the waitlist. }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/guests/{guestId}:
    delete:
      operationId: removeBookingGuest
      tags: [ Bookings ]
      summary: Take a guest's form off the party's list, so that another guest can send one
      description: For the guide. A signed waiver stays in the export.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: guestId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/confirm-guests:
    post:
      operationId: confirmBookingGuests
      tags: [ Bookings ]
      summary: Confirm that every guest who has sent a form is still in the party
      description: For the guide. It ends `needs_name_check`, and is safe to repeat.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /me/waivers.csv:
    get:
      operationId: exportWaivers
      tags: [ Bookings ]
      summary: Export the guide's signed waivers, each with the text that was signed
      description: 403 `guide_profile_required` without a guide profile.
      parameters:
        - { name: package_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
        - { name: slot_id, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: One row for each signature, oldest first.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /:
    get:
      operationId: getHomePage
      tags: [ Pages ]
      summary: Search the packages as a web page
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /g/{slug}:
    get:
      operationId: getGuidePage
      tags: [ Pages ]
      summary: Show a guide's custom link as a web page
      security: []
      parameters:
        - $ref: '#/components/parameters/Slug'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '301':
          description: The slug is a former one, or has capitals. `Location` has the current one.
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /p/{id}:
    get:
      operationId: getPackagePage
      tags: [ Pages ]
      summary: Show a package's photos, price, month picker and reviews
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /r/{token}:
    get:
      operationId: getReviewInvitePage
      tags: [ Pages ]
      summary: Show a review invite, or say that it is used, expired or unknown
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /b/{id}:
    get:
      operationId: getBookingPage
      tags: [ Pages ]
      summary: Show a booking to the site's session or to a secret link, and otherwise offer sign-in
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /payment-return:
    get:
      operationId: getPaymentReturnPage
      tags: [ Pages ]
      summary: Lead back to the app from the card page
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /payout-return:
    get:
      operationId: getPayoutReturnPage
      tags: [ Pages ]
      summary: Lead back to the app from payout onboarding
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [ Pages ]
      summary: Show the privacy policy
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /terms:
    get:
      operationId: getTermsPage
      tags: [ Pages ]
      summary: Show the terms of use
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /support:
    get:
      operationId: getSupportPage
      tags: [ Pages ]
      summary: Show common questions and the operator's email address
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [ Pages ]
      summary: Get the paths that iOS opens in the app, from APPLE_APP_ID
      security: []
      responses:
        '200':
          description: The association file. It lists no app while the settings are empty.
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      tags: [ Pages ]
      summary: Get the Android app link statement, from ANDROID_PACKAGE and ANDROID_CERT_FINGERPRINTS
      security: []
      responses:
        '200':
          description: The association file. It lists no app while the settings are empty.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Slug: { name: slug, in: path, required: true, schema: { type: string, maxLength: 100 } }
    From: { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    To: { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 500 } }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Repeating a request with the same key within 30 days repeats no effect.
      schema: { type: string, maxLength: 100 }
    SearchText:
      name: q
      in: query
      description: Words or their starts. Results with more of them come first. Case and accents are ignored.
      allowReserved: true
      allowEmptyValue: true
      schema: { type: string, maxLength: 100 }
    SearchLat: { name: lat, in: query, schema: { type: number, minimum: -90, maximum: 90 } }
    SearchLng: { name: lng, in: query, schema: { type: number, minimum: -180, maximum: 180 } }
    CalendarDate: { name: date, in: path, required: true, schema: { $ref: '#/components/schemas/Date' } }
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
    InviteToken: { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
    RatingFilter: { name: rating, in: query, schema: { type: integer, minimum: 1, maximum: 5 } }
    EditedBookingId:
      name: booking_id
      in: query
      description: The booking being edited. It keeps its prices, and its seats count as free.
      schema: { $ref: '#/components/schemas/Uuid' }
    InboxRole:
      name: role
      in: query
      description: The mode whose items to include. Without it, both.
      schema: { type: string, enum: [ client, guide ] }
    PartySize: { name: party_size, in: query, schema: { $ref: '#/components/schemas/PartySize' } }
    SelectedOptions:
      name: options
      in: query
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SelectedOptions' }
    SearchDate:
      name: date
      in: query
      description: Only packages with a bookable slot on this date in the guide's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    SearchPartySize:
      name: party_size
      in: query
      description: Only packages with a bookable slot that has this many seats.
      schema: { $ref: '#/components/schemas/PartySize' }
    SearchYoungestAge:
      name: youngest_age
      in: query
      description: Only packages whose `min_age` is at most this.
      schema: { type: integer, minimum: 0, maximum: 99 }
    SearchDifficulty:
      name: difficulty
      in: query
      schema: { type: string, enum: [ easy, moderate, challenging ] }
    SearchLanguage:
      name: language
      in: query
      description: Only packages that list this language.
      schema: { $ref: '#/components/schemas/Language' }
  responses:
    Booking:
      description: The booking.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Booking' }
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [ error ]
      properties:
        error:
          type: object
          required: [ code, message ]
          properties:
            code: { $ref: '#/components/schemas/ErrorCode' }
            message: { type: string }
            details: { type: object, additionalProperties: true }
            fields:
              type: object
              additionalProperties:
                type: object
                required: [ code, message ]
                properties:
                  code: { $ref: '#/components/schemas/FieldErrorCode' }
                  message: { type: string }
                  limit: { type: number }
    Health:
      type: object
      required: [ database ]
      properties:
        database: { type: string, enum: [ up, down ] }
    Uuid: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    Date: { type: string, pattern: '^2[01]\d\d-', format: date, example: '2027-06-12' }
    Time: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', example: '09:00' }
    Amount: { type: integer, minimum: 0, maximum: 2000000000 }
    Currency: { type: string, minLength: 3, maxLength: 3, example: USD }
    PartySize: { type: integer, minimum: 1, maximum: 500 }
    Note: { type: string, maxLength: 1000 }
    Phone: { type: string, nullable: true, maxLength: 40 }
    NextCursor: { type: string, nullable: true }
    Category:
      type: string
      enum: [ fishing, hiking, paddling, climbing, snow, ocean, cycling, wildlife, city, food, other ]
    BookingMode: { type: string, enum: [ instant, request ] }
    PricingUnit: { type: string, enum: [ person, group ] }
    Email: { type: string, minLength: 1, maxLength: 254 }
    Roles:
      type: array
      uniqueItems: true
      maxItems: 2
      items: { type: string, enum: [ client, guide ] }
    User:
      type: object
      additionalProperties: false
      required:
        - id
        - email
        - display_name
        - phone
        - roles
        - has_password
        - has_guide_profile
        - created_at
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        display_name: { type: string, description: Empty until the role step sets it. }
        phone: { $ref: '#/components/schemas/Phone' }
        roles: { $ref: '#/components/schemas/Roles' }
        has_password: { type: boolean }
        has_guide_profile: { type: boolean }
        created_at: { $ref: '#/components/schemas/Timestamp' }
    Session:
      type: object
      required: [ token, user ]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    DeletionBlockers:
      type: object
      additionalProperties: false
      required: [ client_booking_count, guide_booking_count, checkout_count, refund_count ]
      properties:
        client_booking_count:
          type: integer
          description: The user's own requests, and confirmed trips that have not ended.
        guide_booking_count:
          type: integer
          description: The same, among the bookings that the user guides.
        checkout_count: { type: integer, description: Payments in progress. }
        refund_count: { type: integer, description: Bookings with an unresolved refund. }
    SlotChoicePage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SlotChoice' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    SlotChoice:
      type: object
      required: [ id, local_date, local_time, unavailable_reason, seats_available, conflict ]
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
          enum: [ blocked, overlap, private, null ]
    EntryPrice:
      allOf:
        - $ref: '#/components/schemas/PriceList'
        - type: object
          required: [ currency, items, amount_cents ]
          properties:
            currency: { $ref: '#/components/schemas/Currency' }
            items: { $ref: '#/components/schemas/PriceItems' }
            amount_cents: { type: integer }
    BookingChange:
      type: object
      required: [ expected_amount_cents ]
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
    BookingStatus:
      type: string
      enum: [ pending, confirmed, declined, cancelled, completed, refunded, partially_refunded ]
    Attendance: { type: string, nullable: true, enum: [ checked_in, no_show, null ] }
    FreeCancellationDeadline:
      type: object
      nullable: true
      description: Until when a client who cancels gets a full refund. Null once that has passed.
      required: [ at, local_date, local_time, time_zone_abbreviation ]
      properties:
        at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { type: string, format: date }
        local_time: { $ref: '#/components/schemas/Time' }
        time_zone_abbreviation: { type: string }
    BookingPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    BookingPackage:
      type: object
      description: What the bookings of one package have in common.
      required: [ package_id, package_url, category, cover_url, equipment_notes, meeting_point, guide ]
      properties:
        package_id: { $ref: '#/components/schemas/Uuid' }
        package_url: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        equipment_notes: { type: string }
        meeting_point:
          type: object
          required: [ name, directions, lat, lng ]
          properties:
            name: { type: string }
            directions: { type: string }
            lat: { type: number }
            lng: { type: number }
        guide:
          type: object
          required: [ id, display_name, slug, photo_url, phone ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            display_name: { type: string }
            slug: { type: string, nullable: true, description: Null once the guide is hidden. }
            photo_url: { type: string, nullable: true }
            phone: { type: string, nullable: true, description: A client gets it once confirmed. }
    Booking:
      allOf:
        - $ref: '#/components/schemas/SlotTime'
        - $ref: '#/components/schemas/BookingPackage'
        - $ref: '#/components/schemas/BookingBalances'
        - $ref: '#/components/schemas/BookingAnswers'
        - type: object
          required:
            - id
            - reference
            - role
            - source
            - status
            - lifecycle_status
            - end_reason
            - is_upcoming
            - is_declinable
            - can_message
            - is_capturing
            - allowed_actions
            - expires_at
            - created_at
            - slot_id
            - free_cancellation_until
            - package_title
            - guide_message
            - client_id
            - client_name
            - client_phone
            - client_email
            - is_client_reachable
            - is_email_withheld
            - contact_note
            - party_size
            - attendance
            - review
            - currency
            - pricing_unit
            - unit_price_cents
            - items
            - amount_cents
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            reference: { type: string, example: TH-7K2M9Q }
            role: { type: string, enum: [ client, guide ], description: The caller's part in it. }
            source: { type: string, enum: [ app, outside ] }
            status: { $ref: '#/components/schemas/BookingStatus' }
            lifecycle_status:
              type: string
              description: Whether the trip takes place, whatever was refunded.
              enum: [ pending, confirmed, declined, cancelled, completed ]
            end_reason:
              type: string
              nullable: true
              enum:
                - declined
                - expired
                - withdrawn
                - payment_failed
                - cancelled_by_guide
                - cancelled_by_client
                - slot_cancelled
                - handed_over
                - null
            client_record_id: { type: string, format: uuid, nullable: true, description: Only for the guide. }
            channel: { type: string, description: 'A `Channel`, only for the guide.' }
            is_upcoming: { type: boolean }
            is_declinable:
              type: boolean
              description: The guide added it and it is unpaid, so the client's `cancel` declines it.
            can_message: { type: boolean }
            is_capturing: { type: boolean, description: Approved and waiting for the gateway. }
            allowed_actions:
              type: array
              items:
                type: string
                enum:
                  - approve
                  - decline
                  - withdraw
                  - reschedule
                  - change_party
                  - cancel
                  - refund
                  - refund_tip
                  - record_payment
                  - request_payment
                  - write_off
                  - undo_write_off
                  - record_tip
                  - pay
                  - tip
                  - edit
                  - mark_attendance
                  - invite_review
                  - review
            expires_at: { type: string, format: date-time, nullable: true }
            created_at: { $ref: '#/components/schemas/Timestamp' }
            slot_id: { $ref: '#/components/schemas/Uuid' }
            free_cancellation_until: { $ref: '#/components/schemas/FreeCancellationDeadline' }
            package_title: { type: string }
            guide_message: { type: string, description: Sent with the last change by the guide. }
            client_id: { type: string, format: uuid, nullable: true }
            client_name: { type: string }
            client_phone: { $ref: '#/components/schemas/Phone' }
            client_email: { type: string, nullable: true }
            is_client_reachable:
              type: boolean
              description: Whether notifications reach the client, through an account or an email.
            is_email_withheld:
              type: boolean
              description: >-
                The latest email to the client was not sent, because the guide had reached the daily limit on new addresses.
            contact_note: { type: string }
            party_size: { $ref: '#/components/schemas/PartySize' }
            attendance: { $ref: '#/components/schemas/Attendance' }
            review:
              type: object
              nullable: true
              required: [ id, rating ]
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                rating: { type: integer }
            currency: { $ref: '#/components/schemas/Currency' }
            pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
            unit_price_cents: { $ref: '#/components/schemas/Amount' }
            items: { $ref: '#/components/schemas/PriceItems' }
            amount_cents: { $ref: '#/components/schemas/Amount' }
    SupportedCurrency:
      type: object
      required: [ code, exponent ]
      properties:
        code: { $ref: '#/components/schemas/Currency' }
        exponent: { type: integer, description: The number of digits in the minor unit. }
    Language:
      type: string
      description: An ISO 639-1 code.
      enum: [ ar, da, de, el, en, es, fr, hi, it, ja, ko, nl, 'no', pl, pt, ru, sv, th, tr, zh ]
    ScheduleRule:
      type: object
      required: [ weekday, start_time ]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        start_time: { $ref: '#/components/schemas/Time' }
        valid_from: { $ref: '#/components/schemas/SeasonDate' }
        valid_to: { $ref: '#/components/schemas/SeasonDate' }
        repeats_yearly:
          type: boolean
          description: The season returns each year. It needs both dates, less than a year apart.
    SeasonDate:
      type: string
      nullable: true
      format: date
      pattern: '^2[01]\d\d-'
      description: An inclusive date. Null leaves that end of the season open.
    PriceOptionInput:
      type: object
      required: [ name, price_cents, kind ]
      properties:
        id: { $ref: '#/components/schemas/PriceOptionId' }
        name: { type: string, minLength: 1, maxLength: 40 }
        price_cents: { $ref: '#/components/schemas/Amount' }
        kind:
          type: string
          enum: [ guest, extra ]
          description: A `guest` takes a seat in place of the base price. An `extra` takes none.
    PriceOptionId:
      type: string
      pattern: '^[A-Za-z0-9_-]{1,40}$'
      description: >-
        Unique within a package, and unchanged by edits. An option sent without one keeps the id of the option with its name, or gets a new one.
    PriceOption:
      allOf:
        - { $ref: '#/components/schemas/PriceOptionInput' }
        - { type: object, required: [ id ] }
    PackageInput:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        category: { $ref: '#/components/schemas/Category' }
        keywords: { type: array, maxItems: 20, items: { type: string, maxLength: 50 } }
        description: { type: string, maxLength: 5000 }
        duration_min: { type: integer, minimum: 1, maximum: 20160 }
        price_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        price_name:
          type: string
          maxLength: 40
          description: The name of a base price per person, such as "Adult".
        price_options: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/PriceOptionInput' } }
        included_guest_count:
          type: integer
          nullable: true
          minimum: 1
          maximum: 500
          description: How many guests a price per group covers. Null means the whole party.
        extra_guest_cents: { $ref: '#/components/schemas/Amount' }
        deposit_percent:
          type: integer
          minimum: 10
          maximum: 100
          description: The part of the total that checkout charges.
        capacity: { $ref: '#/components/schemas/PartySize' }
        booking_mode: { $ref: '#/components/schemas/BookingMode' }
        min_lead_time_min: { type: integer, minimum: 0, maximum: 86400 }
        min_guest_count:
          type: integer
          minimum: 1
          maximum: 500
          description: The guests that a slot needs to run, up to its capacity. Not for group pricing.
        booking_window_days:
          type: integer
          minimum: 1
          maximum: 540
          description: How many days ahead the schedule rules are on sale.
        buffer_min:
          type: integer
          minimum: 0
          maximum: 1440
          description: How long the guide's other slots stay closed after a booked trip ends.
        cancellation_cutoff_hours: { type: integer, minimum: 0, maximum: 2160 }
        lat: { $ref: '#/components/schemas/PinLatitude' }
        lng: { $ref: '#/components/schemas/PinLongitude' }
        meeting_point_name: { type: string, maxLength: 200 }
        meeting_point_directions: { $ref: '#/components/schemas/Note' }
        equipment_notes: { $ref: '#/components/schemas/Note' }
        min_age: { type: integer, minimum: 0, maximum: 99, description: 0 admits every age. }
        difficulty: { type: string, nullable: true, enum: [ easy, moderate, challenging, null ] }
        languages:
          type: array
          maxItems: 20
          uniqueItems: true
          items: { $ref: '#/components/schemas/Language' }
        questions: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/QuestionInput' } }
        waiver_text:
          type: string
          maxLength: 20000
          description: What each guest signs on the guest form. Empty for no waiver.
        active: { type: boolean }
        schedule_rules: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ScheduleRule' } }
    NewPackage:
      allOf:
        - { $ref: '#/components/schemas/PackageInput' }
        - type: object
          required: [ title, category, duration_min, price_cents, currency, capacity, booking_mode ]
    Package:
      allOf:
        - { $ref: '#/components/schemas/NewPackage' }
        - type: object
          required:
            - id
            - guide_id
            - price_name
            - price_options
            - included_guest_count
            - extra_guest_cents
            - deposit_percent
            - min_guest_count
            - booking_window_days
            - buffer_min
            - keywords
            - description
            - pricing_unit
            - min_lead_time_min
            - cancellation_cutoff_hours
            - lat
            - lng
            - meeting_point_name
            - meeting_point_directions
            - equipment_notes
            - min_age
            - difficulty
            - languages
            - active
            - schedule_rules
            - questions
            - waiver_text
            - share_url
            - photo_url
            - photos
          properties:
            price_options: { type: array, items: { $ref: '#/components/schemas/PriceOption' } }
            questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
            id: { $ref: '#/components/schemas/Uuid' }
            guide_id: { $ref: '#/components/schemas/Uuid' }
            share_url: { type: string }
            photo_url: { type: string, nullable: true, description: The cover's card image. }
            photos: { type: array, items: { $ref: '#/components/schemas/PackagePhoto' } }
    PackageWithAvailability:
      allOf:
        - { $ref: '#/components/schemas/Package' }
        - type: object
          required: [ next_slot, unbookable_reason, upcoming_booking_count ]
          properties:
            upcoming_booking_count:
              type: integer
              nullable: true
              description: >-
                The bookings whose clients are told of a new meeting point. Null for anyone but the owner.
            next_slot:
              type: object
              nullable: true
              description: The first slot that a client can book.
              required: [ local_date, local_time ]
              properties:
                local_date: { $ref: '#/components/schemas/Date' }
                local_time: { $ref: '#/components/schemas/Time' }
            unbookable_reason:
              type: string
              nullable: true
              enum: [ hidden, inactive, payouts_disabled, no_available_slot, null ]
    PackageDetail:
      allOf:
        - { $ref: '#/components/schemas/PackageWithAvailability' }
        - type: object
          required: [ guide, rating_avg, rating_count, reviews, is_owner, is_deletable, has_signed_waivers, distance_km, time_zone, today, slots, slots_through ]
          properties:
            guide: { $ref: '#/components/schemas/GuideCard' }
            rating_avg:
              type: number
              nullable: true
              description: The package's own rating, or its guide's until it has a review.
            rating_count: { type: integer }
            reviews:
              type: array
              description: The guide's three newest reviews.
              items: { $ref: '#/components/schemas/Review' }
            is_owner: { type: boolean }
            has_signed_waivers: { type: boolean, description: False for anyone but the owner. }
            is_deletable: { type: boolean, description: True for the owner until it is booked. }
            distance_km: { type: number, nullable: true }
            time_zone: { type: string }
            today: { $ref: '#/components/schemas/Date' }
            slots:
              type: array
              description: The future slots up to `slots_through`, unavailable ones included.
              items: { $ref: '#/components/schemas/Slot' }
            slots_through: { type: string, format: date }
    PackagePhoto:
      type: object
      required: [ id, storage_key, position, card_url, full_url ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        storage_key: { type: string }
        position: { type: integer }
        card_url: { type: string }
        full_url: { type: string }
    PhotoUpload:
      type: object
      required: [ photo ]
      properties:
        photo:
          type: string
          format: binary
          description: A JPEG, PNG, WebP or AVIF image of at most 10 MB and 50 megapixels.
    PhotoOrder:
      type: object
      required: [ photo_ids ]
      properties:
        photo_ids: { type: array, maxItems: 10, uniqueItems: true, items: { $ref: '#/components/schemas/Uuid' } }
    CurrencyList:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupportedCurrency' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    OwnPackageList:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackageWithAvailability' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PackagePhotoList:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackagePhoto' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    TermsVersion:
      type: string
      maxLength: 200
      description: >-
        Changes with any of the terms in `changed_terms`. A checkout that has one is refused when it is stale, also after its card is authorized.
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
                enum: [ time, prices, deposit, cancellation, booking_mode, meeting_point ]
            booked_seat_count:
              type: integer
              description: The seats that the caller has already booked or requested in this slot.
            selection:
              type: object
              nullable: true
              description: The price of `party_size` (1 by default) and `options`, free seats or not.
              required: [ party_size, options, items, amount_cents, deposit_cents ]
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
                required: [ party_size, amount_cents ]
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
      required: [ id, checkout_url, presentation_mode, return_url, amount_cents, currency ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        checkout_url: { type: string, nullable: true, description: The card page. Null when free. }
        presentation_mode: { type: string, enum: [ webview, browser ] }
        return_url: { type: string, description: Where the card page goes when it is done. }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
    Channel:
      type: string
      maxLength: 40
      description: "`phone`, `walk_up`, a reseller's name, or empty."
    ListedClient:
      type: object
      required: [ id, name, email, phone, trip_count, next_trip_date, last_trip_date ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        email: { type: string, nullable: true }
        phone: { $ref: '#/components/schemas/Phone' }
        trip_count: { type: integer, description: Confirmed and completed bookings. }
        next_trip_date: { type: string, format: date, nullable: true }
        last_trip_date: { type: string, format: date, nullable: true }
    Client:
      allOf:
        - $ref: '#/components/schemas/ListedClient'
        - type: object
          required: [ note, totals, merge_suggestions, latest_booking ]
          properties:
            note: { type: string }
            totals:
              type: array
              description: One for each currency, the most used first.
              items:
                type: object
                required: [ currency, paid_cents, due_cents ]
                properties:
                  currency: { $ref: '#/components/schemas/Currency' }
                  paid_cents: { type: integer, description: Less refunds. }
                  due_cents: { type: integer }
            merge_suggestions:
              type: array
              description: Other clients with the same phone number.
              items: { $ref: '#/components/schemas/ListedClient' }
            latest_booking:
              type: object
              nullable: true
              description: What a new booking for this client starts from.
              required: [ package_id, party_size, channel ]
              properties:
                package_id: { $ref: '#/components/schemas/Uuid' }
                party_size: { type: integer }
                channel: { $ref: '#/components/schemas/Channel' }
    PinLatitude: { type: number, minimum: -90, maximum: 90 }
    PinLongitude: { type: number, minimum: -180, maximum: 180 }
    ProfileLink:
      type: string
      nullable: true
      maxLength: 500
      description: An https URL. A link without a scheme becomes https; an empty one is removed.
    ServedPlaces:
      type: array
      description: The names of the places where the guide works. Search matches their words.
      maxItems: 20
      items: { type: string, maxLength: 50 }
    GuideProfileInput:
      type: object
      required: [ slug, lat, lng, radius_km ]
      properties:
        slug: { type: string, maxLength: 100, description: '3 to 30 of a-z, 0-9 and -, in any case.' }
        display_name: { type: string, minLength: 1, maxLength: 100 }
        phone: { $ref: '#/components/schemas/Phone' }
        bio: { type: string, maxLength: 2000 }
        lat: { $ref: '#/components/schemas/PinLatitude' }
        lng: { $ref: '#/components/schemas/PinLongitude' }
        radius_km: { type: integer, minimum: 1, maximum: 1000 }
        area_name: { type: string, maxLength: 100 }
        served_places: { $ref: '#/components/schemas/ServedPlaces' }
        time_zone: { type: string, maxLength: 100, description: By default the zone of the pin. }
        website_url: { $ref: '#/components/schemas/ProfileLink' }
        facebook_url: { $ref: '#/components/schemas/ProfileLink' }
        instagram_url: { $ref: '#/components/schemas/ProfileLink' }
    GuideCard:
      type: object
      required:
        - user_id
        - display_name
        - slug
        - profile_url
        - photo_url
        - area_name
        - rating_avg
        - rating_count
        - endorsement_count
        - website_url
        - facebook_url
        - instagram_url
        - payouts_enabled
      properties:
        user_id: { $ref: '#/components/schemas/Uuid' }
        display_name: { type: string }
        slug: { type: string }
        profile_url: { type: string }
        photo_url: { type: string, nullable: true }
        area_name: { type: string }
        rating_avg: { type: number, nullable: true }
        rating_count: { type: integer }
        endorsement_count: { type: integer }
        website_url: { type: string, nullable: true }
        facebook_url: { type: string, nullable: true }
        instagram_url: { type: string, nullable: true }
        payouts_enabled: { type: boolean }
    OwnGuideProfile:
      allOf:
        - { $ref: '#/components/schemas/GuideCard' }
        - type: object
          required:
            - phone
            - bio
            - served_places
            - lat
            - lng
            - radius_km
            - time_zone
            - today
            - payout_status
            - default_currency
            - is_hidden
            - checklist
          properties:
            phone: { $ref: '#/components/schemas/Phone' }
            bio: { type: string }
            served_places: { $ref: '#/components/schemas/ServedPlaces' }
            lat: { $ref: '#/components/schemas/PinLatitude' }
            lng: { $ref: '#/components/schemas/PinLongitude' }
            radius_km: { type: integer }
            time_zone: { type: string }
            today: { $ref: '#/components/schemas/Date' }
            payout_status:
              type: string
              enum: [ unavailable, not_started, incomplete, connected ]
              description: '`unavailable` means that the server has no payment gateway.'
            default_currency:
              type: string
              nullable: true
              description: The currency of the guide's newest package.
            is_hidden: { type: boolean, description: The operator has hidden the guide. }
            checklist:
              type: object
              required: [ has_profile, has_package, has_payouts, has_shared_link ]
              properties:
                has_profile: { type: boolean }
                has_package: { type: boolean }
                has_payouts: { type: boolean }
                has_shared_link: { type: boolean }
    SlugAvailability:
      type: object
      required: [ slug, is_available, reason, profile_url ]
      properties:
        slug: { type: string }
        is_available: { type: boolean }
        reason: { type: string, nullable: true, enum: [ slug_invalid, slug_reserved, slug_taken, null ] }
        profile_url: { type: string, nullable: true }
    TimeZoneLookup:
      type: object
      required: [ time_zone ]
      properties:
        time_zone: { type: string }
    TimeZoneList:
      type: object
      required: [ items, descriptions, next_cursor ]
      properties:
        items: { type: array, items: { type: string } }
        descriptions:
          type: object
          description: By zone, for the main zones of each country.
          additionalProperties:
            type: object
            required: [ label, keywords ]
            properties:
              label: { type: string, example: Brazil · Brasilia Time }
              keywords:
                type: array
                description: Its largest cities and its other names.
                items: { type: string }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PublicGuide:
      allOf:
        - $ref: '#/components/schemas/GuideCard'
        - type: object
          required: [ id, bio, served_places, rating_breakdown, packages, reviews, endorsers, is_endorsed, can_message, can_endorse, is_own, is_blocked ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            bio: { type: string }
            served_places: { $ref: '#/components/schemas/ServedPlaces' }
            rating_breakdown: { type: array, items: { $ref: '#/components/schemas/RatingCount' } }
            packages: { type: array, items: { $ref: '#/components/schemas/PackageCard' } }
            reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }
            endorsers: { type: array, items: { $ref: '#/components/schemas/Endorser' } }
            is_endorsed: { type: boolean, description: The viewer endorses this guide. }
            can_message: { type: boolean }
            can_endorse: { type: boolean }
            is_own: { type: boolean }
            is_blocked:
              type: boolean
              description: The viewer blocked this guide, so `bio` and the lists are empty.
    Handover:
      type: object
      required:
        - id
        - role
        - state
        - end_reason
        - allowed_actions
        - expires_at
        - sender
        - receiver
        - has_payouts
        - party_size
        - items
        - original_trip
        - client_name
        - booking_id
        - new_booking_id
        - is_booking_confirmed
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        role: { type: string, enum: [ sender, receiver, client ], description: The caller's part. }
        state: { type: string, enum: [ offered, accepted, paying, completed, ended ] }
        end_reason:
          type: string
          nullable: true
          enum:
            - withdrawn
            - declined_by_receiver
            - declined_by_client
            - expired
            - booking_cancelled
            - booking_changed
            - slot_changed
            - unavailable
            - null
        allowed_actions:
          type: array
          items: { type: string, enum: [ accept, decline, withdraw, pay ] }
        expires_at: { $ref: '#/components/schemas/Timestamp' }
        sender: { $ref: '#/components/schemas/HandoverGuide' }
        receiver: { $ref: '#/components/schemas/HandoverGuide' }
        has_payouts: { type: boolean, description: The receiver needs them to accept. }
        party_size: { $ref: '#/components/schemas/PartySize' }
        items: { $ref: '#/components/schemas/PriceItems' }
        original_trip: { $ref: '#/components/schemas/HandoverTrip' }
        proposed_trip: { $ref: '#/components/schemas/HandoverTrip' }
        client_name: { type: string, nullable: true, description: Only for the sender. }
        booking_id: { type: string, nullable: true, description: Null unless the caller can read it. }
        new_booking_id: { type: string, nullable: true, description: Null for the sender. }
        is_booking_confirmed: { type: boolean, description: The original booking stands. }
        refund:
          type: object
          description: >-
            What completing it would refund. Only when the sender or the client reads one that is open.
          required: [ card_cents, cash_cents, currency ]
          properties:
            card_cents: { type: integer }
            cash_cents: { type: integer, description: For the sender to hand back. }
            currency: { $ref: '#/components/schemas/Currency' }
        quote: { $ref: '#/components/schemas/Quote' }
    HandoverGuide:
      type: object
      required: [ display_name, slug, photo_url ]
      properties:
        display_name: { type: string }
        slug: { type: string, nullable: true, description: Null once the guide is hidden. }
        photo_url: { type: string, nullable: true }
    HandoverTrip:
      type: object
      required:
        - package_id
        - package_title
        - amount_cents
        - currency
        - local_date
        - local_time
        - time_zone
        - time_zone_abbreviation
      properties:
        package_id: { $ref: '#/components/schemas/Uuid' }
        package_title: { type: string }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        time_zone: { type: string }
        time_zone_abbreviation: { type: string }
    HandoverList:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Handover' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    HandoverReceiver:
      type: object
      required: [ id, display_name, area_name, photo_url, has_payouts ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        display_name: { type: string }
        area_name: { type: string }
        photo_url: { type: string, nullable: true }
        has_payouts: { type: boolean }
    HandoverOptions:
      type: object
      required: [ receivers, handovers, bookings ]
      properties:
        receivers: { type: array, items: { $ref: '#/components/schemas/HandoverReceiver' } }
        handovers:
          type: array
          description: Those that are open.
          items: { $ref: '#/components/schemas/Handover' }
        bookings:
          type: array
          description: Those without an open handover.
          items:
            type: object
            required: [ id, client_name, party_size, refusal_code ]
            properties:
              id: { $ref: '#/components/schemas/Uuid' }
              client_name: { type: string }
              party_size: { $ref: '#/components/schemas/PartySize' }
              refusal_code:
                type: string
                nullable: true
                description: The `ErrorCode` that an offer would get.
    ImportSummary:
      type: object
      required:
        - id
        - status
        - file_name
        - booking_count
        - client_count
        - kept_booking_count
        - created_at
        - undo_until
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [ draft, committed, undone ] }
        file_name: { type: string }
        booking_count: { type: integer }
        client_count: { type: integer, description: The clients that were new. }
        kept_booking_count: { type: integer, description: The bookings that outlived the undo. }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        undo_until: { type: string, format: date-time, nullable: true }
    ImportField:
      type: string
      enum:
        - client_name
        - last_name
        - client_email
        - client_phone
        - package
        - local_date
        - local_time
        - party_size
        - amount
        - paid
        - due
        - paid_on
        - channel
        - status
        - note
    ImportChange:
      type: object
      properties:
        sheet_index: { type: integer, minimum: 0, description: Discards the other settings. }
        date_order: { type: string, enum: [ month_first, day_first ] }
        default_time: { $ref: '#/components/schemas/Time' }
        column:
          type: object
          required: [ field, index ]
          properties:
            field: { $ref: '#/components/schemas/ImportField' }
            index: { type: integer, minimum: 0, nullable: true }
        package_choice:
          type: object
          description: The package of every row with this title. An empty title means rows without.
          required: [ title, package_id ]
          properties:
            title: { type: string, maxLength: 100 }
            package_id: { $ref: '#/components/schemas/Uuid' }
        row:
          type: object
          description: Replaces cells of one row. Each value is read as a cell would be.
          additionalProperties: false
          required: [ row_number ]
          properties:
            row_number: { type: integer }
            is_skipped: { type: boolean }
            package_id: { $ref: '#/components/schemas/Uuid' }
            client_name: { type: string, maxLength: 100 }
            client_email: { type: string, maxLength: 254 }
            client_phone: { type: string, maxLength: 100 }
            local_date: { type: string, maxLength: 100 }
            local_time: { type: string, maxLength: 100 }
            party_size: { type: string, maxLength: 100 }
            amount: { type: string, maxLength: 100 }
            paid: { type: string, maxLength: 100 }
            paid_on: { type: string, maxLength: 100 }
            channel: { $ref: '#/components/schemas/Channel' }
            note: { $ref: '#/components/schemas/Note' }
    ImportPreview:
      type: object
      required: [ id, file_name, sheet_names, sheet_index, columns, counts, date_order, ambiguous_date, rows ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        file_name: { type: string }
        sheet_names: { type: array, items: { type: string } }
        sheet_index: { type: integer }
        columns:
          type: array
          items:
            type: object
            required: [ index, heading, sample, field ]
            properties:
              index: { type: integer }
              heading: { type: string }
              sample: { type: string }
              field: { type: string, nullable: true, description: An `ImportField`. }
        counts:
          type: object
          required: [ ready, invalid, duplicate, skipped ]
          properties:
            ready: { type: integer }
            invalid: { type: integer }
            duplicate: { type: integer }
            skipped: { type: integer }
        date_order: { type: string, nullable: true, enum: [ month_first, day_first, null ] }
        ambiguous_date:
          type: object
          nullable: true
          description: A date that reads both ways. While `date_order` is null, the guide must choose.
          required: [ text, month_first, day_first ]
          properties:
            text: { type: string }
            month_first: { $ref: '#/components/schemas/Date' }
            day_first: { $ref: '#/components/schemas/Date' }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
    ImportRow:
      type: object
      description: A value is null when the row lacks it or `errors` names its field.
      required:
        - row_number
        - kind
        - status
        - client_name
        - client_email
        - client_phone
        - package_id
        - package_title
        - local_date
        - local_time
        - party_size
        - currency
        - amount_cents
        - paid_cents
        - paid_on
        - channel
        - note
        - errors
        - conflict
      properties:
        row_number: { type: integer, description: As the spreadsheet numbers it. }
        kind: { type: string, enum: [ booking, client ] }
        status: { type: string, enum: [ ready, invalid, duplicate, skipped ] }
        client_name: { type: string, nullable: true }
        client_email: { type: string, nullable: true }
        client_phone: { type: string, nullable: true }
        package_id: { type: string, format: uuid, nullable: true }
        package_title: { type: string, nullable: true }
        local_date: { type: string, format: date, nullable: true }
        local_time: { type: string, nullable: true }
        party_size: { type: integer, nullable: true }
        currency: { type: string, nullable: true }
        amount_cents: { type: integer, nullable: true }
        paid_cents: { type: integer, nullable: true }
        paid_on: { type: string, format: date, nullable: true }
        channel: { type: string }
        note: { type: string }
        conflict:
          type: object
          nullable: true
          description: A warning on a ready row whose trip has not ended. An overlap names the other trip.
          required: [ reason ]
          properties:
            reason: { type: string, enum: [ blocked, overlap, private ] }
            package_title: { type: string }
            local_date: { $ref: '#/components/schemas/Date' }
            local_time: { type: string }
        errors:
          type: array
          items:
            type: object
            required: [ field, code, value, limit, message ]
            properties:
              field: { type: string, description: 'An `ImportField`, or `row`.' }
              code:
                type: string
                enum:
                  - required
                  - invalid
                  - too_long
                  - date_ambiguous
                  - date_in_future
                  - other_currency
                  - exceeds_total
                  - slot_full
                  - extra_cells
              value: { type: string, description: The start of the cell. }
              limit: { type: integer, nullable: true }
              message: { type: string }
    MessageText: { type: string, minLength: 1, maxLength: 2000 }
    ConversationMessageInput:
      type: object
      required: [ text ]
      properties:
        text: { $ref: '#/components/schemas/MessageText' }
    ConversationInput:
      type: object
      required: [ text ]
      properties:
        text: { $ref: '#/components/schemas/MessageText' }
        guide_slug: { type: string, maxLength: 100, description: Required without `booking_id`. }
        package_id: { type: string, format: uuid, description: The guide's package in question. }
        booking_id:
          type: string
          format: uuid
          description: The caller's booking, whose client has an account. A guide needs it.
    Conversation:
      type: object
      required: [ id, role, other_party, package_id, package_title, closed_reason ]
      properties:
        id: { type: string, format: uuid, nullable: true, description: Null before any message. }
        role: { type: string, enum: [ client, guide ], description: The caller's side. }
        other_party:
          type: object
          required: [ id, display_name, slug, photo_url ]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            display_name: { type: string }
            slug: { type: string, nullable: true, description: That of a guide who is public. }
            photo_url: { type: string, nullable: true }
        package_id:
          type: string
          format: uuid
          nullable: true
          description: The package that the client last asked about.
        package_title: { type: string, nullable: true }
        closed_reason:
          type: string
          nullable: true
          enum: [ blocked, unavailable, null ]
          description: Why no message can be sent. `blocked` means that the caller blocked them.
    ListedConversation:
      allOf:
        - $ref: '#/components/schemas/Conversation'
        - type: object
          required: [ unread_count, last_message ]
          properties:
            unread_count: { type: integer }
            last_message:
              type: object
              required: [ text, is_own, created_at ]
              properties:
                text: { type: string, description: Empty for a booking. }
                is_own: { type: boolean }
                created_at: { $ref: '#/components/schemas/Timestamp' }
    ConversationPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListedConversation' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    MessageBooking:
      type: object
      nullable: true
      description: A booking that the guide added from the conversation, in its current state.
      required: [ id, package_title, category, cover_url, local_date, local_time, party_size, lifecycle_status, currency, amount_cents, paid_cents, due_cents ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        party_size: { type: integer }
        lifecycle_status: { type: string, enum: [ confirmed, cancelled, completed ] }
        currency: { $ref: '#/components/schemas/Currency' }
        amount_cents: { type: integer }
        paid_cents: { type: integer, description: After refunds. }
        due_cents: { type: integer }
    Message:
      type: object
      required: [ id, is_own, text, booking, idempotency_key, created_at ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        is_own: { type: boolean }
        text: { type: string, description: Empty when it has a `booking`. }
        booking: { $ref: '#/components/schemas/MessageBooking' }
        idempotency_key:
          type: string
          nullable: true
          description: The `Idempotency-Key` with which the caller sent it.
        created_at: { $ref: '#/components/schemas/Timestamp' }
    MessagePage:
      type: object
      required: [ conversation, payable_booking_id, items, next_cursor ]
      properties:
        conversation: { $ref: '#/components/schemas/Conversation' }
        payable_booking_id:
          type: string
          format: uuid
          nullable: true
          description: For the guide, this client's newest booking whose payment can be requested.
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Notification:
      type: object
      additionalProperties: false
      required: [ id, type, title, body, booking_id, role, target, guide_slug, is_read, created_at ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { type: string, example: booking_confirmed }
        title: { type: string }
        body: { type: string }
        booking_id:
          type: string
          format: uuid
          nullable: true
          description: Null when the subject is not a booking.
        role: { type: string, enum: [ client, guide ], description: The mode that it belongs to. }
        target:
          type: string
          description: What a tap opens, such as `booking`, `review_form` or `reviews`. More may be added.
        target_params:
          type: object
          additionalProperties: { type: string }
          description: What identifies a target other than the booking.
        guide_slug: { type: string }
        is_read:
          type: boolean
          description: True from the start when it reports the user's own action.
        created_at: { $ref: '#/components/schemas/Timestamp' }
    NotificationPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    InboxCounts:
      type: object
      additionalProperties: false
      required: [ unread_count, unread_request_count, pending_request_count, pending_handover_count, unread_message_count ]
      properties:
        unread_count: { type: integer, maximum: 100, description: 100 means 100 or more. }
        unread_request_count:
          type: integer
          description: The part of `unread_count` that announces a pending request or handover.
        pending_request_count: { type: integer }
        pending_handover_count: { type: integer, description: Offers that await the guide's answer. }
        unread_message_count: { type: integer, maximum: 100, description: 100 means 100 or more. }
    DeviceToken:
      type: object
      required: [ token, platform ]
      properties:
        token: { type: string, minLength: 1, maxLength: 512 }
        platform: { type: string, enum: [ ios, android ] }
    CalendarFeed:
      type: object
      additionalProperties: false
      required: [ is_enabled, created_at, last_fetched_at ]
      properties:
        is_enabled: { type: boolean }
        created_at: { type: string, format: date-time, nullable: true }
        last_fetched_at: { type: string, format: date-time, nullable: true }
        url: { type: string }
    OutsideBookingInput:
      type: object
      description: >-
        A new booking without `amount_cents` costs the price of its selection. Any other total adds an `adjustment` item.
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
          required: [ client_name, party_size ]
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
    PayoutOnboarding:
      type: object
      required: [ url, presentation_mode, return_url ]
      properties:
        url: { type: string }
        presentation_mode: { type: string, enum: [ webview, browser ] }
        return_url: { type: string }
    PositiveAmount: { type: integer, minimum: 1, maximum: 2000000000 }
    PaymentPurpose: { type: string, enum: [ trip, tip ] }
    PaymentMethod:
      type: string
      description: '`card` means the gateway. The others are recorded by the guide.'
      enum: [ card, cash, transfer, other ]
    RecordedMethod: { type: string, enum: [ cash, transfer, other ] }
    RefundPreview:
      type: object
      required: [ card_cents, cash_cents ]
      properties:
        card_cents: { type: integer }
        cash_cents: { type: integer, description: For the guide to hand back. }
    PaymentDates:
      type: object
      required: [ default_paid_on, max_paid_on ]
      properties:
        default_paid_on: { $ref: '#/components/schemas/Date' }
        max_paid_on: { $ref: '#/components/schemas/Date' }
    PaymentRequest:
      type: object
      required: [ url, amount_cents, currency, expires_at, is_client_notified ]
      properties:
        url: { type: string }
        amount_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        expires_at: { $ref: '#/components/schemas/Timestamp' }
        is_client_notified: { type: boolean, description: Whether the client gets it by email. }
    BookingPayment:
      type: object
      required: [ id, kind, method, purpose, is_correction, amount_cents, created_at, local_date ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { type: string, enum: [ charge, refund ] }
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
        deposit_percent: { type: integer, description: 100 when the whole total is paid at booking. }
        deposit_cents: { type: integer, description: That part of the total. }
        deposit_due_cents: { type: integer, description: Its unpaid part; 0 when `deposit_percent` is 100. }
        paid_cents: { type: integer, description: Received for the trip before refunds. }
        payment_pending_cents: { type: integer, description: Card payments that are being captured. }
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
        cancellation_refund_cents: { type: integer, description: What a client who cancels now gets. }
        cancellation_cash_cents: { type: integer, description: The part that the guide hands back. }
        payments: { type: array, items: { $ref: '#/components/schemas/BookingPayment' } }
    SelectedOptions:
      type: array
      description: >-
        How many of each price option. A `guest` option is one of `party_size`, and the other guests pay the base price. Field errors: `option_unknown`, `guests_exceed_party`, and for a client `paying_guest_required`.
      maxItems: 20
      items:
        type: object
        required: [ id, quantity ]
        properties:
          id: { $ref: '#/components/schemas/PriceOptionId' }
          quantity: { type: integer, minimum: 0, maximum: 500 }
    PriceList:
      type: object
      required:
        - pricing_unit
        - unit_price_cents
        - price_name
        - price_options
        - included_guest_count
        - extra_guest_cents
      properties:
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        unit_price_cents: { $ref: '#/components/schemas/Amount' }
        price_name: { type: string }
        price_options: { type: array, items: { $ref: '#/components/schemas/PriceOption' } }
        included_guest_count: { type: integer, nullable: true }
        extra_guest_cents: { $ref: '#/components/schemas/Amount' }
    PriceItems:
      type: array
      description: The lines of a total, which sum to it.
      items:
        type: object
        required: [ kind, option_id, name, quantity, unit_price_cents, amount_cents ]
        properties:
          kind:
            type: string
            description: >-
              `base` is the guests at the base price per person, and `group` the price per group. An `adjustment` is the difference to a total that the guide typed, and may be negative.
            enum: [ base, guest, group, extra_guest, extra, adjustment ]
          option_id: { type: string, nullable: true }
          name: { type: string, description: Empty unless the guide named it. }
          quantity: { type: integer }
          unit_price_cents: { type: integer }
          amount_cents: { type: integer }
    Review:
      type: object
      required: [ id, rating, text, author_id, author_name, source, package_title, reply_text, replied_at, created_at ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string }
        author_id: { $ref: '#/components/schemas/Uuid' }
        author_name: { type: string, example: Jo P. }
        source: { type: string, enum: [ app, outside ] }
        package_title: { type: string }
        reply_text: { type: string, nullable: true }
        replied_at: { type: string, format: date-time, nullable: true }
        created_at: { $ref: '#/components/schemas/Timestamp' }
    ReviewInput:
      type: object
      required: [ rating ]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { $ref: '#/components/schemas/Note' }
    ReviewReplyInput:
      type: object
      required: [ text ]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
    RatingCount:
      type: object
      required: [ rating, review_count ]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        review_count: { type: integer }
    ReviewPage:
      type: object
      required: [ guide_name, rating_avg, rating_count, rating_breakdown, items, next_cursor ]
      properties:
        guide_name: { type: string }
        package_title: { type: string, description: Present when the page is of one package. }
        rating_avg: { type: number, nullable: true }
        rating_count: { type: integer }
        rating_breakdown: { type: array, items: { $ref: '#/components/schemas/RatingCount' } }
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ReviewEligibility:
      type: object
      required: [ status, guide_name, guide_slug, package_title, category, cover_url, local_date ]
      properties:
        status: { type: string, enum: [ valid, reviewed, not_completed, used, expired, revoked, own_trip, other_client ] }
        guide_name: { type: string }
        guide_slug: { type: string }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        local_date: { $ref: '#/components/schemas/Date' }
    UnreviewedBooking:
      type: object
      required: [ id, client_name, package_title, local_date, source, channel, invited_at, is_invite_expired ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        client_name: { type: string }
        package_title: { type: string }
        local_date: { $ref: '#/components/schemas/Date' }
        source: { type: string, enum: [ app, outside ] }
        channel: { $ref: '#/components/schemas/InviteChannel' }
        invited_at: { type: string, format: date-time, nullable: true }
        is_invite_expired: { type: boolean }
    UnreviewedBookingPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnreviewedBooking' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    InviteChannel:
      type: string
      enum: [ email, sms, share ]
      description: The server sends an `email`. The guide's phone sends an `sms` or opens its `share` sheet.
    ReviewInvite:
      type: object
      required: [ id, booking_id, client_name, package_title, url, channel, sent_to, email_failure, expires_at ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        booking_id: { $ref: '#/components/schemas/Uuid' }
        client_name: { type: string }
        package_title: { type: string }
        url: { type: string }
        channel: { $ref: '#/components/schemas/InviteChannel' }
        sent_to: { type: string }
        email_failure:
          type: string
          enum: [ limit_reached, undeliverable, null ]
          nullable: true
          description: Why the client was not emailed. `channel` is then how the guide can send the link.
        expires_at: { $ref: '#/components/schemas/Timestamp' }
    PhoneInviteInput:
      type: object
      required: [ phone ]
      properties:
        phone: { type: string, minLength: 1, maxLength: 40 }
        trip: { $ref: '#/components/schemas/PastTripInput' }
    PastTripInput:
      type: object
      required: [ client_name, package_id, local_date, local_time ]
      properties:
        client_name: { type: string, minLength: 1, maxLength: 100 }
        package_id: { $ref: '#/components/schemas/Uuid' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
    EndorsementState:
      type: object
      required: [ is_endorsed, endorsement_count ]
      properties:
        is_endorsed: { type: boolean }
        endorsement_count: { type: integer }
    Endorser:
      type: object
      required: [ id, slug, display_name, photo_url, area_name ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slug: { type: string }
        display_name: { type: string }
        photo_url: { type: string, nullable: true }
        area_name: { type: string }
    EndorserPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Endorser' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ReportInput:
      type: object
      required: [ target_type, target_id, reason ]
      properties:
        target_type: { type: string, enum: [ review, package, guide, message ] }
        target_id:
          type: string
          format: uuid
          description: The review's, package's or message's id, or the guide's user id.
        reason: { type: string, enum: [ spam, misleading, offensive, unsafe, other ] }
        details: { $ref: '#/components/schemas/Note' }
    BlockedUser:
      type: object
      additionalProperties: false
      required: [ id, display_name, blocked_at ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        display_name: { type: string }
        blocked_at: { $ref: '#/components/schemas/Timestamp' }
    BlockedUserPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Sales:
      type: object
      required: [ from, to, today, time_zone, totals, days, channels, due, items, next_cursor ]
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
            required: [ channel, currency, net_cents, booking_count ]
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
      required: [ currency, gross_cents, refunded_cents, net_cents, app_cents, outside_cents, tip_cents ]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        gross_cents: { type: integer, description: The sum of app_cents and outside_cents. }
        refunded_cents: { type: integer }
        net_cents: { type: integer, description: Negative when refunds exceed the gross. }
        app_cents: { type: integer }
        outside_cents: { type: integer }
        tip_cents: { type: integer, description: Tips less their refunds. It is in no other figure. }
    SalesDay:
      type: object
      required: [ local_date, currency, net_cents ]
      properties:
        local_date: { $ref: '#/components/schemas/Date' }
        currency: { $ref: '#/components/schemas/Currency' }
        net_cents: { type: integer }
    SalesDue:
      type: object
      description: What bookings still owe, whatever the range. It is not in the totals.
      required: [ totals, bookings ]
      properties:
        totals:
          type: array
          items:
            type: object
            required: [ currency, due_cents, booking_count ]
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
      required: [ booking_id, client_name, package_title, due_cents, currency, local_date ]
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
        kind: { type: string, enum: [ charge, refund ] }
        source: { type: string, enum: [ app, outside ] }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        purpose: { $ref: '#/components/schemas/PaymentPurpose' }
        amount_cents: { type: integer, description: 'Positive for both kinds, less any corrections.' }
        currency: { $ref: '#/components/schemas/Currency' }
        booking_items: { $ref: '#/components/schemas/PriceItems' }
        external_id: { type: string, nullable: true }
        client_name: { type: string }
        package_title: { type: string }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        local_date: { $ref: '#/components/schemas/Date' }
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
            status: { type: string, enum: [ open, blocked, cancelled ] }
            capacity: { type: integer }
            seats_left: { type: integer, description: Capacity less the confirmed seats. }
            seats_held: { type: integer, description: Seats of requests and payments in progress. }
            seats_available: { type: integer, description: Seats that a client can book now. }
            unavailable_reason: { $ref: '#/components/schemas/UnavailableReason' }
            minimum:
              type: object
              nullable: true
              description: Null when the slot runs with any number of guests.
              required: [ guest_count, needed_count ]
              properties:
                guest_count: { type: integer }
                needed_count:
                  type: integer
                  description: The guests still missing; 0 once the guide has decided to run.
    PackageSlotList:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CurrencyTotals:
      type: array
      description: One entry for each currency with an amount above 0.
      items:
        type: object
        required: [ currency, amount_cents ]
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
      required: [ time_zone, today, days, slots, time_blocks ]
      properties:
        time_zone: { type: string }
        today: { $ref: '#/components/schemas/Date' }
        days: { type: array, items: { $ref: '#/components/schemas/CalendarDay' } }
        slots: { type: array, items: { $ref: '#/components/schemas/GuideSlot' } }
        time_blocks: { type: array, items: { $ref: '#/components/schemas/TimeBlock' } }
    Agenda:
      type: object
      required: [ time_zone, today, days, slots, time_blocks ]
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
        source: { type: string, enum: [ app, outside ] }
        status: { $ref: '#/components/schemas/BookingStatus' }
        lifecycle_status:
          type: string
          enum: [ pending, confirmed, declined, cancelled, completed ]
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
      required: [ date, slot_ids, time_block_ids, guest_count, booked_totals, is_cancellable, is_cancelled ]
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
      required: [ trip_count, guest_count, booked_totals, due_totals, days ]
      properties:
        trip_count: { type: integer, description: Slots with a booking or a request. }
        guest_count: { type: integer }
        booked_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        due_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        days: { type: array, items: { $ref: '#/components/schemas/CalendarMonthDay' } }
    CalendarMonthDay:
      type: object
      required: [ date, closure, trips ]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        closure: { type: string, nullable: true, enum: [ cancelled, blocked, partly_blocked, null ] }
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
              client_name: { type: string, nullable: true, description: Null with several bookings. }
              seats_taken: { type: integer }
              capacity: { type: integer }
              is_settled: { type: boolean, description: Nothing is due and no request waits. }
    TimeBlock:
      allOf:
        - $ref: '#/components/schemas/SlotTime'
        - type: object
          required: [ id, reason ]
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
      items: { type: string, enum: [ edit, move, cancel, run, message, add_booking ] }
    SlotRecipients:
      type: object
      required: [ reachable_count, unreachable ]
      properties:
        reachable_count: { type: integer, description: Bookings with an account or an email. }
        unreachable:
          type: array
          description: The other bookings, whose clients the guide must tell in person or by phone.
          items:
            type: object
            required: [ booking_id, client_name, client_phone ]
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
          allOf: [ { $ref: '#/components/schemas/CurrencyTotals' } ]
        cash_totals: { $ref: '#/components/schemas/CurrencyTotals' }
        pending_refunds: { $ref: '#/components/schemas/BookingAmounts' }
        failed_refunds: { $ref: '#/components/schemas/BookingAmounts' }
        cash_refunds: { $ref: '#/components/schemas/BookingAmounts' }
        recipients: { $ref: '#/components/schemas/SlotRecipients' }
    DayCancellation:
      allOf:
        - $ref: '#/components/schemas/Cancellation'
        - type: object
          required: [ under_way_slot_count, under_way_people_count ]
          properties:
            under_way_slot_count:
              type: integer
              description: The day's booked slots that have started and not ended.
            under_way_people_count: { type: integer }
    BookingAmounts:
      type: array
      items:
        type: object
        required: [ booking_id, client_name, amount_cents, currency ]
        properties:
          booking_id: { $ref: '#/components/schemas/Uuid' }
          client_name: { type: string }
          amount_cents: { $ref: '#/components/schemas/Amount' }
          currency: { $ref: '#/components/schemas/Currency' }
    PackageCard:
      type: object
      required:
        - id
        - title
        - category
        - price_cents
        - currency
        - pricing_unit
        - price_name
        - price_options
        - included_guest_count
        - extra_guest_cents
        - duration_min
        - capacity
        - booking_mode
        - lat
        - lng
        - guide_name
        - guide_slug
        - area_name
        - rating_avg
        - rating_count
        - photo_url
        - distance_km
        - next_slot
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        price_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        price_name: { type: string }
        price_options: { type: array, items: { $ref: '#/components/schemas/PriceOption' } }
        included_guest_count: { type: integer, nullable: true }
        extra_guest_cents: { $ref: '#/components/schemas/Amount' }
        duration_min: { type: integer }
        capacity: { type: integer }
        booking_mode: { $ref: '#/components/schemas/BookingMode' }
        lat: { type: number }
        lng: { type: number }
        guide_name: { type: string }
        guide_slug: { type: string }
        area_name: { type: string }
        party_total_cents:
          type: integer
          description: >-
            Only in a search with `party_size`: the party's total at the base price, without extras.
        rating_avg:
          type: number
          nullable: true
          description: The package's own rating, or its guide's until it has a review.
        rating_count: { type: integer }
        photo_url: { type: string, nullable: true, description: The cover photo in card size. }
        distance_km: { type: number, nullable: true, description: Null without `lat` and `lng`. }
        next_slot:
          type: object
          nullable: true
          description: The first bookable slot that meets the search's date and party size.
          required: [ local_date, local_time ]
          properties:
            local_date: { $ref: '#/components/schemas/Date' }
            local_time: { $ref: '#/components/schemas/Time' }
    PackageCardPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackageCard' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PackageSearchPage:
      allOf:
        - $ref: '#/components/schemas/PackageCardPage'
        - type: object
          required: [ guides, corrected_q, is_truncated ]
          properties:
            guides:
              type: array
              description: On the first page, the nearest guides whose area contains the position.
              items: { $ref: '#/components/schemas/GuideSearchCard' }
            corrected_q:
              type: string
              nullable: true
              description: The text that was searched instead, when a word of `q` was misspelled or unknown.
            is_truncated:
              type: boolean
              description: True on the last page when results remain beyond the 2,000th row, or with `sort` the 250th.
    PackageCluster:
      type: object
      description: Some packages, their mean position, the box around them, and the best one's card.
      required: [ package_count, is_truncated, lat, lng, north, south, east, west, card ]
      properties:
        package_count: { type: integer }
        is_truncated:
          type: boolean
          description: >-
            True when counting stopped at `package_count`, as it does in an area of over 500 packages. The box is then the whole cell, and the rest describes the counted packages.
        lat: { type: number }
        lng: { type: number }
        north: { type: number }
        south: { type: number }
        east: { type: number }
        west: { type: number }
        card: { $ref: '#/components/schemas/PackageCard' }
    PackageClusterList:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackageCluster' } }
    GuideSearchCard:
      type: object
      required: [ id, slug, display_name, area_name, rating_avg, rating_count, photo_url ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slug: { type: string }
        display_name: { type: string }
        area_name: { type: string }
        rating_avg: { type: number, nullable: true }
        rating_count: { type: integer }
        photo_url: { type: string, nullable: true }
    GuideDirectoryEntry:
      allOf:
        - $ref: '#/components/schemas/GuideSearchCard'
        - type: object
          required: [ distance_km, endorsement_count, is_endorsed ]
          properties:
            distance_km: { type: number, nullable: true }
            endorsement_count: { type: integer }
            is_endorsed: { type: boolean, description: Whether the caller endorses this guide. }
    GuideDirectoryPage:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuideDirectoryEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    WaitlistEntry:
      type: object
      required: [ slot, party_size, has_seats, package_title, category, cover_url ]
      properties:
        slot: { $ref: '#/components/schemas/Slot' }
        party_size: { type: integer }
        has_seats: { type: boolean, description: The party can book now. }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
    WaitlistEntryList:
      type: object
      required: [ items, next_cursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WaitlistEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    QuestionId: { type: string, pattern: '^[A-Za-z0-9_-]{1,40}$' }
    QuestionInput:
      type: object
      required: [ label ]
      properties:
        id: { $ref: '#/components/schemas/QuestionId' }
        label: { type: string, minLength: 1, maxLength: 200 }
        kind: { type: string, enum: [ text, choice ], description: '`text` by default.' }
        choices:
          type: array
          maxItems: 10
          description: At least two for the kind `choice`.
          items: { type: string, maxLength: 60 }
        is_required: { type: boolean }
        scope:
          type: string
          enum: [ booking, guest ]
          description: Asked once at checkout (the default), or of each guest on the guest form.
    Question:
      allOf:
        - { $ref: '#/components/schemas/QuestionInput' }
        - { type: object, required: [ id, kind, choices, is_required, scope ] }
    AnswerInputs:
      type: array
      maxItems: 10
      description: >-
        A missing required answer, or one that is not a choice, is a field error on `answers.<question_id>`. A checkout without this field leaves its questions to the guest form.
      items:
        type: object
        required: [ question_id, value ]
        properties:
          question_id: { $ref: '#/components/schemas/QuestionId' }
          value: { type: string, maxLength: 500 }
    Answers:
      type: array
      items:
        type: object
        required: [ question_id, label, value ]
        properties:
          question_id: { $ref: '#/components/schemas/QuestionId' }
          label: { type: string, description: The question as it was asked. }
          value: { type: string }
    GuestFormInput:
      type: object
      description: The guest form on the public site.
      required: [ answers ]
      properties:
        guest_name: { type: string, maxLength: 100 }
        is_minor: { type: boolean }
        guardian_name: { type: string, maxLength: 100 }
        has_agreed: { type: boolean }
        waiver_version: { type: string }
        answers: { $ref: '#/components/schemas/AnswerInputs' }
    GuestFormStatus:
      type: object
      nullable: true
      description: Null when the booking needs no guest form.
      required: [ kind, url, completed_count, is_complete, needs_name_check ]
      properties:
        kind: { type: string, enum: [ waiver, guest_questions, booking_questions ] }
        url: { type: string, nullable: true, description: Null once the trip has ended. }
        completed_count: { type: integer, description: At most `party_size`. }
        is_complete: { type: boolean }
        needs_name_check:
          type: boolean
          description: >-
            The party has a form for each seat, but became smaller before every guest had sent one, so one may be that of a guest who left. `is_complete` is false until the guide confirms the names or another guest sends a form.
    BookingAnswers:
      type: object
      required: [ answers, guest_form, guests ]
      properties:
        answers: { $ref: '#/components/schemas/Answers' }
        guest_form: { $ref: '#/components/schemas/GuestFormStatus' }
        guests:
          type: array
          description: What each guest sent on the guest form. Empty for the client.
          items:
            type: object
            required: [ id, guest_name, guardian_name, answers, is_signed ]
            properties:
              id: { $ref: '#/components/schemas/Uuid' }
              guest_name: { type: string }
              guardian_name: { type: string, nullable: true }
              answers: { $ref: '#/components/schemas/Answers' }
              is_signed: { type: boolean }
    ErrorCode:
      type: string
      description: A later release may add codes.
      enum:
        - invalid_input
        - unauthenticated
        - guide_profile_required
        - not_found
        - method_not_allowed
        - idempotency_key_reused
        - payload_too_large
        - unsupported_media_type
        - rate_limited
        - internal_error
        - service_unavailable
        - account_suspended
        - code_expired
        - code_incorrect
        - credentials_incorrect
        - deletion_blocked
        - mail_unavailable
        - package_has_bookings
        - package_has_checkout
        - calendar_too_large
        - package_limit_reached
        - seats_available
        - slot_cancelled
        - slot_conflict
        - slot_ended
        - slot_exists
        - slot_full
        - slot_limit_reached
        - slot_payment_in_progress
        - slot_started
        - slot_unchanged
        - waitlist_limit_reached
        - action_not_allowed
        - amount_below_paid
        - booking_has_review_invite
        - booking_not_scheduled
        - change_needs_guide
        - change_period_ended
        - currency_locked
        - own_package
        - payments_changed
        - failed_refund_changed
        - price_changed
        - refund_changed
        - request_duplicate
        - request_expired
        - request_limit
        - slot_unavailable
        - terms_changed
        - amount_rejected
        - capture_failed
        - card_declined
        - checkout_expired
        - correction_exceeds_recorded
        - gateway_unavailable
        - payment_exceeds_due
        - payment_failed
        - payment_in_progress
        - payment_incomplete
        - payout_onboarding_failed
        - payouts_disabled
        - payouts_unavailable
        - refund_exceeds_balance
        - refund_failed
        - tip_unavailable
        - handover_changed
        - handover_client_unreachable
        - handover_exists
        - handover_needs_payouts
        - handover_not_endorsed
        - handover_not_upcoming
        - handover_receiver_unavailable
        - already_replied
        - already_reviewed
        - booking_not_completed
        - client_not_invitable
        - invite_expired
        - invite_other_client
        - invite_own_trip
        - invite_revoked
        - invite_unknown
        - invite_used
        - self_endorsement
        - trip_required
        - conversation_closed
        - self_conversation
        - client_accounts_differ
        - client_has_upcoming_booking
        - client_notes_too_long
        - import_changed
        - import_content_too_large
        - import_date_order_required
        - import_file_empty
        - import_file_too_large
        - import_file_unreadable
        - import_finished
        - import_quote_unclosed
        - import_too_many_rows
        - import_undo_expired
        - guest_forms_complete
        - waiver_changed
        - own_content
        - self_block
    FieldErrorCode:
      type: string
      enum:
        - capacity_below_booked
        - client_email_taken
        - currency_unsupported
        - date_in_future
        - date_range_too_long
        - email_undeliverable
        - end_before_start
        - facebook_url_wrong_domain
        - guest_price_per_group
        - guests_exceed_party
        - instagram_url_wrong_domain
        - invalid
        - invalid_date_range
        - invalid_email
        - invalid_phone
        - invalid_yearly_season
        - link_invalid
        - link_not_https
        - option_unknown
        - paid_exceeds_total
        - password_incorrect
        - paying_guest_required
        - photo_invalid
        - photo_limit_reached
        - photo_too_many_pixels
        - price_name_repeated
        - required
        - slug_invalid
        - slug_reserved
        - slug_taken
        - start_in_past
        - time_zone_unknown
        - too_few
        - too_large
        - too_long
        - too_many
        - too_short
        - too_small
        - total_too_large
        - trip_not_ended
        - verification_required

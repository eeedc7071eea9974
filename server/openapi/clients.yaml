paths:
  /me/clients:
    get:
      operationId: listClients
      tags: [Clients]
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
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ListedClient' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Error' }
  /me/clients.csv:
    get:
      operationId: exportClients
      tags: [Clients]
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
      tags: [Clients]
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
      tags: [Clients]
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
      tags: [Clients]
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
      tags: [Clients]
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
              required: [duplicate_id]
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
      tags: [Clients]
      summary: List the channels of the guide's recent outside bookings
      responses:
        '200':
          description: Up to 10, most used first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Channel:
      type: string
      maxLength: 40
      description: "`phone`, `walk_up`, a reseller's name, or empty."
    ListedClient:
      type: object
      required: [id, name, email, phone, trip_count, next_trip_date, last_trip_date]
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
          required: [note, totals, merge_suggestions, latest_booking]
          properties:
            note: { type: string }
            totals:
              type: array
              description: One for each currency, the most used first.
              items:
                type: object
                required: [currency, paid_cents, due_cents]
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
              required: [package_id, party_size, channel]
              properties:
                package_id: { $ref: '#/components/schemas/Uuid' }
                party_size: { type: integer }
                channel: { $ref: '#/components/schemas/Channel' }

paths:
  /me/imports:
    post:
      operationId: createImport
      tags: [Clients]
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
              required: [file]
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
      tags: [Clients]
      summary: List the guide's latest 20 imports
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ImportSummary' } }
        default: { $ref: '#/components/responses/Error' }
  /me/imports/{id}:
    get:
      operationId: getImport
      tags: [Clients]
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
      tags: [Clients]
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
      tags: [Clients]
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
      tags: [Clients]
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
components:
  schemas:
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
        status: { type: string, enum: [draft, committed, undone] }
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
        date_order: { type: string, enum: [month_first, day_first] }
        default_time: { $ref: '#/components/schemas/Time' }
        column:
          type: object
          required: [field, index]
          properties:
            field: { $ref: '#/components/schemas/ImportField' }
            index: { type: integer, minimum: 0, nullable: true }
        package_choice:
          type: object
          description: The package of every row with this title. An empty title means rows without.
          required: [title, package_id]
          properties:
            title: { type: string, maxLength: 100 }
            package_id: { $ref: '#/components/schemas/Uuid' }
        row:
          type: object
          description: Replaces cells of one row. Each value is read as a cell would be.
          additionalProperties: false
          required: [row_number]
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
      required:
        [id, file_name, sheet_names, sheet_index, columns, counts, date_order, ambiguous_date, rows]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        file_name: { type: string }
        sheet_names: { type: array, items: { type: string } }
        sheet_index: { type: integer }
        columns:
          type: array
          items:
            type: object
            required: [index, heading, sample, field]
            properties:
              index: { type: integer }
              heading: { type: string }
              sample: { type: string }
              field: { type: string, nullable: true, description: An `ImportField`. }
        counts:
          type: object
          required: [ready, invalid, duplicate, skipped]
          properties:
            ready: { type: integer }
            invalid: { type: integer }
            duplicate: { type: integer }
            skipped: { type: integer }
        date_order: { type: string, nullable: true, enum: [month_first, day_first, null] }
        ambiguous_date:
          type: object
          nullable: true
          description: A date that reads both ways. While `date_order` is null, the guide must choose.
          required: [text, month_first, day_first]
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
        kind: { type: string, enum: [booking, client] }
        status: { type: string, enum: [ready, invalid, duplicate, skipped] }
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
          required: [reason]
          properties:
            reason: { type: string, enum: [blocked, overlap, private] }
            package_title: { type: string }
            local_date: { $ref: '#/components/schemas/Date' }
            local_time: { type: string }
        errors:
          type: array
          items:
            type: object
            required: [field, code, value, limit, message]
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

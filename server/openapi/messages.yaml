paths:
  /me/conversations:
    get:
      operationId: listConversations
      tags: [Messages]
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
      tags: [Messages]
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
                required: [id]
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/lookup:
    get:
      operationId: lookUpConversation
      tags: [Messages]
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
      tags: [Messages]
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
      tags: [Messages]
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
      tags: [Messages]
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
components:
  schemas:
    MessageText: { type: string, minLength: 1, maxLength: 2000 }
    ConversationMessageInput:
      type: object
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/MessageText' }
    ConversationInput:
      type: object
      required: [text]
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
      required: [id, role, other_party, package_id, package_title, closed_reason]
      properties:
        id: { type: string, format: uuid, nullable: true, description: Null before any message. }
        role: { type: string, enum: [client, guide], description: The caller's side. }
        other_party:
          type: object
          required: [id, display_name, slug, photo_url]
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
          enum: [blocked, unavailable, null]
          description: Why no message can be sent. `blocked` means that the caller blocked them.
    ListedConversation:
      allOf:
        - $ref: '#/components/schemas/Conversation'
        - type: object
          required: [unread_count, last_message]
          properties:
            unread_count: { type: integer }
            last_message:
              type: object
              required: [text, is_own, created_at]
              properties:
                text: { type: string, description: Empty for a booking. }
                is_own: { type: boolean }
                created_at: { $ref: '#/components/schemas/Timestamp' }
    ConversationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListedConversation' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    MessageBooking:
      type: object
      nullable: true
      description: A booking that the guide added from the conversation, in its current state.
      required:
        [
          id,
          package_title,
          category,
          cover_url,
          local_date,
          local_time,
          party_size,
          lifecycle_status,
          currency,
          amount_cents,
          paid_cents,
          due_cents,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
        party_size: { type: integer }
        lifecycle_status: { type: string, enum: [confirmed, cancelled, completed] }
        currency: { $ref: '#/components/schemas/Currency' }
        amount_cents: { type: integer }
        paid_cents: { type: integer, description: After refunds. }
        due_cents: { type: integer }
    Message:
      type: object
      required: [id, is_own, text, booking, idempotency_key, created_at]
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
      required: [conversation, payable_booking_id, items, next_cursor]
      properties:
        conversation: { $ref: '#/components/schemas/Conversation' }
        payable_booking_id:
          type: string
          format: uuid
          nullable: true
          description: For the guide, this client's newest booking whose payment can be requested.
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

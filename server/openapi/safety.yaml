paths:
  /reports:
    post:
      operationId: createReport
      tags: [Safety]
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
      tags: [Safety]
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
      tags: [Safety]
      summary: Hide a user's content and stop messages and new bookings between the two accounts
      description: 'Existing bookings stand. Errors: `self_block`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      tags: [Safety]
      summary: Unblock a user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is not blocked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReportInput:
      type: object
      required: [target_type, target_id, reason]
      properties:
        target_type: { type: string, enum: [review, package, guide, message] }
        target_id:
          type: string
          format: uuid
          description: The review's, package's or message's id, or the guide's user id.
        reason: { type: string, enum: [spam, misleading, offensive, unsafe, other] }
        details: { $ref: '#/components/schemas/Note' }
    BlockedUser:
      type: object
      additionalProperties: false
      required: [id, display_name, blocked_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        display_name: { type: string }
        blocked_at: { $ref: '#/components/schemas/Timestamp' }
    BlockedUserPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

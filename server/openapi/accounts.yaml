paths:
  /auth/code/request:
    post:
      operationId: requestSignInCode
      tags: [Accounts]
      summary: Email a six-digit sign-in code
      description: 'Errors: `rate_limited`, `mail_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: signInWithCode
      tags: [Accounts]
      summary: Sign in with an emailed code, creating the account if it is new
      description: 'Errors: `code_incorrect`, `code_expired`, `account_suspended`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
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
      tags: [Accounts]
      summary: Sign in with a password
      description: 'Errors: `credentials_incorrect` (401), `account_suspended`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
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
      tags: [Accounts]
      summary: End the session and its push registration
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      tags: [Accounts]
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
      tags: [Accounts]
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
      tags: [Safety]
      summary: Delete the account's personal data, keeping anonymized payment records
      description: 'Errors: `deletion_blocked`, whose `details` are the `DeletionBlockers`.'
      responses:
        '204': { description: The account is deleted and its sessions have ended. }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: setPassword
      tags: [Accounts]
      summary: Set the password and end the other sessions
      description: >-
        Needs `current_password`, or a code sign-in within the last 10 minutes. Field errors on `current_password`: `verification_required`, `password_incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, minLength: 8, description: At most 72 bytes. }
                current_password: { type: string, maxLength: 72 }
      responses:
        '204': { description: The password is set. }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-blockers:
    get:
      operationId: getDeletionBlockers
      tags: [Safety]
      summary: Count what must be resolved before the account can be deleted
      responses:
        '200':
          description: The account can be deleted when every count is 0.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionBlockers' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Email: { type: string, minLength: 1, maxLength: 254 }
    Roles:
      type: array
      uniqueItems: true
      maxItems: 2
      items: { type: string, enum: [client, guide] }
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
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    DeletionBlockers:
      type: object
      additionalProperties: false
      required: [client_booking_count, guide_booking_count, checkout_count, refund_count]
      properties:
        client_booking_count:
          type: integer
          description: The user's own requests, and confirmed trips that have not ended.
        guide_booking_count:
          type: integer
          description: The same, among the bookings that the user guides.
        checkout_count: { type: integer, description: Payments in progress. }
        refund_count: { type: integer, description: Bookings with an unresolved refund. }

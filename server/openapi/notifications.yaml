paths:
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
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
      tags: [Notifications]
      summary: Mark every notification as read
      parameters:
        - $ref: '#/components/parameters/InboxRole'
      responses:
        '204': { description: None is unread. }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [Notifications]
      summary: Mark one notification as read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Error' }
  /me/inbox-counts:
    get:
      operationId: getInboxCounts
      tags: [Notifications]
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
      tags: [Notifications]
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
      tags: [Notifications]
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
      tags: [Notifications]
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
      tags: [Notifications]
      summary: Turn the guide's calendar feed off
      description: 'Errors: `guide_profile_required`.'
      responses:
        '204': { description: The URL no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /calendar-feeds/{token}/bookings.ics:
    get:
      operationId: exportCalendarFeed
      tags: [Notifications]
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
      tags: [Notifications]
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
components:
  parameters:
    InboxRole:
      name: role
      in: query
      description: The mode whose items to include. Without it, both.
      schema: { type: string, enum: [client, guide] }
  schemas:
    Notification:
      type: object
      additionalProperties: false
      required: [id, type, title, body, booking_id, role, target, guide_slug, is_read, created_at]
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
        role: { type: string, enum: [client, guide], description: The mode that it belongs to. }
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
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    InboxCounts:
      type: object
      additionalProperties: false
      required:
        [
          unread_count,
          unread_request_count,
          pending_request_count,
          pending_handover_count,
          unread_message_count,
        ]
      properties:
        unread_count: { type: integer, maximum: 100, description: 100 means 100 or more. }
        unread_request_count:
          type: integer
          description: The part of `unread_count` that announces a pending request or handover.
        pending_request_count: { type: integer }
        pending_handover_count:
          { type: integer, description: Offers that await the guide's answer. }
        unread_message_count: { type: integer, maximum: 100, description: 100 means 100 or more. }
    DeviceToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 512 }
        platform: { type: string, enum: [ios, android] }
    CalendarFeed:
      type: object
      additionalProperties: false
      required: [is_enabled, created_at, last_fetched_at]
      properties:
        is_enabled: { type: boolean }
        created_at: { type: string, format: date-time, nullable: true }
        last_fetched_at: { type: string, format: date-time, nullable: true }
        url: { type: string }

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
      tags: [Operations]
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
    CalendarDate:
      { name: date, in: path, required: true, schema: { $ref: '#/components/schemas/Date' } }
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
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code: { $ref: '#/components/schemas/ErrorCode' }
            message: { type: string }
            details: { type: object, additionalProperties: true }
            fields:
              type: object
              additionalProperties:
                type: object
                required: [code, message]
                properties:
                  code: { $ref: '#/components/schemas/FieldErrorCode' }
                  message: { type: string }
                  limit: { type: number }
    Health:
      type: object
      required: [database]
      properties:
        database: { type: string, enum: [up, down] }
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
      enum: [fishing, hiking, paddling, climbing, snow, ocean, cycling, wildlife, city, food, other]
    BookingMode: { type: string, enum: [instant, request] }
    PricingUnit: { type: string, enum: [person, group] }

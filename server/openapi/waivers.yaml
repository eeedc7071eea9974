paths:
  /bookings/{id}/guests/{guestId}:
    delete:
      operationId: removeBookingGuest
      tags: [Bookings]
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
      tags: [Bookings]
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
      tags: [Bookings]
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
components:
  schemas:
    QuestionId: { type: string, pattern: '^[A-Za-z0-9_-]{1,40}$' }
    QuestionInput:
      type: object
      required: [label]
      properties:
        id: { $ref: '#/components/schemas/QuestionId' }
        label: { type: string, minLength: 1, maxLength: 200 }
        kind: { type: string, enum: [text, choice], description: '`text` by default.' }
        choices:
          type: array
          maxItems: 10
          description: At least two for the kind `choice`.
          items: { type: string, maxLength: 60 }
        is_required: { type: boolean }
        scope:
          type: string
          enum: [booking, guest]
          description: Asked once at checkout (the default), or of each guest on the guest form.
    Question:
      allOf:
        - { $ref: '#/components/schemas/QuestionInput' }
        - { type: object, required: [id, kind, choices, is_required, scope] }
    AnswerInputs:
      type: array
      maxItems: 10
      description: >-
        A missing required answer, or one that is not a choice, is a field error on
        `answers.<question_id>`. A checkout without this field leaves its questions to the guest form.
      items:
        type: object
        required: [question_id, value]
        properties:
          question_id: { $ref: '#/components/schemas/QuestionId' }
          value: { type: string, maxLength: 500 }
    Answers:
      type: array
      items:
        type: object
        required: [question_id, label, value]
        properties:
          question_id: { $ref: '#/components/schemas/QuestionId' }
          label: { type: string, description: The question as it was asked. }
          value: { type: string }
    GuestFormInput:
      type: object
      description: The guest form on the public site.
      required: [answers]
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
      required: [kind, url, completed_count, is_complete, needs_name_check]
      properties:
        kind: { type: string, enum: [waiver, guest_questions, booking_questions] }
        url: { type: string, nullable: true, description: Null once the trip has ended. }
        completed_count: { type: integer, description: At most `party_size`. }
        is_complete: { type: boolean }
        needs_name_check:
          type: boolean
          description: >-
            The party has a form for each seat, but became smaller before every guest had sent one,
            so one may be that of a guest who left. `is_complete` is false until the guide confirms
            the names or another guest sends a form.
    BookingAnswers:
      type: object
      required: [answers, guest_form, guests]
      properties:
        answers: { $ref: '#/components/schemas/Answers' }
        guest_form: { $ref: '#/components/schemas/GuestFormStatus' }
        guests:
          type: array
          description: What each guest sent on the guest form. Empty for the client.
          items:
            type: object
            required: [id, guest_name, guardian_name, answers, is_signed]
            properties:
              id: { $ref: '#/components/schemas/Uuid' }
              guest_name: { type: string }
              guardian_name: { type: string, nullable: true }
              answers: { $ref: '#/components/schemas/Answers' }
              is_signed: { type: boolean }

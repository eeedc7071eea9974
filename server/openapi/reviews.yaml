paths:
  /guides/{slug}/reviews:
    get:
      operationId: listGuideReviews
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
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
      tags: [Reviews]
      summary: Report whether an invite can be redeemed, and describe its trip
      description: |
        Errors: 404 `invite_unknown`.
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description:
            The status is `valid`, `used`, `expired` or `revoked`, and for a signed-in viewer also
            `own_trip`, `other_client` or `reviewed`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewEligibility' }
        default: { $ref: '#/components/responses/Error' }
  /review-invites/{token}/review:
    post:
      operationId: redeemReviewInvite
      tags: [Reviews]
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
components:
  schemas:
    Review:
      type: object
      required:
        [
          id,
          rating,
          text,
          author_id,
          author_name,
          source,
          package_title,
          reply_text,
          replied_at,
          created_at,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string }
        author_id: { $ref: '#/components/schemas/Uuid' }
        author_name: { type: string, example: Jo P. }
        source: { type: string, enum: [app, outside] }
        package_title: { type: string }
        reply_text: { type: string, nullable: true }
        replied_at: { type: string, format: date-time, nullable: true }
        created_at: { $ref: '#/components/schemas/Timestamp' }
    ReviewInput:
      type: object
      required: [rating]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { $ref: '#/components/schemas/Note' }
    ReviewReplyInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
    RatingCount:
      type: object
      required: [rating, review_count]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        review_count: { type: integer }
    ReviewPage:
      type: object
      required: [guide_name, rating_avg, rating_count, rating_breakdown, items, next_cursor]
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
      required: [status, guide_name, guide_slug, package_title, category, cover_url, local_date]
      properties:
        status:
          {
            type: string,
            enum: [valid, reviewed, not_completed, used, expired, revoked, own_trip, other_client],
          }
        guide_name: { type: string }
        guide_slug: { type: string }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
        local_date: { $ref: '#/components/schemas/Date' }
    UnreviewedBooking:
      type: object
      required:
        [id, client_name, package_title, local_date, source, channel, invited_at, is_invite_expired]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        client_name: { type: string }
        package_title: { type: string }
        local_date: { $ref: '#/components/schemas/Date' }
        source: { type: string, enum: [app, outside] }
        channel: { $ref: '#/components/schemas/InviteChannel' }
        invited_at: { type: string, format: date-time, nullable: true }
        is_invite_expired: { type: boolean }
    UnreviewedBookingPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnreviewedBooking' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    InviteChannel:
      type: string
      enum: [email, sms, share]
      description: The server sends an `email`. The guide's phone sends an `sms` or opens its `share` sheet.
    ReviewInvite:
      type: object
      required:
        [
          id,
          booking_id,
          client_name,
          package_title,
          url,
          channel,
          sent_to,
          email_failure,
          expires_at,
        ]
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
          enum: [limit_reached, undeliverable, null]
          nullable: true
          description: Why the client was not emailed. `channel` is then how the guide can send the link.
        expires_at: { $ref: '#/components/schemas/Timestamp' }
    PhoneInviteInput:
      type: object
      required: [phone]
      properties:
        phone: { type: string, minLength: 1, maxLength: 40 }
        trip: { $ref: '#/components/schemas/PastTripInput' }
    PastTripInput:
      type: object
      required: [client_name, package_id, local_date, local_time]
      properties:
        client_name: { type: string, minLength: 1, maxLength: 100 }
        package_id: { $ref: '#/components/schemas/Uuid' }
        local_date: { $ref: '#/components/schemas/Date' }
        local_time: { $ref: '#/components/schemas/Time' }
    EndorsementState:
      type: object
      required: [is_endorsed, endorsement_count]
      properties:
        is_endorsed: { type: boolean }
        endorsement_count: { type: integer }
    Endorser:
      type: object
      required: [id, slug, display_name, photo_url, area_name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slug: { type: string }
        display_name: { type: string }
        photo_url: { type: string, nullable: true }
        area_name: { type: string }
    EndorserPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Endorser' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

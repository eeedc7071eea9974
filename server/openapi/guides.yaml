paths:
  /me/guide-profile:
    get:
      operationId: getOwnGuideProfile
      tags: [Catalog]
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
      tags: [Catalog]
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
      tags: [Catalog]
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
      tags: [Catalog]
      summary: Remove the profile photo
      description: >-
        403 `guide_profile_required` without a guide profile.
      responses:
        '204': { description: The profile has no photo. }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile/link-shared:
    put:
      operationId: markLinkShared
      tags: [Catalog]
      summary: Record for the checklist that the guide shared their link
      description: >-
        403 `guide_profile_required` without a guide profile.
      responses:
        '204': { description: The step is complete. }
        default: { $ref: '#/components/responses/Error' }
  /slug-availability:
    get:
      operationId: checkSlug
      tags: [Catalog]
      summary: Check whether the signed-in user can take a slug
      parameters:
        - {
            name: slug,
            in: query,
            required: true,
            allowReserved: true,
            schema: { type: string, maxLength: 100 },
          }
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
      tags: [Catalog]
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
      tags: [Catalog]
      summary: Find the time zone that the profile would get with a pin
      parameters:
        - {
            name: lat,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PinLatitude' },
          }
        - {
            name: lng,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PinLongitude' },
          }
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
      tags: [Reviews]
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
components:
  schemas:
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
      required: [slug, lat, lng, radius_km]
      properties:
        slug:
          { type: string, maxLength: 100, description: '3 to 30 of a-z, 0-9 and -, in any case.' }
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
              enum: [unavailable, not_started, incomplete, connected]
              description: '`unavailable` means that the server has no payment gateway.'
            default_currency:
              type: string
              nullable: true
              description: The currency of the guide's newest package.
            is_hidden: { type: boolean, description: The operator has hidden the guide. }
            checklist:
              type: object
              required: [has_profile, has_package, has_payouts, has_shared_link]
              properties:
                has_profile: { type: boolean }
                has_package: { type: boolean }
                has_payouts: { type: boolean }
                has_shared_link: { type: boolean }
    SlugAvailability:
      type: object
      required: [slug, is_available, reason, profile_url]
      properties:
        slug: { type: string }
        is_available: { type: boolean }
        reason:
          { type: string, nullable: true, enum: [slug_invalid, slug_reserved, slug_taken, null] }
        profile_url: { type: string, nullable: true }
    TimeZoneLookup:
      type: object
      required: [time_zone]
      properties:
        time_zone: { type: string }
    TimeZoneList:
      type: object
      required: [items, descriptions, next_cursor]
      properties:
        items: { type: array, items: { type: string } }
        descriptions:
          type: object
          description: By zone, for the main zones of each country.
          additionalProperties:
            type: object
            required: [label, keywords]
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
          required:
            [
              id,
              bio,
              served_places,
              rating_breakdown,
              packages,
              reviews,
              endorsers,
              is_endorsed,
              can_message,
              can_endorse,
              is_own,
              is_blocked,
            ]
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

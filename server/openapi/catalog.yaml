paths:
  /me/guide-profile:
    get:
      operationId: getOwnGuideProfile
      summary: Read the guide's own profile, payout status and checklist
      description: >-
        Asks the gateway for `payouts_enabled` while it is false. 403 `guide_profile_required`
        without a guide profile.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnGuideProfile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveGuideProfile
      summary: Create or change the guide profile, and add the guide role
      description: >-
        An absent optional field keeps its value. A change of time zone regenerates the unbooked
        slots; booked ones keep their instant. Field errors: `slug_invalid`, `slug_reserved`,
        `slug_taken`, `link_invalid`, `link_not_https`, `facebook_url_wrong_domain`,
        `instagram_url_wrong_domain`, `time_zone_unknown`, `invalid_phone`.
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
      summary: Set the profile photo
      description: >-
        Field errors on `photo`: `photo_invalid`, `photo_too_many_pixels`. 403
        `guide_profile_required` without a guide profile.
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
      summary: Remove the profile photo
      description: >-
        403 `guide_profile_required` without a guide profile.
      responses:
        '204': { description: The profile has no photo. }
        default: { $ref: '#/components/responses/Error' }
  /me/guide-profile/link-shared:
    put:
      operationId: markLinkShared
      summary: Record for the checklist that the guide shared their link
      description: >-
        403 `guide_profile_required` without a guide profile.
      responses:
        '204': { description: The step is complete. }
        default: { $ref: '#/components/responses/Error' }
  /slug-availability:
    get:
      operationId: checkSlug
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
  /me/payout-onboarding:
    post:
      operationId: startPayoutOnboarding
      summary: Get the address of the processor's payout onboarding
      description: >-
        The flow ends at `return_url`; then read `GET /me/guide-profile`. 409
        `payouts_unavailable` when the server has no gateway, 502 `payout_onboarding_failed`. 403
        `guide_profile_required` without a guide profile.
      responses:
        '200':
          description: The page to open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutOnboarding' }
        default: { $ref: '#/components/responses/Error' }
  /currencies:
    get:
      operationId: listCurrencies
      summary: List the supported currencies
      security: []
      responses:
        '200':
          description: Every currency.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrencyList' }
        default: { $ref: '#/components/responses/Error' }
  /me/packages:
    get:
      operationId: listOwnPackages
      summary: List the guide's own packages, active ones first
      description: >-
        403 `guide_profile_required` without a guide profile.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of packages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnPackageList' }
        default: { $ref: '#/components/responses/Error' }
  /packages:
    post:
      operationId: createPackage
      summary: Create a package and generate 90 days of slots
      description: >-
        The meeting point's pin defaults to the guide's. Field errors: `currency_unsupported`, and
        `invalid_date_range` on `schedule_rules`. 403 `guide_profile_required` without a guide
        profile.
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPackage' }
      responses:
        '201':
          description: The package.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}:
    get:
      operationId: getPackage
      summary: Read a package with its guide and its next slots
      description: >-
        An inactive or hidden package is 404 for everyone but its owner. `slots` reaches four
        weeks past the first bookable day, or past `date` if that is later.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/PinLatitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/PinLongitude' } }
        - { name: date, in: query, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: The package.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePackage
      summary: Change a package and regenerate its unbooked slots
      description: >-
        `schedule_rules` replaces every rule. A new capacity applies to future slots, never below
        their booked and held seats, and a new duration to unbooked ones. Deactivating retires the
        unbooked slots. Field errors: `currency_unsupported`, and `invalid_date_range` on
        `schedule_rules`.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PackageInput' }
      responses:
        '200':
          description: The package.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/duplicate:
    post:
      operationId: duplicatePackage
      summary: Copy a package with its rules and photos
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '201':
          description: The inactive copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/slots:
    get:
      operationId: listPackageSlots
      summary: List a package's open and blocked slots
      description: >-
        Field errors on `to`: `invalid_date_range`, `date_range_too_long`.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: Every slot in the range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageSlotList' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photos:
    post:
      operationId: addPackagePhoto
      summary: Add a photo after the existing ones
      description: >-
        Field errors on `photo`: `photo_invalid`, `photo_too_many_pixels`, `photo_limit_reached`
        (10 per package).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackagePhoto' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photos/{photoId}:
    delete:
      operationId: deletePackagePhoto
      summary: Delete a photo
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '204': { description: The photo is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photo-order:
    put:
      operationId: reorderPackagePhotos
      summary: Reorder a package's photos
      description: >-
        The first photo is the cover. Photos that are not listed follow the listed ones.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoOrder' }
      responses:
        '200':
          description: The photos in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackagePhotoList' }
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
        time_zone: { type: string, maxLength: 100, description: By default the zone of the pin. }
        website_url: { $ref: '#/components/schemas/ProfileLink' }
        facebook_url: { $ref: '#/components/schemas/ProfileLink' }
        instagram_url: { $ref: '#/components/schemas/ProfileLink' }
    GuideCard:
      type: object
      required: [user_id, display_name, slug, profile_url, rating_count, payouts_enabled]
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
          required: [bio, lat, lng, radius_km, time_zone, today, payout_status, checklist]
          properties:
            phone: { $ref: '#/components/schemas/Phone' }
            bio: { type: string }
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
    PayoutOnboarding:
      type: object
      required: [url, presentation_mode, return_url]
      properties:
        url: { type: string }
        presentation_mode: { type: string, enum: [webview, browser] }
        return_url: { type: string }
    SupportedCurrency:
      type: object
      required: [code, exponent]
      properties:
        code: { $ref: '#/components/schemas/Currency' }
        exponent: { type: integer, description: The number of digits in the minor unit. }
    ScheduleRule:
      type: object
      required: [weekday, start_time]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        start_time: { $ref: '#/components/schemas/Time' }
        valid_from: { $ref: '#/components/schemas/SeasonDate' }
        valid_to: { $ref: '#/components/schemas/SeasonDate' }
    SeasonDate:
      type: string
      nullable: true
      format: date
      pattern: '^2[01]\d\d-'
      description: An inclusive date. Null leaves that end of the season open.
    PackageInput:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        category: { $ref: '#/components/schemas/Category' }
        keywords: { type: array, maxItems: 20, items: { type: string, maxLength: 50 } }
        description: { type: string, maxLength: 5000 }
        duration_min: { type: integer, minimum: 1, maximum: 20160 }
        price_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        capacity: { $ref: '#/components/schemas/PartySize' }
        booking_mode: { $ref: '#/components/schemas/BookingMode' }
        min_lead_time_min: { type: integer, minimum: 0, maximum: 86400 }
        cancellation_cutoff_hours: { type: integer, minimum: 0, maximum: 2160 }
        lat: { $ref: '#/components/schemas/PinLatitude' }
        lng: { $ref: '#/components/schemas/PinLongitude' }
        meeting_point_name: { type: string, maxLength: 200 }
        meeting_point_directions: { $ref: '#/components/schemas/Note' }
        equipment_notes: { $ref: '#/components/schemas/Note' }
        active: { type: boolean }
        schedule_rules:
          { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ScheduleRule' } }
    NewPackage:
      allOf:
        - { $ref: '#/components/schemas/PackageInput' }
        - type: object
          required: [title, category, duration_min, price_cents, currency, capacity, booking_mode]
    Package:
      allOf:
        - { $ref: '#/components/schemas/NewPackage' }
        - type: object
          required: [id, guide_id, share_url, photo_url, photos]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            guide_id: { $ref: '#/components/schemas/Uuid' }
            share_url: { type: string }
            photo_url: { type: string, nullable: true, description: The cover's card image. }
            photos: { type: array, items: { $ref: '#/components/schemas/PackagePhoto' } }
    PackageWithAvailability:
      allOf:
        - { $ref: '#/components/schemas/Package' }
        - type: object
          required: [next_slot, unbookable_reason]
          properties:
            next_slot:
              type: object
              nullable: true
              description: The first slot that a client can book.
              properties:
                local_date: { $ref: '#/components/schemas/Date' }
                local_time: { $ref: '#/components/schemas/Time' }
            unbookable_reason:
              type: string
              nullable: true
              enum: [hidden, inactive, payouts_disabled, no_available_slot, null]
    PackageDetail:
      allOf:
        - { $ref: '#/components/schemas/PackageWithAvailability' }
        - type: object
          required: [guide, is_owner, distance_km, time_zone, today, slots, slots_through]
          properties:
            guide: { $ref: '#/components/schemas/GuideCard' }
            reviews:
              type: array
              description: The guide's three newest reviews.
              items: { $ref: '#/components/schemas/Review' }
            is_owner: { type: boolean }
            distance_km: { type: number, nullable: true }
            time_zone: { type: string }
            today: { $ref: '#/components/schemas/Date' }
            slots:
              type: array
              description: The future slots up to `slots_through`, unavailable ones included.
              items: { $ref: '#/components/schemas/Slot' }
            slots_through: { type: string, format: date }
    PackagePhoto:
      type: object
      required: [id, storage_key, position, card_url, full_url]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        storage_key: { type: string }
        position: { type: integer }
        card_url: { type: string }
        full_url: { type: string }
    PhotoUpload:
      type: object
      required: [photo]
      properties:
        photo:
          type: string
          format: binary
          description: A JPEG, PNG, WebP or AVIF image of at most 10 MB and 50 megapixels.
    PhotoOrder:
      type: object
      required: [photo_ids]
      properties:
        photo_ids:
          {
            type: array,
            maxItems: 10,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Uuid' },
          }
    TimeZoneList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { type: string } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    CurrencyList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupportedCurrency' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    OwnPackageList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackageWithAvailability' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PackageSlotList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PackagePhotoList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackagePhoto' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

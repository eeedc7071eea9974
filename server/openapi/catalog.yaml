paths:
  /currencies:
    get:
      operationId: listCurrencies
      tags: [Catalog]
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
      tags: [Catalog]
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
  /packages/{id}:
    get:
      operationId: getPackage
      tags: [Catalog]
      summary: Read a package with its guide and its next slots
      description: >-
        An inactive or hidden package is 404 for everyone but its owner. `slots` reaches four weeks
        past the first bookable day, or past `date` if that is later.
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
      tags: [Catalog]
      summary: Change a package and regenerate its unbooked slots
      description: >-
        `schedule_rules` replaces every rule. A new capacity applies to future slots, never below
        their booked and held seats, and a new duration to unbooked ones. Deactivating retires the
        unbooked slots. Field errors: `currency_unsupported`, `invalid_date_range` on
        `schedule_rules`, and `price_name_repeated` or `guest_price_per_group` on `price_options`.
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
    delete:
      operationId: deletePackage
      tags: [Catalog]
      summary: Delete a package that was never booked, with its slots and photos
      description: 409 `package_has_bookings`, or `package_has_checkout` while a client is paying.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The package is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/duplicate:
    post:
      operationId: duplicatePackage
      tags: [Catalog]
      summary: Copy a package with its rules and photos
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '201':
          description: The inactive copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Package' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/photos:
    post:
      operationId: addPackagePhoto
      tags: [Catalog]
      summary: Add a photo
      description: >-
        Field errors on `photo`: `photo_invalid`, `photo_too_many_pixels`, `photo_limit_reached` (10
        per package).
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: photo_id
          in: query
          description: The new photo's id. Repeating an upload with it adds no second photo.
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: position
          in: query
          description: The index at which to insert the photo. By default it comes last.
          schema: { type: integer, minimum: 0, maximum: 100 }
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
      tags: [Catalog]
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
      tags: [Catalog]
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
    SupportedCurrency:
      type: object
      required: [code, exponent]
      properties:
        code: { $ref: '#/components/schemas/Currency' }
        exponent: { type: integer, description: The number of digits in the minor unit. }
    Language:
      type: string
      description: An ISO 639-1 code.
      enum: [ar, da, de, el, en, es, fr, hi, it, ja, ko, nl, 'no', pl, pt, ru, sv, th, tr, zh]
    ScheduleRule:
      type: object
      required: [weekday, start_time]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        start_time: { $ref: '#/components/schemas/Time' }
        valid_from: { $ref: '#/components/schemas/SeasonDate' }
        valid_to: { $ref: '#/components/schemas/SeasonDate' }
        repeats_yearly:
          type: boolean
          description: The season returns each year. It needs both dates, less than a year apart.
    SeasonDate:
      type: string
      nullable: true
      format: date
      pattern: '^2[01]\d\d-'
      description: An inclusive date. Null leaves that end of the season open.
    PriceOptionInput:
      type: object
      required: [name, price_cents, kind]
      properties:
        id: { $ref: '#/components/schemas/PriceOptionId' }
        name: { type: string, minLength: 1, maxLength: 40 }
        price_cents: { $ref: '#/components/schemas/Amount' }
        kind:
          type: string
          enum: [guest, extra]
          description: A `guest` takes a seat in place of the base price. An `extra` takes none.
    PriceOptionId:
      type: string
      pattern: '^[A-Za-z0-9_-]{1,40}$'
      description: >-
        Unique within a package, and unchanged by edits. An option sent without one keeps the id of
        the option with its name, or gets a new one.
    PriceOption:
      allOf:
        - { $ref: '#/components/schemas/PriceOptionInput' }
        - { type: object, required: [id] }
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
        price_name:
          type: string
          maxLength: 40
          description: The name of a base price per person, such as "Adult".
        price_options:
          { type: array, maxItems: 8, items: { $ref: '#/components/schemas/PriceOptionInput' } }
        included_guest_count:
          type: integer
          nullable: true
          minimum: 1
          maximum: 500
          description: How many guests a price per group covers. Null means the whole party.
        extra_guest_cents: { $ref: '#/components/schemas/Amount' }
        deposit_percent:
          type: integer
          minimum: 10
          maximum: 100
          description: The part of the total that checkout charges.
        capacity: { $ref: '#/components/schemas/PartySize' }
        booking_mode: { $ref: '#/components/schemas/BookingMode' }
        min_lead_time_min: { type: integer, minimum: 0, maximum: 86400 }
        min_guest_count:
          type: integer
          minimum: 1
          maximum: 500
          description: The guests that a slot needs to run, up to its capacity. Not for group pricing.
        booking_window_days:
          type: integer
          minimum: 1
          maximum: 540
          description: How many days ahead the schedule rules are on sale.
        buffer_min:
          type: integer
          minimum: 0
          maximum: 1440
          description: How long the guide's other slots stay closed after a booked trip ends.
        cancellation_cutoff_hours: { type: integer, minimum: 0, maximum: 2160 }
        lat: { $ref: '#/components/schemas/PinLatitude' }
        lng: { $ref: '#/components/schemas/PinLongitude' }
        meeting_point_name: { type: string, maxLength: 200 }
        meeting_point_directions: { $ref: '#/components/schemas/Note' }
        equipment_notes: { $ref: '#/components/schemas/Note' }
        min_age: { type: integer, minimum: 0, maximum: 99, description: 0 admits every age. }
        difficulty: { type: string, nullable: true, enum: [easy, moderate, challenging, null] }
        languages:
          type: array
          maxItems: 20
          uniqueItems: true
          items: { $ref: '#/components/schemas/Language' }
        questions:
          { type: array, maxItems: 10, items: { $ref: '#/components/schemas/QuestionInput' } }
        waiver_text:
          type: string
          maxLength: 20000
          description: What each guest signs on the guest form. Empty for no waiver.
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
          required:
            - id
            - guide_id
            - price_name
            - price_options
            - included_guest_count
            - extra_guest_cents
            - deposit_percent
            - min_guest_count
            - booking_window_days
            - buffer_min
            - keywords
            - description
            - pricing_unit
            - min_lead_time_min
            - cancellation_cutoff_hours
            - lat
            - lng
            - meeting_point_name
            - meeting_point_directions
            - equipment_notes
            - min_age
            - difficulty
            - languages
            - active
            - schedule_rules
            - questions
            - waiver_text
            - share_url
            - photo_url
            - photos
          properties:
            price_options: { type: array, items: { $ref: '#/components/schemas/PriceOption' } }
            questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
            id: { $ref: '#/components/schemas/Uuid' }
            guide_id: { $ref: '#/components/schemas/Uuid' }
            share_url: { type: string }
            photo_url: { type: string, nullable: true, description: The cover's card image. }
            photos: { type: array, items: { $ref: '#/components/schemas/PackagePhoto' } }
    PackageWithAvailability:
      allOf:
        - { $ref: '#/components/schemas/Package' }
        - type: object
          required: [next_slot, unbookable_reason, upcoming_booking_count]
          properties:
            upcoming_booking_count:
              type: integer
              nullable: true
              description: >-
                The bookings whose clients are told of a new meeting point. Null for anyone but the
                owner.
            next_slot:
              type: object
              nullable: true
              description: The first slot that a client can book.
              required: [local_date, local_time]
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
          required:
            [
              guide,
              rating_avg,
              rating_count,
              reviews,
              is_owner,
              is_deletable,
              has_signed_waivers,
              distance_km,
              time_zone,
              today,
              slots,
              slots_through,
            ]
          properties:
            guide: { $ref: '#/components/schemas/GuideCard' }
            rating_avg:
              type: number
              nullable: true
              description: The package's own rating, or its guide's until it has a review.
            rating_count: { type: integer }
            reviews:
              type: array
              description: The guide's three newest reviews.
              items: { $ref: '#/components/schemas/Review' }
            is_owner: { type: boolean }
            has_signed_waivers: { type: boolean, description: False for anyone but the owner. }
            is_deletable: { type: boolean, description: True for the owner until it is booked. }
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
    PackagePhotoList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackagePhoto' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

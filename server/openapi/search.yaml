paths:
  /packages:
    post:
      operationId: createPackage
      tags: [Catalog]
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
    get:
      operationId: searchPackages
      tags: [Search]
      summary: Search the packages on sale
      description: |
        Packages with more of the words in `q` come first. Among those with as many, the nearest is
        first with `lat` and `lng`. Without them, or inside a map area, the order is relevance: an
        exact title, then matches in the title, keywords or category, then the rest, each group by
        the guide's rating from app bookings. Paging ends after 2,000 rows.
      security: []
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - $ref: '#/components/parameters/SearchLat'
        - $ref: '#/components/parameters/SearchLng'
        - $ref: '#/components/parameters/SearchDate'
        - $ref: '#/components/parameters/SearchPartySize'
        - $ref: '#/components/parameters/SearchYoungestAge'
        - $ref: '#/components/parameters/SearchDifficulty'
        - $ref: '#/components/parameters/SearchLanguage'
        - name: sort
          in: query
          description: >-
            Sorts the first 250 packages from the first match on: those in the map area, or with `lat`
            and `lng` those up to 100 km farther than the first. `date` and `party_size` then filter
            them. `price` is the lowest total for `party_size` first, one
            currency after another. `rating` is the highest `rating_avg` first. `guides` is empty.
          schema: { type: string, enum: [price, rating] }
        - name: north
          in: query
          description: A map area needs all four edges. `west` > `east` crosses the antimeridian.
          schema: { type: number, minimum: -90, maximum: 90 }
        - { name: south, in: query, schema: { type: number, minimum: -90, maximum: 90 } }
        - { name: east, in: query, schema: { type: number, minimum: -180, maximum: 180 } }
        - { name: west, in: query, schema: { type: number, minimum: -180, maximum: 180 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of results.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageSearchPage' }
        default: { $ref: '#/components/responses/Error' }
  /package-clusters:
    get:
      operationId: listPackageClusters
      tags: [Search]
      summary: Group the packages in a map area for markers
      description: >-
        Takes the filters of `searchPackages`, and returns one cluster for each occupied cell of a
        grid of at most 9 rows and 8 columns. `west` > `east` crosses the antimeridian.
      security: []
      parameters:
        - {
            name: north,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PinLatitude' },
          }
        - {
            name: south,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PinLatitude' },
          }
        - {
            name: east,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PinLongitude' },
          }
        - {
            name: west,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PinLongitude' },
          }
        - $ref: '#/components/parameters/SearchText'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - $ref: '#/components/parameters/SearchDate'
        - $ref: '#/components/parameters/SearchPartySize'
        - $ref: '#/components/parameters/SearchYoungestAge'
        - $ref: '#/components/parameters/SearchDifficulty'
        - $ref: '#/components/parameters/SearchLanguage'
      responses:
        '200':
          description: The clusters, the one with the best match first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageClusterList' }
        default: { $ref: '#/components/responses/Error' }
  /packages/{id}/alternatives:
    get:
      operationId: listPackageAlternatives
      tags: [Search]
      summary: List bookable packages by the guides whom this package's guide endorses
      description: Up to 6 packages, the same category first and then the nearest to this one.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: date
          in: query
          description: Only packages with a bookable slot on this date.
          schema: { $ref: '#/components/schemas/Date' }
        - { name: party_size, in: query, schema: { $ref: '#/components/schemas/PartySize' } }
      responses:
        '200':
          description: The alternatives.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackageCardPage' }
        default: { $ref: '#/components/responses/Error' }
  /guides:
    get:
      operationId: searchGuides
      tags: [Search]
      summary: Search guides by name, link or area
      description: |
        Guides with more of the words in `q` come first, then the nearest with `lat` and `lng`, and
        otherwise the best rated. The caller is never listed.
      security: []
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/SearchLat'
        - $ref: '#/components/parameters/SearchLng'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of guides.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideDirectoryPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    SearchDate:
      name: date
      in: query
      description: Only packages with a bookable slot on this date in the guide's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    SearchPartySize:
      name: party_size
      in: query
      description: Only packages with a bookable slot that has this many seats.
      schema: { $ref: '#/components/schemas/PartySize' }
    SearchYoungestAge:
      name: youngest_age
      in: query
      description: Only packages whose `min_age` is at most this.
      schema: { type: integer, minimum: 0, maximum: 99 }
    SearchDifficulty:
      name: difficulty
      in: query
      schema: { type: string, enum: [easy, moderate, challenging] }
    SearchLanguage:
      name: language
      in: query
      description: Only packages that list this language.
      schema: { $ref: '#/components/schemas/Language' }
  schemas:
    PackageCard:
      type: object
      required:
        - id
        - title
        - category
        - price_cents
        - currency
        - pricing_unit
        - price_name
        - price_options
        - included_guest_count
        - extra_guest_cents
        - duration_min
        - capacity
        - booking_mode
        - lat
        - lng
        - guide_name
        - guide_slug
        - area_name
        - rating_avg
        - rating_count
        - photo_url
        - distance_km
        - next_slot
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        price_cents: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        price_name: { type: string }
        price_options: { type: array, items: { $ref: '#/components/schemas/PriceOption' } }
        included_guest_count: { type: integer, nullable: true }
        extra_guest_cents: { $ref: '#/components/schemas/Amount' }
        duration_min: { type: integer }
        capacity: { type: integer }
        booking_mode: { $ref: '#/components/schemas/BookingMode' }
        lat: { type: number }
        lng: { type: number }
        guide_name: { type: string }
        guide_slug: { type: string }
        area_name: { type: string }
        party_total_cents:
          type: integer
          description: >-
            Only in a search with `party_size`: the party's total at the base price, without extras.
        rating_avg:
          type: number
          nullable: true
          description: The package's own rating, or its guide's until it has a review.
        rating_count: { type: integer }
        photo_url: { type: string, nullable: true, description: The cover photo in card size. }
        distance_km: { type: number, nullable: true, description: Null without `lat` and `lng`. }
        next_slot:
          type: object
          nullable: true
          description: The first bookable slot that meets the search's date and party size.
          required: [local_date, local_time]
          properties:
            local_date: { $ref: '#/components/schemas/Date' }
            local_time: { $ref: '#/components/schemas/Time' }
    PackageCardPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackageCard' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PackageSearchPage:
      allOf:
        - $ref: '#/components/schemas/PackageCardPage'
        - type: object
          required: [guides, corrected_q, is_truncated]
          properties:
            guides:
              type: array
              description: On the first page, the nearest guides whose area contains the position.
              items: { $ref: '#/components/schemas/GuideSearchCard' }
            corrected_q:
              type: string
              nullable: true
              description: The text that was searched instead, when a word of `q` was misspelled or unknown.
            is_truncated:
              type: boolean
              description: True on the last page when results remain beyond the 2,000th row, or with `sort` the 250th.
    PackageCluster:
      type: object
      description: Some packages, their mean position, the box around them, and the best one's card.
      required: [package_count, is_truncated, lat, lng, north, south, east, west, card]
      properties:
        package_count: { type: integer }
        is_truncated:
          type: boolean
          description: >-
            True when counting stopped at `package_count`, as it does in an area of over 500
            packages. The box is then the whole cell, and the rest describes the counted packages.
        lat: { type: number }
        lng: { type: number }
        north: { type: number }
        south: { type: number }
        east: { type: number }
        west: { type: number }
        card: { $ref: '#/components/schemas/PackageCard' }
    PackageClusterList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PackageCluster' } }
    GuideSearchCard:
      type: object
      required: [id, slug, display_name, area_name, rating_avg, rating_count, photo_url]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        slug: { type: string }
        display_name: { type: string }
        area_name: { type: string }
        rating_avg: { type: number, nullable: true }
        rating_count: { type: integer }
        photo_url: { type: string, nullable: true }
    GuideDirectoryEntry:
      allOf:
        - $ref: '#/components/schemas/GuideSearchCard'
        - type: object
          required: [distance_km, endorsement_count, is_endorsed]
          properties:
            distance_km: { type: number, nullable: true }
            endorsement_count: { type: integer }
            is_endorsed: { type: boolean, description: Whether the caller endorses this guide. }
    GuideDirectoryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuideDirectoryEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

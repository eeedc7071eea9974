paths:
  /me/waitlist:
    get:
      operationId: listWaitlistEntries
      tags: [Bookings]
      summary: List the slots that the client is waiting for, soonest first
      responses:
        '200':
          description: Every entry, of at most 20.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitlistEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /slots/{id}/waitlist:
    put:
      operationId: joinWaitlist
      tags: [Bookings]
      summary: Wait for seats in a slot that has too few
      description: |
        The client is notified when the party fits, at most once a day. No seat is held, and booking
        the slot ends the wait. Errors: `seats_available`, `slot_unavailable`, `own_package`,
        `waitlist_limit_reached`, and `too_large` on `party_size`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [party_size]
              properties:
                party_size: { $ref: '#/components/schemas/PartySize' }
      responses:
        '204': { description: The client is on the waitlist. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveWaitlist
      tags: [Bookings]
      summary: Stop waiting for a slot
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The client is not on the waitlist. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    WaitlistEntry:
      type: object
      required: [slot, party_size, has_seats, package_title, category, cover_url]
      properties:
        slot: { $ref: '#/components/schemas/Slot' }
        party_size: { type: integer }
        has_seats: { type: boolean, description: The party can book now. }
        package_title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        cover_url: { type: string, nullable: true }
    WaitlistEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WaitlistEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }

paths: {}
components:
  parameters:
    PartySize: { name: party_size, in: query, schema: { $ref: '#/components/schemas/PartySize' } }
    SelectedOptions:
      name: options
      in: query
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SelectedOptions' }
  schemas:
    SelectedOptions:
      type: array
      description: >-
        How many of each price option. A `guest` option is one of `party_size`, and the other guests
        pay the base price. Field errors: `option_unknown`, `guests_exceed_party`, and for a client
        `paying_guest_required`.
      maxItems: 20
      items:
        type: object
        required: [id, quantity]
        properties:
          id: { $ref: '#/components/schemas/PriceOptionId' }
          quantity: { type: integer, minimum: 0, maximum: 500 }
    PriceList:
      type: object
      required:
        - pricing_unit
        - unit_price_cents
        - price_name
        - price_options
        - included_guest_count
        - extra_guest_cents
      properties:
        pricing_unit: { $ref: '#/components/schemas/PricingUnit' }
        unit_price_cents: { $ref: '#/components/schemas/Amount' }
        price_name: { type: string }
        price_options: { type: array, items: { $ref: '#/components/schemas/PriceOption' } }
        included_guest_count: { type: integer, nullable: true }
        extra_guest_cents: { $ref: '#/components/schemas/Amount' }
    PriceItems:
      type: array
      description: The lines of a total, which sum to it.
      items:
        type: object
        required: [kind, option_id, name, quantity, unit_price_cents, amount_cents]
        properties:
          kind:
            type: string
            description: >-
              `base` is the guests at the base price per person, and `group` the price per group. An
              `adjustment` is the difference to a total that the guide typed, and may be negative.
            enum: [base, guest, group, extra_guest, extra, adjustment]
          option_id: { type: string, nullable: true }
          name: { type: string, description: Empty unless the guide named it. }
          quantity: { type: integer }
          unit_price_cents: { type: integer }
          amount_cents: { type: integer }

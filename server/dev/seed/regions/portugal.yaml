currency: EUR
guides:
  - email: ines@trailhand.test
    profile:
      display_name: Inês Carvalho
      slug: ines-carvalho
      phone: '+351912345671'
      area_name: Lisbon, Portugal
      lat: 38.712
      lng: -9.133
      radius_km: 45
      bio: I was born above a bakery in Alfama and trained as a sommelier. Tours in English, Portuguese and French, always with something to taste.
      instagram_url: instagram.com/ines.lisboa
    packages:
      - title: Alfama at dusk, with fado
        category: city
        difficulty: easy
        languages: [en, pt, es]
        keywords: [fado, old town, walking tour, evening]
        description: Wind down through Lisbon's oldest lanes as the lamps come on, stop for ginjinha at a neighbor's window, and end in a tiny tavern where the cook sings fado.
        terms: { duration_min: 180, price_cents: 4250, capacity: 10 }
        schedule: { weekdays: [2, 3, 4, 5, 6], times: ['18:00'] }
        meeting_point: [Miradouro de Santa Luzia, 38.712, -9.13]
      - title: Setúbal vineyards and a long lunch
        category: food
        min_age: 18
        difficulty: easy
        languages: [en, pt, es]
        keywords: [wine, tasting, cheese, lunch]
        description: Cross the river to two family estates, taste moscatel from the barrel, and sit down to grilled fish and Azeitão cheese under the vines. Transport included.
        terms: { duration_min: 420, price_cents: 11500, capacity: 7, booking_mode: request }
        schedule: { weekdays: [0, 5], times: ['09:30'] }
        meeting_point: [Praça do Comércio arch, 38.708, -9.137]
      - title: Lisbon's tiles and viewpoints
        category: city
        keywords: [azulejos, architecture, walking tour]
        description: Five centuries of painted tiles and the four best views in the city, on a route that somehow goes mostly downhill. A warm pastel de nata is included.
        terms: { duration_min: 150, price_cents: 2800, capacity: 12 }
        price_name: Adult
        price_options:
          - { id: child, name: Child, price_cents: 1200, kind: guest }
          - { id: student, name: Student, price_cents: 2000, kind: guest }
        schedule: { weekdays: [1, 2, 3, 4, 6], times: ['10:00'] }
        meeting_point: [Miradouro da Graça, 38.716, -9.131]
  - email: tiago@trailhand.test
    profile:
      display_name: Tiago Mendes
      slug: tiago-mendes
      phone: '+351912345672'
      area_name: Sintra, Portugal
      served_places: [Cascais, Ericeira]
      lat: 38.798
      lng: -9.388
      radius_km: 60
      bio: Mountain guide and former bike racer. Sintra has granite, forest and ocean within ten kilometers, and I've spent fifteen years finding the quiet ways between them.
      website_url: sintraoutside.example.com
    packages:
      - title: Sea cliff climbing at Guia
        category: climbing
        min_age: 14
        difficulty: challenging
        languages: [en, pt]
        keywords: [sport climbing, limestone, sea cliff]
        description: Warm limestone with the Atlantic at your back and routes for every level, from a first climb to a first lead. All equipment is provided.
        terms: { duration_min: 240, price_cents: 7000, capacity: 4 }
        schedule: { weekdays: [0, 2, 6], times: ['09:30'] }
        meeting_point: ['Guia lighthouse, Cascais', 38.696, -9.446]
      - title: Sintra to the sea by e-bike
        category: cycling
        keywords: [e-bike, palaces, coast]
        description: Ride past palaces and mossy convents on forest roads, then coast down to the westernmost point of mainland Europe. The motor takes care of the hills.
        terms: { duration_min: 270, price_cents: 6500, capacity: 8 }
        schedule: { weekdays: [1, 3, 4, 5], times: ['10:00'] }
        meeting_point: [Sintra railway station, 38.799, -9.386]
      - title: Wild beaches of Cabo da Roca
        category: hiking
        keywords: [coast, cliffs, sunset]
        description: Follow fishermen's paths along the cliffs to two beaches that no road reaches, and watch the sun drop into the ocean. Nine kilometers, steep in places.
        terms: { duration_min: 210, price_cents: 3800, capacity: 10 }
        schedule: { weekdays: [0, 3, 6], times: ['15:00'] }
        meeting_point: [Cabo da Roca lighthouse, 38.781, -9.497]
  - email: marta@trailhand.test
    profile:
      display_name: Marta Figueiredo
      slug: marta-figueiredo
      phone: '+351912345673'
      area_name: Sesimbra, Portugal
      lat: 38.444
      lng: -9.101
      radius_km: 50
      bio: Marine biologist and sea kayak coach. I guide in the Arrábida marine park, where I also count seahorses for science.
    packages:
      - title: Arrábida caves by sea kayak
        category: paddling
        min_age: 10
        difficulty: moderate
        languages: [en, pt, fr]
        keywords: [kayak, caves, snorkel, beach]
        description: Paddle beneath white cliffs, slip into sea caves, and land on a cove with water like glass for a swim and a picnic.
        terms: { duration_min: 240, price_cents: 5500, capacity: 8 }
        schedule: { weekdays: [0, 2, 4, 5, 6], times: ['09:30'] }
        meeting_point: [Sesimbra harbor, 38.438, -9.115]
      - title: Flamingos of the Sado estuary
        category: wildlife
        keywords: [birdwatching, flamingos, salt pans]
        description: A slow walk between salt pans and cork oaks, with telescopes for flamingos, spoonbills and ospreys. On a good day we pass fifty species.
        terms: { duration_min: 180, price_cents: 4000, capacity: 8 }
        schedule: { weekdays: [1, 3], times: ['08:00'] }
        meeting_point: [Mourisca tide mill, 38.528, -8.804]
      - title: Beach clean-up and tide pools
        category: other
        keywords: [volunteer, free, family, tide pools]
        description: An hour of picking up what the tide left, then an hour of meeting the octopus, anemones and starfish who live there. Free, and great with children.
        terms: { duration_min: 120, price_cents: 0, capacity: 20 }
        schedule: { weekdays: [6], times: ['15:00'] }
        meeting_point: [Praia do Ouro, 38.443, -9.108]

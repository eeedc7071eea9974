currency: USD
guides:
  - email: kai@trailhand.test
    profile:
      display_name: Kai Kealoha
      slug: kai-kealoha
      phone: '+18085550121'
      area_name: Haleʻiwa, Oʻahu
      lat: 21.593
      lng: -158.103
      radius_km: 40
      bio: North Shore born and raised, and a lifeguard for nine years. I've taught surfers from six to seventy-six, and nearly all of them stood up on the first day.
      instagram_url: instagram.com/kai.surfs
    packages:
      - title: Catch your first wave
        category: ocean
        min_age: 7
        difficulty: easy
        languages: [en, ja]
        keywords: [surf, lesson, beginner, family]
        description: A sheltered bay, a big soft board and a push at just the right moment. Twenty minutes on the sand, then we're in the water until your arms give out. Photos included.
        terms: { duration_min: 120, price_cents: 9500, capacity: 4 }
        schedule: { times: ['08:00', '11:00'] }
        meeting_point: [Puaʻena Point Beach Park, 21.602, -158.105]
        equipment_notes: Swimwear, a towel and reef-safe sunscreen.
      - title: Paddleboard with sea turtles
        category: paddling
        keywords: [sup, river, turtles]
        description: Paddle under the Rainbow Bridge and up the calm Anahulu River, where green sea turtles come to rest in the shade of the mango trees.
        terms: { duration_min: 90, price_cents: 6500, capacity: 8 }
        schedule: { weekdays: [1, 3, 5, 6], times: ['14:00'] }
        meeting_point: [Rainbow Bridge, 21.594, -158.103]
      - title: Private sunset surf coaching
        category: ocean
        keywords: [surf, coaching, video, private]
        description: Ready for green waves? I pick the break for the day's swell, film every ride, and go through the clips with you over shave ice.
        terms:
          {
            duration_min: 150,
            price_cents: 24000,
            capacity: 2,
            pricing_unit: group,
            booking_mode: request,
          }
        schedule: { weekdays: [0, 2, 4], times: ['16:00'] }
        meeting_point: [Chun's Reef, 21.622, -158.08]
  - email: leilani@trailhand.test
    profile:
      display_name: Leilani Souza
      slug: leilani-souza
      phone: '+18085550164'
      area_name: Honolulu, Oʻahu
      served_places: [Waikīkī, Kailua]
      lat: 21.307
      lng: -157.858
      radius_km: 35
      bio: Historian, home cook and fifth-generation Honolulu local. I show people the island that my grandmother showed me.
      website_url: leilaniwalks.example.com
    packages:
      - title: Eat your way through Chinatown
        category: food
        keywords: [street food, market, poke, tasting]
        description: Seven family-run stops, from hand-rolled noodles to poke cut that morning and malasadas still warm from the fryer. Skip breakfast.
        terms: { duration_min: 180, price_cents: 8900, capacity: 10 }
        schedule: { weekdays: [2, 3, 4, 5, 6], times: ['09:30'] }
        meeting_point: [Hawaii Theatre, 21.311, -157.861]
      - title: Royal Honolulu on foot
        category: city
        difficulty: easy
        languages: [en, ja]
        keywords: [history, palace, walking tour]
        description: The story of the Hawaiian Kingdom, told where it happened - the palace, the coral church and the harbor that changed everything. Two flat, shady miles.
        terms: { duration_min: 120, price_cents: 3500, capacity: 14 }
        schedule: { weekdays: [1, 3, 5, 6], times: ['15:00'] }
        meeting_point: [King Kamehameha statue, 21.306, -157.86]
      - title: Mānoa rainforest and waterfall walk
        category: hiking
        keywords: [waterfall, rainforest, plants, family]
        description: Through bamboo and wild ginger to a 150-foot waterfall, with the names, uses and legends of the plants along the way. Muddy, and worth it.
        terms: { duration_min: 180, price_cents: 5500, capacity: 8 }
        schedule: { weekdays: [0, 1], times: ['08:30'] }
        meeting_point: [Mānoa Falls trailhead, 21.333, -157.8]
  - email: tom@trailhand.test
    profile:
      display_name: Tom Nakamura
      slug: captain-tom
      phone: '+18085550187'
      area_name: Waiʻanae, Oʻahu
      lat: 21.449
      lng: -158.197
      radius_km: 50
      bio: Licensed captain with twenty years on the leeward coast. My boat, the Hoku, takes six guests and never more.
    packages:
      - title: Deep sea fishing, whole boat
        category: fishing
        keywords: [marlin, tuna, charter, boat, private]
        description: The bottom drops to 3,000 feet just a mile offshore, so lines are in the water within minutes. We troll for ahi, mahi-mahi and marlin, and you take fillets home.
        terms:
          {
            duration_min: 480,
            price_cents: 115000,
            capacity: 6,
            pricing_unit: group,
            booking_mode: request,
            cancellation_cutoff_hours: 72,
          }
        schedule: { weekdays: [1, 4, 6], times: ['06:00'] }
        meeting_point: ['Waiʻanae harbor, pier B', 21.449, -158.197]
      - title: Whales and dolphins by small boat
        category: wildlife
        keywords: [whale watching, dolphins, boat]
        description: Drift with the engines off and listen to the ocean through our hydrophone. Spinner dolphins live here all year, and humpbacks join them in winter.
        terms: { duration_min: 180, price_cents: 12900, capacity: 6 }
        schedule: { weekdays: [0, 2, 3, 5], times: ['07:30'] }
        meeting_point: ['Waiʻanae harbor, pier B', 21.449, -158.197]
      - title: Snorkel the Mākaha reef
        category: ocean
        keywords: [snorkel, reef, turtles, boat]
        description: Two moorings over lava arches and a turtle cleaning station, with a guide in the water beside you. Gear, fruit and cold drinks are on board.
        terms: { duration_min: 180, price_cents: 10500, capacity: 6 }
        schedule: { weekdays: [0, 2, 3, 5], times: ['12:00'] }
        meeting_point: ['Waiʻanae harbor, pier B', 21.449, -158.197]

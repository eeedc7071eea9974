currency: USD
guides:
  - email: nora@trailhand.test
    profile:
      display_name: Nora Lind
      slug: nora-lind
      phone: '+14065550142'
      area_name: Whitefish, Montana
      served_places: [Columbia Falls, Flathead Valley, Glacier National Park]
      lat: 48.411
      lng: -114.338
      radius_km: 80
      bio: I grew up on the lakes of the Flathead Valley and have guided here for twelve seasons. Small groups, an easy pace and good coffee on the shore. Wilderness First Responder and ACA Level 3 instructor.
      website_url: noralind.example.com
      instagram_url: instagram.com/noralind.guides
      facebook_url: facebook.com/noralind.guides
    packages:
      - title: Emerald Lake by kayak
        category: paddling
        min_age: 6
        difficulty: easy
        languages: [en]
        keywords: [kayak, lake, beginner, family]
        description: Glide across water so clear that you can count the stones ten feet down. We start with a short lesson, follow the shoreline to a waterfall that only boats can reach, and stop on a pebble beach for coffee and huckleberry scones. Stable boats, no experience needed.
        terms: { duration_min: 180, price_cents: 8500, capacity: 6 }
        price_name: Adult
        price_options:
          - { id: child, name: Child, price_cents: 4500, kind: guest }
          - { id: lunch, name: Packed lunch, price_cents: 1400, kind: extra }
        questions:
          - id: experience
            label: Has your party paddled before?
            kind: choice
            choices: [Beginner, Has paddled before]
          - { id: weight, label: Weight for the life jacket, scope: guest, is_required: true }
        waiver_text: |-
          Sample text, not a legal document. A guide pastes their own waiver here.

          I can swim, I will wear my life jacket on the water, and I have told Nora about anything that could affect my safety.
        schedule: { times: ['09:00', '13:00'] }
        meeting_point: [North shore boat ramp, 48.431, -114.357]
        meeting_point_directions: Park in the gravel lot and look for the green trailer. Please arrive 15 minutes early.
        equipment_notes: Layers, sunscreen, a water bottle and shoes that can get wet. Boats, life jackets and dry bags are provided.
      - title: Sunrise ridge hike
        category: hiking
        min_age: 12
        difficulty: challenging
        languages: [en]
        keywords: [sunrise, summit, photography]
        description: Climb through dark larch forest by headlamp and reach the ridge as the first light hits the peaks of Glacier. Five miles and 1,400 feet of gain, with breakfast at the top. I confirm each request after checking the forecast.
        terms:
          {
            duration_min: 180,
            price_cents: 6000,
            capacity: 8,
            min_guest_count: 3,
            booking_mode: request,
          }
        schedule: { weekdays: [0, 2, 4, 6], times: ['05:30'] }
        meeting_point: [Danny On trailhead, 48.481, -114.354]
        meeting_point_directions: Meet at the map board beside the upper parking lot.
        equipment_notes: Hiking boots, a warm jacket, gloves and a liter of water. I bring headlamps and poles.
      - title: Private fly fishing float
        category: fishing
        keywords: [fly fishing, drift boat, trout, private]
        description: A full day on the Flathead River with the drift boat to yourselves. We chase native cutthroat on dry flies, pull over for a hot riverside lunch, and go at whatever pace suits you. One price for up to three anglers, beginners welcome.
        terms:
          {
            duration_min: 480,
            price_cents: 55000,
            capacity: 3,
            pricing_unit: group,
            cancellation_cutoff_hours: 72,
          }
        schedule: { weekdays: [1, 3, 5], times: ['08:00'] }
        meeting_point: [Teakettle fishing access, 48.368, -114.168]
        meeting_point_directions: Just east of the highway bridge in Columbia Falls. I'll be rigging the boat at the ramp.
        equipment_notes: A Montana fishing license, polarized sunglasses and a rain shell. Rods, flies and lunch are included.
  - email: sam@trailhand.test
    profile:
      display_name: Sam Whitaker
      slug: sam-whitaker
      phone: '+14065550118'
      area_name: Bigfork, Montana
      served_places: [Polson, Lakeside, Swan Valley]
      lat: 48.063
      lng: -114.073
      radius_km: 90
      bio: Third-generation fishing guide and retired science teacher. I'll put you on fish, and tell you more about mayflies than you ever asked to know.
      website_url: whitakeronthewater.example.com
    packages:
      - title: Learn to fly fish in a morning
        category: fishing
        min_age: 10
        difficulty: easy
        languages: [en]
        keywords: [fly fishing, lesson, beginner, wading]
        description: An hour of casting on the grass, then three in a gentle side channel of the Swan River. You'll learn to read water, tie on a fly and release a trout safely.
        terms: { duration_min: 240, price_cents: 14000, capacity: 4, buffer_min: 60 }
        schedule: { weekdays: [0, 2, 4, 5, 6], times: ['08:00'] }
        meeting_point: [Sliter Park footbridge, 48.06, -114.071]
        equipment_notes: A fishing license, a hat and sunglasses. Waders and rods are provided.
      - title: Flathead Lake trout charter
        category: fishing
        keywords: [boat, lake trout, charter, private]
        description: Troll the deep shelves of the West's largest natural freshwater lake from a heated 24-foot cabin boat. We clean and bag your catch back at the dock.
        terms:
          {
            duration_min: 300,
            price_cents: 62000,
            included_guest_count: 2,
            extra_guest_cents: 10000,
            deposit_percent: 50,
            booking_window_days: 365,
            capacity: 5,
            pricing_unit: group,
            min_lead_time_min: 720,
          }
        schedule: { weekdays: [1, 3, 5, 6], times: ['13:00'] }
        meeting_point: ['Bigfork marina, slip 14', 48.061, -114.081]
      - title: Swan River canoe at dusk
        category: paddling
        min_age: 4
        difficulty: easy
        languages: [en]
        keywords: [canoe, sunset, beavers, family]
        description: Two quiet hours on flat water while the beavers start their shift. Cedar canoes, wool blankets and hot cider on the way home.
        terms: { duration_min: 120, price_cents: 5500, capacity: 8, booking_window_days: 365 }
        schedule:
          weekdays: [0, 2, 4]
          times: ['17:00']
          season: { valid_from: '2026-05-01', valid_to: '2026-10-31', repeats_yearly: true }
        meeting_point: [Swan River bridge, 48.076, -114.004]
  - email: maya@trailhand.test
    profile:
      display_name: Maya Okafor
      slug: maya-okafor
      phone: '+14065550173'
      area_name: West Glacier, Montana
      lat: 48.495
      lng: -113.981
      radius_km: 70
      bio: Wildlife biologist turned guide. I spent eight years tracking wolverines in Glacier, and I still can't walk past a footprint without kneeling down.
      instagram_url: instagram.com/maya.tracks
    packages:
      - title: Elk and wolves at first light
        category: wildlife
        keywords: [elk, wolves, safari, photography]
        description: We drive the North Fork before dawn, set up spotting scopes over the meadows, and let the valley wake up around us. Expect elk and eagles, and with luck a wolf pack on the move.
        terms: { duration_min: 240, price_cents: 12000, capacity: 6 }
        schedule: { times: ['06:00'] }
        meeting_point: [Apgar Visitor Center, 48.523, -113.988]
        equipment_notes: Your warmest clothes. Binoculars, scopes and breakfast are provided.
      - title: Avalanche Lake and the old cedars
        category: hiking
        min_age: 6
        difficulty: moderate
        languages: [en, fr]
        keywords: [glacier, waterfall, forest, family]
        description: Walk among 500-year-old cedars, then follow a turquoise gorge to a lake ringed by waterfalls. Six easy miles with plenty of stops for tracks, birds and lunch.
        terms: { duration_min: 300, price_cents: 7500, capacity: 10 }
        schedule: { weekdays: [0, 3, 5, 6], times: ['11:00'] }
        meeting_point: [Trail of the Cedars trailhead, 48.68, -113.819]
      - title: Dark sky night by the campfire
        category: other
        keywords: [stargazing, telescope, campfire, night]
        description: Glacier has some of the darkest skies in the country. See Saturn's rings through a 12-inch telescope, learn the constellations, and warm up with cocoa by the fire.
        terms: { duration_min: 150, price_cents: 4500, capacity: 12 }
        schedule: { weekdays: [4, 5, 6], times: ['20:30'] }
        meeting_point: [Lake McDonald picnic area, 48.528, -113.984]
  - email: erik@trailhand.test
    profile:
      display_name: Erik Halvorsen
      slug: erik-halvorsen
      phone: '+14065550199'
      area_name: Kalispell, Montana
      lat: 48.196
      lng: -114.313
      radius_km: 120
      bio: Certified rock and ski guide. Whether it's your first time in a harness or your hundredth day on skins, the plan is the same - come home tired and happy.
      facebook_url: facebook.com/halvorsen.mountain
    packages:
      - title: First day of backcountry skiing
        category: snow
        min_age: 16
        difficulty: challenging
        languages: [en, 'no']
        keywords: [ski touring, powder, avalanche safety]
        description: Leave the lifts behind. Learn to skin, use a beacon and pick a safe line, then earn two long runs through untracked glades. For confident resort skiers.
        terms:
          {
            duration_min: 420,
            price_cents: 21000,
            capacity: 4,
            booking_mode: request,
            cancellation_cutoff_hours: 48,
          }
        schedule: { weekdays: [0, 3, 6], times: ['08:00'] }
        meeting_point: [Canyon Creek trailhead, 48.459, -114.144]
        equipment_notes: Touring skis or a splitboard, and lunch. Beacon, shovel and probe are provided.
      - title: Rock climbing for beginners
        category: climbing
        min_age: 8
        difficulty: moderate
        languages: [en, 'no']
        keywords: [top rope, lesson, beginner]
        description: Sunny, low-angle rock five minutes from the car. You'll learn to tie in, belay and trust your feet, and most people top out on four routes by lunch.
        terms: { duration_min: 240, price_cents: 11000, capacity: 5 }
        schedule: { weekdays: [1, 4, 5], times: ['09:00'] }
        meeting_point: [Kila Crags pullout, 48.11, -114.474]
      - title: Whitefish Trail by mountain bike
        category: cycling
        min_age: 12
        difficulty: moderate
        languages: [en, 'no']
        keywords: [mountain bike, singletrack, forest]
        description: Fourteen miles of smooth singletrack past hidden lakes and overlooks, with coaching on corners as we go. Full-suspension bike and helmet included.
        terms: { duration_min: 180, price_cents: 9500, capacity: 6 }
        schedule: { weekdays: [1, 2, 4, 5], times: ['14:00'] }
        meeting_point: [Lion Mountain trailhead, 48.409, -114.385]

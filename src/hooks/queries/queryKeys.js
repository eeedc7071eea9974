/**
 * The key of every query. A key's first element is its resource, the unit of invalidation. The
 * offline copy stores keys, so changing a persisted one discards its saved data.
 */
export const queryKeys = {
  accounts: {
    currentUser: ['me'],
    deletionBlockers: ['deletionBlockers'],
  },
  safety: {
    blockedUsers: ['blockedUsers'],
  },
  catalog: {
    guides: ['guides'],
    ownProfile: ['guideProfile', 'own'],
    slugAvailability: (slug) => ['slugs', slug],
    pinTimeZone: (pin) => ['guideProfile', 'timeZone', pin],
    timeZones: ['timeZones'],
    ownPackages: ['packages', 'own'],
    currencies: ['currencies'],
    editedPackage: (packageId) => ['packages', 'editor', packageId],
    publicGuide: (slug, viewerId) => ['guides', 'profile', slug, viewerId],
    packageDetail: (packageId, date, userId) => ['packages', 'detail', packageId, date, userId],
  },
  search: {
    guideDirectory: (params) => ['guides', 'directory', params],
    results: (params, userId) => ['search', params, userId],
    clusters: (params, userId) => ['search', 'clusters', params, userId],
    alternatives: (packageId, filters) => ['search', 'alternatives', packageId, filters],
  },
  schedule: {
    packageSlots: (packageId, from) => ['slots', 'package', packageId, from],
    waitlist: ['slots', 'waitlist'],
    guideSlot: (slotId) => ['slots', 'guide', slotId],
    week: (from) => ['calendar', 'week', from],
    // No change invalidates these. The week's agenda says which to load again.
    guestLists: ['guestLists'],
    guestList: (slotId) => ['guestLists', slotId],
    month: (month) => ['calendar', 'month', month],
    bookedDates: (from) => ['calendar', 'bookedDates', from],
    dayCancellation: (localDate, includeUnderWay) => [
      'calendar',
      'cancellation',
      localDate,
      includeUnderWay,
    ],
    calendarFeed: ['calendarFeed'],
  },
  bookings: {
    detail: (bookingId) => ['bookings', 'detail', bookingId],
    clientList: ['bookings', 'client'],
    guideSearch: (q) => ['bookings', 'guide', { q }],
    requests: ['bookings', 'requests'],
    quote: (slotId, selection, userId) => ['slots', 'quote', slotId, selection, userId],
    checkoutsInProgress: ['bookings', 'checkoutsInProgress'],
    entrySlots: (packageId, params) => ['slots', 'entry', packageId, params],
    entryPrice: (packageId, params) => ['packages', 'entryPrice', packageId, params],
    moveTargets: (bookingId) => ['slots', 'moveTargets', bookingId],
    changePreview: (bookingId, change) => ['bookings', 'changePreview', bookingId, change],
  },
  handovers: {
    detail: (handoverId) => ['handovers', 'detail', handoverId],
    open: (bookingId) => ['handovers', 'open', bookingId],
    options: (subject) => ['handovers', 'options', subject],
  },
  payments: {
    sales: (range) => ['sales', 'payments', range],
    dueBookings: ['sales', 'due'],
    refundPreview: (bookingId, params) => ['sales', 'refundPreview', bookingId, params],
    dates: (params) => ['paymentDates', params],
  },
  reviews: {
    unreviewedBookings: ['reviews', 'unreviewedBookings'],
    guideList: (slug, filters) => ['reviews', 'guide', slug, filters],
    ownList: (rating) => ['reviews', 'own', rating],
    endorsers: (slug) => ['guides', 'endorsers', slug],
    ownLists: ['reviews', 'own'],
    eligibility: (subject, viewerId) => ['reviews', 'eligibility', subject, viewerId],
  },
  notifications: {
    list: (role) => ['notifications', 'list', role],
    inboxCounts: (role) => ['notifications', 'counts', role],
    allInboxCounts: ['notifications', 'counts'],
  },
  messages: {
    all: ['messages'],
    conversations: (role) => ['messages', 'conversations', role],
    conversationLists: ['messages', 'conversations'],
    conversation: (subject) => ['messages', 'conversation', subject],
  },
  clients: {
    list: (q) => ['clients', 'list', { q }],
    matches: (q) => ['clients', 'matches', q],
    detail: (clientId) => ['clients', 'detail', clientId],
    history: (clientId) => ['bookings', 'history', clientId],
    channels: ['clients', 'channels'],
    imports: ['clients', 'imports'],
    importPreview: (importId) => ['importPreview', importId],
  },
  device: {
    pushPermission: ['pushPermission'],
    locationPermission: ['device', 'locationPermission'],
    position: ['device', 'position'],
  },
};

/** The resources to refetch after each kind of change. */
export const affectedResources = {
  booking: [
    'handovers',
    'bookings',
    'calendar',
    'slots',
    'sales',
    'packages',
    'search',
    'notifications',
    'messages',
    'clients',
  ],
  profile: ['me', 'guideProfile', 'guides', 'packages', 'slots', 'calendar'],
  package: ['packages', 'slots', 'calendar', 'search', 'guides', 'guideProfile', 'importPreview'],
  reviewInvite: ['reviews', 'bookings', 'calendar', 'sales'],
  review: ['reviews', 'guides', 'guideProfile', 'bookings', 'packages', 'search'],
  userBlock: [
    'handovers',
    'blockedUsers',
    'search',
    'packages',
    'guides',
    'reviews',
    'bookings',
    'messages',
    'notifications',
  ],
};

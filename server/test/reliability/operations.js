import { loadApiSpec } from '../../src/middleware/validation.js';
import { buildPackageInput, buildProfileInput } from '../support/catalogFactories.js';

const spec = loadApiSpec();

export function resolveReference(node) {
  if (!node?.$ref) return node;
  const keys = node.$ref.split('/').slice(1);
  return resolveReference(keys.reduce((parent, key) => parent[key], spec));
}

/** Every operation of openapi.yaml. */
export const OPERATIONS = Object.entries(spec.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    path,
    method,
    isPublic: operation.security?.length === 0,
  })),
);

const RANGE = { from: '2027-02-01', to: '2027-02-28' };
const POSITION = { lat: 48.4, lng: -114.3 };

/**
 * A valid request for each operation that names the marketplace's private resource. Only `owner`
 * (the guide by default) may send it.
 */
export const OWNED_REQUESTS = {
  createBooking: (fixture) => ({
    owner: fixture.client,
    body: { checkout_id: fixture.checkout.id },
  }),
  getBooking: (fixture) => ({ id: fixture.confirmed.id }),
  changeBooking: (fixture) => ({
    id: fixture.confirmed.id,
    body: { party_size: 1, expected_amount_cents: 5000 },
  }),
  previewBookingChange: (fixture) => ({ id: fixture.confirmed.id, query: { party_size: 1 } }),
  listBookingSlots: (fixture) => ({ id: fixture.confirmed.id }),
  listEntrySlots: (fixture) => ({ id: fixture.tripPackage.id, query: { from: RANGE.from } }),
  getEntryPrice: (fixture) => ({ id: fixture.tripPackage.id, query: { party_size: 2 } }),
  approveBooking: (fixture) => ({ id: fixture.pending.id }),
  declineBooking: (fixture) => ({ id: fixture.pending.id, body: {} }),
  withdrawBooking: (fixture) => ({ owner: fixture.client, id: fixture.pending.id }),
  rescheduleBooking: (fixture) => ({
    id: fixture.confirmed.id,
    body: { slot_id: fixture.freeSlot.id },
  }),
  cancelBooking: (fixture) => ({ id: fixture.confirmed.id, body: {} }),
  previewRefund: (fixture) => ({ id: fixture.confirmed.id, query: { amount_cents: 1 } }),
  getPaymentDates: (fixture) => ({ query: { booking_id: fixture.confirmed.id } }),
  refundBooking: (fixture) => ({ id: fixture.confirmed.id, body: { amount_cents: 1 } }),
  recordPayment: (fixture) => ({ id: fixture.outside.id, body: { amount_cents: 1 } }),
  writeOffBooking: (fixture) => ({ id: fixture.outside.id, body: { amount_cents: 1 } }),
  undoWriteOff: (fixture) => ({ id: fixture.outside.id }),
  createPaymentRequest: (fixture) => ({ id: fixture.outside.id, body: { amount_cents: 1 } }),
  createBookingCheckout: (fixture) => ({
    owner: fixture.client,
    id: fixture.completed.id,
    body: { amount_cents: 500, purpose: 'tip' },
  }),
  setAttendance: (fixture) => ({ id: fixture.confirmed.id, body: { attendance: 'checked_in' } }),
  removeBookingGuest: (fixture) => ({ id: fixture.confirmed.id, guestId: fixture.guestForm.id }),
  confirmBookingGuests: (fixture) => ({ id: fixture.confirmed.id }),
  exportBookingCalendar: (fixture) => ({ owner: fixture.client, id: fixture.confirmed.id }),
  createSlot: (fixture) => ({
    id: fixture.tripPackage.id,
    body: { local_date: '2027-02-20', local_time: '09:00' },
  }),
  getSlot: (fixture) => ({ id: fixture.confirmed.slot_id }),
  updateSlot: (fixture) => ({ id: fixture.confirmed.slot_id, body: { capacity: 9 } }),
  sendSlotMessage: (fixture) => ({
    id: fixture.confirmed.slot_id,
    body: { message: 'Bring a hat' },
  }),
  runSlot: (fixture) => ({ id: fixture.confirmed.slot_id }),
  cancelSlot: (fixture) => ({ id: fixture.confirmed.slot_id, body: {} }),
  deleteTimeBlock: (fixture) => ({ id: fixture.timeBlock.id }),
  updatePackage: (fixture) => ({ id: fixture.tripPackage.id, body: { title: 'Renamed' } }),
  deletePackage: (fixture) => ({ id: fixture.unbookedPackage.id }),
  duplicatePackage: (fixture) => ({ id: fixture.tripPackage.id }),
  addPackagePhoto: (fixture) => ({ id: fixture.tripPackage.id, photo: fixture.photoBytes }),
  deletePackagePhoto: (fixture) => ({ id: fixture.tripPackage.id, photoId: fixture.photo.id }),
  reorderPackagePhotos: (fixture) => ({
    id: fixture.tripPackage.id,
    body: { photo_ids: [fixture.photo.id] },
  }),
  markNotificationRead: (fixture) => ({ id: fixture.notification.id }),
  listMessages: (fixture) => ({ id: fixture.conversation.id }),
  sendMessage: (fixture) => ({ id: fixture.conversation.id, body: { text: 'By the ramp' } }),
  startConversation: (fixture) => ({ body: { booking_id: fixture.confirmed.id, text: 'Hello' } }),
  lookUpConversation: (fixture) => ({ query: { booking_id: fixture.confirmed.id } }),
  addConversationBooking: (fixture) => ({
    id: fixture.conversation.id,
    body: { slot_id: fixture.freeSlot.id, client_name: 'Jo', party_size: 1, amount_cents: 100 },
  }),
  getReviewEligibility: (fixture) => ({ owner: fixture.client, id: fixture.completed.id }),
  reviewBooking: (fixture) => ({
    owner: fixture.client,
    id: fixture.completed.id,
    body: { rating: 5 },
  }),
  replyToReview: (fixture) => ({ id: fixture.review.id, body: { text: 'Thank you' } }),
  inviteBookingClient: (fixture) => ({ id: fixture.completed.id }),
  redeemReviewInvite: (fixture) => ({
    owner: fixture.client,
    token: fixture.inviteToken,
    body: { rating: 5 },
  }),
  getHandoverOptions: (fixture) => ({ query: { booking_id: fixture.confirmed.id } }),
  offerBookings: (fixture) => ({
    body: { receiver_id: fixture.offered.receiver.id, booking_ids: [fixture.confirmed.id] },
  }),
  getHandover: (fixture) => ({ id: fixture.offered.handover.id }),
  acceptHandover: ({ offered }) => ({
    owner: offered.receiver,
    id: offered.handover.id,
    body: { slot_id: offered.receiverSlot.id, amount_cents: 9000 },
  }),
  declineHandover: (fixture) => ({ owner: fixture.client, id: fixture.accepted.handover.id }),
  withdrawHandover: (fixture) => ({ id: fixture.offered.handover.id }),
  createHandoverCheckout: (fixture) => ({
    owner: fixture.client,
    id: fixture.accepted.handover.id,
    body: { expected_amount_cents: 9000 },
  }),
  createOutsideBooking: (fixture) => ({
    body: { slot_id: fixture.freeSlot.id, client_name: 'Ana', party_size: 1, amount_cents: 100 },
  }),
  getClient: (fixture) => ({ id: fixture.outside.client_record_id }),
  updateClient: (fixture) => ({ id: fixture.outside.client_record_id, body: { note: 'Vegan' } }),
  mergeClients: (fixture) => ({
    id: fixture.outside.client_record_id,
    body: { duplicate_id: fixture.clientRecord.id },
  }),
  eraseClient: (fixture) => ({ id: fixture.clientRecord.id }),
  getImport: (fixture) => ({ id: fixture.importDraft.id }),
  updateImport: (fixture) => ({ id: fixture.importDraft.id, body: { date_order: 'day_first' } }),
  commitImport: (fixture) => ({ id: fixture.importDraft.id }),
  deleteImport: (fixture) => ({ id: fixture.importDraft.id }),
  updateOutsideBooking: (fixture) => ({ id: fixture.outside.id, body: { client_name: 'Eli M' } }),
};

/**
 * A valid request for each operation that is public, or acts on the caller's own account. It must
 * reveal nothing private about the marketplace's guide and client.
 */
export const SHARED_REQUESTS = {
  getHealth: () => ({}),
  requestSignInCode: (fixture) => ({ body: { email: fixture.client.email } }),
  signInWithCode: (fixture) => ({ body: { email: fixture.client.email, code: '1' } }),
  signInWithPassword: (fixture) => ({
    body: { email: fixture.client.email, password: 'wrong horse' },
  }),
  getAccount: () => ({}),
  updateAccount: () => ({ body: { display_name: 'Eve' } }),
  setPassword: () => ({ body: { password: 'correct horse' } }),
  getQuote: (fixture) => ({ id: fixture.freeSlot.id }),
  listCheckoutsInProgress: () => ({}),
  createCheckout: (fixture) => ({
    owner: fixture.client,
    body: { slot_id: fixture.freeSlot.id, party_size: 1, expected_amount_cents: 5000 },
  }),
  listBookings: () => ({ query: { role: 'guide' } }),
  getCalendar: () => ({ query: RANGE }),
  listHandovers: (fixture) => ({ query: { booking_id: fixture.accepted.booking.id } }),
  listWaitlistEntries: () => ({}),
  joinWaitlist: (fixture) => ({ id: fixture.confirmed.slot_id, body: { party_size: 10 } }),
  leaveWaitlist: (fixture) => ({ id: fixture.confirmed.slot_id }),
  getAgenda: () => ({ query: RANGE }),
  getCalendarMonth: () => ({ query: { month: '2027-02' } }),
  listBookedDates: () => ({ query: RANGE }),
  getDayCancellation: () => ({ date: '2027-02-10' }),
  cancelDay: () => ({ date: '2027-02-10', body: {} }),
  createTimeBlock: () => ({ body: { start_date: '2027-02-10', end_date: '2027-02-10' } }),
  getOwnGuideProfile: () => ({}),
  saveGuideProfile: () => ({ body: buildProfileInput() }),
  setProfilePhoto: (fixture) => ({ photo: fixture.photoBytes }),
  deleteProfilePhoto: () => ({}),
  markLinkShared: () => ({}),
  checkSlug: () => ({ query: { slug: 'nora-lind' } }),
  listTimeZones: () => ({}),
  lookUpTimeZone: () => ({ query: POSITION }),
  startPayoutOnboarding: () => ({}),
  listCurrencies: () => ({}),
  listOwnPackages: () => ({}),
  createPackage: () => ({ body: buildPackageInput() }),
  searchPackages: () => ({ query: POSITION }),
  listPackageClusters: () => ({ query: { north: 49, south: 48, east: -114, west: -115 } }),
  searchGuides: () => ({ query: POSITION }),
  getPackage: (fixture) => ({ id: fixture.tripPackage.id, query: POSITION }),
  listPackageSlots: (fixture) => ({ id: fixture.tripPackage.id, query: RANGE }),
  listPackageAlternatives: (fixture) => ({ id: fixture.tripPackage.id }),
  listNotifications: () => ({}),
  markAllNotificationsRead: () => ({}),
  listConversations: () => ({}),
  getInboxCounts: () => ({}),
  registerDeviceToken: () => ({ body: { token: 'device-1', platform: 'ios' } }),
  getCalendarFeed: () => ({}),
  createCalendarFeed: () => ({}),
  revokeCalendarFeed: () => ({}),
  // The feed's token is its only credential, so the test tries a wrong one.
  exportCalendarFeed: () => ({ token: 'wrong-token' }),
  getGuide: (fixture) => ({ slug: fixture.guide.slug }),
  listGuideReviews: (fixture) => ({ slug: fixture.guide.slug }),
  endorseGuide: (fixture) => ({ slug: fixture.guide.slug }),
  withdrawEndorsement: (fixture) => ({ slug: fixture.guide.slug }),
  listGuideEndorsers: (fixture) => ({ slug: fixture.guide.slug }),
  removeEndorser: (fixture) => ({ id: fixture.guide.id }),
  listOwnReviews: () => ({}),
  listUnreviewedBookings: () => ({}),
  inviteByPhone: (fixture) => ({ body: { phone: fixture.client.phone } }),
  getReviewInvite: (fixture) => ({ token: fixture.inviteToken }),
  createReport: (fixture) => ({
    body: {
      target_type: 'review',
      target_id: fixture.review.id,
      reason: 'other',
      details: 'Untrue',
    },
  }),
  blockUser: (fixture) => ({ id: fixture.client.id }),
  listBlockedUsers: () => ({}),
  unblockUser: (fixture) => ({ id: fixture.client.id }),
  getSales: () => ({ query: RANGE }),
  listDueBookings: () => ({}),
  exportWaivers: (fixture) => ({ query: { package_id: fixture.tripPackage.id } }),
  exportSales: () => ({ query: RANGE }),
  listClients: () => ({ query: { q: 'Eli' } }),
  exportClients: () => ({}),
  listChannels: () => ({}),
  createImport: () => ({ file: Buffer.from('Name\nAna Reyes') }),
  listImports: () => ({}),
  getHomePage: () => ({}),
  getGuidePage: (fixture) => ({ slug: fixture.guide.slug }),
  getPackagePage: (fixture) => ({ id: fixture.tripPackage.id }),
  getReviewInvitePage: (fixture) => ({ token: fixture.inviteToken }),
  getBookingPage: (fixture) => ({ id: fixture.confirmed.id }),
  getPaymentReturnPage: () => ({}),
  getPayoutReturnPage: () => ({}),
  getPrivacyPage: () => ({}),
  getTermsPage: () => ({}),
  getSupportPage: () => ({}),
  getAppleAppSiteAssociation: () => ({}),
  getAndroidAssetLinks: () => ({}),
  getDeletionBlockers: () => ({}),
  deleteAccount: () => ({}),
  signOut: () => ({}),
};

export function buildRequest(operation, marketplace) {
  const build = OWNED_REQUESTS[operation.operationId] ?? SHARED_REQUESTS[operation.operationId];
  return { owner: marketplace.guide, ...build(marketplace) };
}

/** The request's other keys fill the path's parameters. */
export function sendRequest(api, { method, path }, request) {
  const url = path.replaceAll(/{(\w+)}/g, (match, name) => encodeURIComponent(request[name]));
  if (request.photo) return api[method](url).attach('photo', request.photo, 'photo.jpg');
  if (request.file) return api[method](url).attach('file', request.file, 'clients.csv');
  return api[method](url, method === 'get' ? request.query : request.body);
}

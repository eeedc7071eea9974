const { createBookedOffer } = require('./bookingSteps');
const { createGuide, createPackage } = require('./factories');

/** `createBookedOffer` with an endorsed `receiver` and their `receiverPackage`. */
async function createOfferWithReceiver(api, packageFields) {
  const offer = await createBookedOffer(api);
  const receiver = await createGuide(api, { name: 'Sam Whitaker' });
  const receiverPackage = await createPackage(receiver, {
    title: 'Wade fishing on the Gallatin',
    ...packageFields,
  });
  await offer.guide.put(`/guides/${receiver.profile.slug}/endorsement`);
  return { ...offer, receiver, receiverPackage };
}

async function offerBooking({ guide, receiver, booking }) {
  const input = { receiver_id: (await receiver.get('/me')).id, booking_ids: [booking.id] };
  return (await guide.post('/handovers', input)).items[0];
}

/** Accepts for $90, at the time of the original trip. */
function acceptHandover({ receiver, receiverPackage, slot }, handover) {
  return receiver.post(`/handovers/${handover.id}/accept`, {
    package_id: receiverPackage.id,
    local_date: slot.local_date,
    local_time: slot.local_time,
    amount_cents: 9000,
  });
}

module.exports = { acceptHandover, createOfferWithReceiver, offerBooking };

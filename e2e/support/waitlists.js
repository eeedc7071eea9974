const { createBookedOffer } = require('./bookingSteps');
const { createBooking } = require('./factories');

/** `createBookedOffer` whose first slot a second booking of 2 has filled. */
async function createFullOffer(api) {
  const offer = await createBookedOffer(api);
  await createBooking(await api.createUser({ name: 'Tom Beck' }), { slot: offer.slot });
  return offer;
}

async function createWaitingClient(api, slot, partySize) {
  const client = await api.createUser();
  await client.put(`/slots/${slot.id}/waitlist`, { party_size: partySize });
  return client;
}

module.exports = { createFullOffer, createWaitingClient };

const { getDateFromToday } = require('./dates');

/** Invites the client of a past outside trip, and returns the invite with the `path` of its link. */
async function createPhoneInvite(guide, packageId, { phone = '+14065550142', daysAgo = 70 } = {}) {
  const invite = await guide.post('/review-invites', {
    phone,
    trip: {
      client_name: 'Ida Berg',
      package_id: packageId,
      local_date: getDateFromToday(-daysAgo),
      local_time: '09:00',
    },
  });
  return { ...invite, path: new URL(invite.url).pathname };
}

module.exports = { createPhoneInvite };

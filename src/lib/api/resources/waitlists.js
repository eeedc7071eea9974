import { apiClient } from '../client';

/** @typedef {import('../types').components['schemas']['WaitlistEntryList']} WaitlistEntryList */

/** @returns {Promise<WaitlistEntryList>} */
export function listWaitlistEntries() {
  return apiClient.get('/me/waitlist');
}

export function joinWaitlist({ slotId, partySize }) {
  return apiClient.put(`/slots/${slotId}/waitlist`, { party_size: partySize });
}

export function leaveWaitlist(slotId) {
  return apiClient.delete(`/slots/${slotId}/waitlist`);
}

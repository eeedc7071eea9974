/**
 * Why a handover ended, as one sentence for the reader's `role`.
 * @param {{ role: 'sender' | 'receiver' | 'client', sender: string, receiver: string }} parties
 */
export function describeHandoverEnd(reason, { role, sender, receiver }) {
  const senderName = role === 'sender' ? 'You' : sender;
  const receiverName = role === 'receiver' ? 'You' : receiver;
  return {
    withdrawn: `${senderName} withdrew the offer.`,
    declined_by_receiver: `${receiverName} declined the offer.`,
    declined_by_client: `${role === 'client' ? 'You' : 'The guest'} declined the new trip.`,
    expired: 'The time to answer ran out.',
    booking_cancelled: 'The original booking was cancelled.',
    booking_changed: 'The original booking was changed.',
    slot_changed: `${receiverName} moved or cancelled the new trip.`,
    unavailable: 'This handover is no longer possible.',
  }[reason];
}

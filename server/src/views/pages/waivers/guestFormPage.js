const TITLES_BY_KIND = {
  waiver: 'Sign the waiver',
  guest_questions: 'A few details for your guide',
  booking_questions: 'A few details for your guide',
};

const OUTCOMES = {
  closed: {
    icon: 'calendar-x',
    title: 'This form is closed',
    text: 'The trip is over or no longer booked. Ask the person who sent you the link.',
  },
  complete: {
    icon: 'circle-check',
    title: 'Nothing left to fill in',
    text: 'Your guide has what they need from this party. If you’re coming in someone else’s place, ask the guide to take that person off the list.',
  },
  sentLast: {
    icon: 'circle-check',
    title: 'Thanks, you’re all set',
    text: 'Your guide now has what they need from everyone in your party.',
  },
  sent: {
    icon: 'circle-check',
    title: 'Thanks, your guide has it',
    text: 'Each guest needs their own form. Fill in the next one, or pass the link on.',
    actionLabel: 'Add another guest',
  },
};

function getOutcome(status, isSent) {
  if (status === 'open') return isSent ? OUTCOMES.sent : null;
  return status === 'complete' && isSent ? OUTCOMES.sentLast : OUTCOMES[status];
}

/** @param guestForm The result of getGuestForm. A page with an `outcome` shows no form. */
export function buildGuestFormPage(guestForm, { path, isSent }) {
  const outcome = getOutcome(guestForm.status, isSent);
  return {
    title: outcome?.title ?? TITLES_BY_KIND[guestForm.kind],
    description: 'A short form that your guide needs before the trip.',
    guestForm,
    outcome,
    formPath: path,
  };
}

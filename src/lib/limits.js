// The API's input limits that more than one form applies. server/openapi.yaml defines them.

export const MAX_NAME_LENGTH = 100;
/** For a note, a message, a review, a reply or a report. */
export const MAX_NOTE_LENGTH = 1000;
export const MAX_CAPACITY = 500;
export const MAX_AMOUNT_CENTS = 2_000_000_000;
export const MAX_OPTION_QUANTITY = 500;

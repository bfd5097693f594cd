export const MAX_MESSAGE_LENGTH = 4000;
/** Unread messages are counted up to here. */
export const MOST_UNREAD = 100;

import { MINUTE } from "../time/days";

// Apart from the schemas, so that the app's start-up can read them without loading zod.

export const MAX_MESSAGE_LENGTH = 4000;
/** Unread messages and notifications are counted up to here. */
export const MOST_UNREAD = 100;
/** The longest that a poll for notifications is held. */
export const POLL_SECONDS = 30;
/** Of a saved scenario that has never been edited. */
export const FIRST_REVISION = "0";

/** How long a sign-in code works, in milliseconds. */
export const CODE_LIFE = 10 * MINUTE;
/** How long the second step of a sign-in waits, which may include installing an authenticator app. */
export const SECOND_STEP_LIFE = 30 * MINUTE;

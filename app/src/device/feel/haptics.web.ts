import type { Outcome } from "./haptics";

/** A browser has only a buzz, which is no light touch. */
export function haptic(_outcome: Outcome): void {}

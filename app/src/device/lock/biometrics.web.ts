import type { Unlocking } from "./biometrics";

/** A browser has no passcode to ask for. */
export const CAN_LOCK: boolean = false;

export async function askOwner(): Promise<Unlocking> {
    return "no-passcode";
}

export async function hideFromSwitcher(): Promise<void> {}

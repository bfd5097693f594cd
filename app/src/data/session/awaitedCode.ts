import { CODE_LIFE, SECOND_STEP_LIFE } from "@mortgage/core/api/limits";
import { create } from "zustand";
import { DEVICE, loadStored, removeStored, saveStored } from "../storage/storage";

/** A sign-in that waits for a code. The app may be killed while its user is in the mail or an authenticator. */
export type AwaitedCode =
    | {
          email: string;
          sendsMail: boolean;
          /** The invite's link, if one opened the app. */
          link: string | null;
      }
    | { ticket: string };

/** Set while a staff sign-in is at its second step. */
export const useSecondStep = create<{ ticket: string | null }>(() => ({ ticket: null }));

export function keepAwaitedCode(awaited: AwaitedCode): Promise<boolean> {
    return saveStored(DEVICE, "awaitedCode", { ...awaited, sentAt: Date.now() });
}

export function forgetAwaitedCode(): Promise<void> {
    return removeStored(DEVICE, "awaitedCode").catch(() => {});
}

export async function loadAwaitedCode(): Promise<AwaitedCode | undefined> {
    const kept = await loadStored<AwaitedCode & { sentAt: number }>(DEVICE, "awaitedCode").catch(
        () => undefined,
    );
    if (!kept) return undefined;
    if (Math.abs(Date.now() - kept.sentAt) < ("ticket" in kept ? SECOND_STEP_LIFE : CODE_LIFE))
        return kept;
    await forgetAwaitedCode();
}

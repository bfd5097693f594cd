import { CODE_LIFE } from "@mortgage/core/api/limits";
import { DEVICE, loadStored, removeStored, saveStored } from "../storage/storage";

/** A sign-in that waits for its code. The app may be killed while its user reads the mail. */
export interface AwaitedCode {
    email: string;
    sendsMail: boolean;
    /** The invite's link, if one opened the app. */
    link: string | null;
}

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
    if (!kept || Math.abs(Date.now() - kept.sentAt) < CODE_LIFE) return kept;
    await forgetAwaitedCode();
}

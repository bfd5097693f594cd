import { randomUUID } from "expo-crypto";
import { DEVICE, loadStored, saveStored } from "./storage";

/** Goes with a signature and outlasts a sign-out, so that the officer learns when two borrowers signed on one device. */
export async function deviceId(): Promise<string> {
    const kept = await loadStored<string>(DEVICE, "preferences/deviceId").catch(() => undefined);
    if (kept) return kept;
    const made = randomUUID();
    await saveStored(DEVICE, "preferences/deviceId", made);
    return made;
}
